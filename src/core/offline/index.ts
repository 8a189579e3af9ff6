export * from './mutations';
export * from './overlay';
export * from './pending-writes';
export { dependsOn, findDependents, type QueuedWrite } from './queued-write';
export * from './stalled-writes';
export * from './use-online-action';
export * from './use-write';
export * from './write-queue';
export * from './write-transport';
