export * from './field-schemas';
export * from './use-app-form';
