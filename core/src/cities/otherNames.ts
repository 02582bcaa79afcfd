/** What else English speakers call the built-in cities, by id. */
export const OTHER_CITY_NAMES: Record<string, string[]> = {
  beijing: ['Peking'],
  brussels: ['Brussel'],
  cusco: ['Cuzco'],
  delhi: ['New Delhi'],
  'ho-chi-minh-city': ['Saigon', 'HCMC'],
  jerusalem: ['القدس'],
  krakow: ['Cracow'],
  'kuala-lumpur': ['KL'],
  marrakesh: ['Marrakech'],
  'mexico-city': ['CDMX'],
  monaco: ['Monte Carlo'],
  mumbai: ['Bombay'],
  'new-york': ['New York City', 'NYC', 'Manhattan'],
  'san-francisco': ['SF'],
  taipei: ['台北'],
  washington: ['DC'],
};

/** The names of countries that have several, by ISO code. The first is the one shown. */
export const OTHER_COUNTRY_NAMES: Record<string, string[]> = {
  AE: ['United Arab Emirates', 'UAE'],
  CD: ['DR Congo', 'Democratic Republic of the Congo', 'DRC', 'Congo'],
  CG: ['Republic of the Congo', 'Congo'],
  CI: ['Ivory Coast'],
  CZ: ['Czechia', 'Czech Republic'],
  GB: ['United Kingdom', 'UK', 'Great Britain', 'Britain'],
  HK: ['Hong Kong', 'China'],
  KR: ['South Korea', 'Korea'],
  MM: ['Myanmar', 'Burma'],
  MO: ['Macao', 'Macau', 'China'],
  NL: ['Netherlands', 'The Netherlands', 'Holland'],
  PS: ['Palestine'],
  TR: ['Turkey', 'Türkiye'],
  US: ['United States', 'United States of America', 'USA', 'US', 'America'],
};
