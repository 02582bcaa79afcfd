export * from './estimate';
export * from './polyline';
export * from './sphere';
