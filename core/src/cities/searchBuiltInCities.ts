import type { City } from '../model/city';
import { BUILT_IN_CITIES } from './builtInCities';
import { OTHER_CITY_NAMES, OTHER_COUNTRY_NAMES } from './otherNames';
import { foldName, MAX_CITY_QUERY_LENGTH, namesArea, readCityQuery } from './searchText';

export const builtInNames = (city: City): string[] => [
  city.name,
  city.localName,
  ...(OTHER_CITY_NAMES[city.id] ?? []),
];

const countryNames = (country: string): string[] =>
  Object.values(OTHER_COUNTRY_NAMES).find(names => names[0] === country) ?? [country];

/** Folded at the first search, not at app start. */
let entries: { city: City; names: string[]; areas: string[] }[] | undefined;

/** The search that needs no signal: whole names, then names so begun, then cities of a country. */
export function searchBuiltInCities(query: string): City[] {
  const readings = query.length > MAX_CITY_QUERY_LENGTH ? [] : readCityQuery(query);
  const whole = readings[0]?.name;
  if (!whole) {
    return [];
  }
  entries ??= BUILT_IN_CITIES.map(city => ({
    city,
    names: builtInNames(city).map(foldName),
    areas: countryNames(city.country).map(foldName),
  }));
  const exact = entries.filter(({ names }) => names.includes(whole));
  const begun = entries.filter(({ names, areas }) =>
    readings.some(
      ({ name, area, guessed }) =>
        names.some(one => (guessed ? one === name : one.startsWith(name))) &&
        namesArea(area, areas),
    ),
  );
  const inCountry = entries.filter(({ areas }) => areas.includes(whole));
  return [...new Set([...exact, ...begun, ...inCountry])].map(({ city }) => city);
}
