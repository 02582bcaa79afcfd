export * from './builtInCities';
export * from './starterDeck';
export * from './starterRecord';
