export * from './describe-error';
export * from './languages';
export * from './translate';
