export * from './openStatus';
export * from './openWindows';
