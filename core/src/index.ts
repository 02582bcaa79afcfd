export * from './cities';
export * from './geo';
export * from './hours';
export * from './model';
export * from './planner';
export * from './time';
export * from './trip';
export * from './walks';
