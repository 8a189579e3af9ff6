export * from './fonts';
export * from './theme';
export * from './tokens';
