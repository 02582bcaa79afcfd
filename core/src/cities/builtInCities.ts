import records from '../../data/cities.json';
import type { City } from '../model/city';

/** Most visited first. Tests check the records, so that app start doesn't have to. */
export const BUILT_IN_CITIES: City[] = records.map(record => ({
  photoUrl: '',
  blurhash: '',
  photoCredit: null,
  ...record,
  builtIn: true,
  lastOpened: null,
}));

export const findBuiltInCity = (id: string): City | undefined =>
  BUILT_IN_CITIES.find(city => city.id === id);
