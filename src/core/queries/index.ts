export * from './cache-lifecycle';
export * from './cache-persistence';
export * from './definitions';
export * from './invalidation';
export * from './query-client';
export * from './record-cache';
export * from './use-queries';
