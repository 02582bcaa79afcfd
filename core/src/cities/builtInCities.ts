import records from '../../data/cities.json';
import type { City } from '../model/city';

export const CONTINENTS = [
  'europe',
  'asia',
  'north-america',
  'south-america',
  'africa',
  'oceania',
] as const;
export type Continent = (typeof CONTINENTS)[number];

export interface BuiltInCity extends City {
  continent: Continent;
}

/** Most visited first. Tests check the records, so that app start doesn't have to. */
export const BUILT_IN_CITIES: BuiltInCity[] = records.map(record => ({
  photoUrl: '',
  blurhash: '',
  photoCredit: null,
  ...record,
  continent: record.continent as Continent,
  builtIn: true,
  lastOpened: null,
}));

export const findBuiltInCity = (id: string): BuiltInCity | undefined =>
  BUILT_IN_CITIES.find(city => city.id === id);
