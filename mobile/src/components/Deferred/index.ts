export * from './Deferred';
