export * from './live-events';
export * from './live-socket';
