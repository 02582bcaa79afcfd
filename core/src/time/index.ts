export * from './calendar';
export * from './cityTime';
export * from './dayEnd';
export * from './readClock';
