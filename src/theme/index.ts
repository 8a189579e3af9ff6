export * from './fonts';
export * from './text-scale';
export * from './theme';
export * from './tokens';
