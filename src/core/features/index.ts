export * from './Extensions';
export * from './manifest';
export type * from './registry';
export * from './use-app-navigation';
export * from './use-back-button';
export * from './use-features';
