export * from './Drawing';
