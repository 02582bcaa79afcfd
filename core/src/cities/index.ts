export * from './builtInCities';
export * from './otherNames';
export * from './searchBuiltInCities';
export * from './searchText';
export * from './starterDeck';
export * from './starterRecord';
