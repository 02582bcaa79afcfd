export * from './cities';
export * from './geo';
export * from './hours';
export * from './model';
export * from './time';
