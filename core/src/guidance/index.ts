export * from './fix';
export * from './progress';
export * from './unrouted';
