export * from './company.store';
export * from './connection.store';
export * from './feedback.store';
export * from './session.store';
export * from './settings.store';
