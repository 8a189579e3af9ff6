export * from './api-error';
export * from './client';
export * from './generated/api';
export * from './generated/api.schemas';
export * from './pagination';
