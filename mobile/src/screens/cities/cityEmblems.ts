/** The cities that each scene stands for, under a word that makes a Drawing choose that scene. */
const CITIES_BY_EMBLEM = {
  amphitheatre: 'rome',
  eiffel: 'paris tokyo',
  pagoda: 'kyoto beijing osaka hanoi',
  wat: 'bangkok',
  clock: 'london bruges munich venice riga tallinn philadelphia melbourne',
  skyline:
    'new-york hong-kong singapore shanghai taipei seoul dubai chicago toronto kuala-lumpur santiago vancouver',
  cathedral: 'barcelona milan krakow vienna mexico-city lima new-orleans ho-chi-minh-city montreal',
  basilica: 'florence helsinki saint-petersburg',
  mosque: 'istanbul cairo marrakesh delhi tunis',
  canal: 'amsterdam copenhagen stockholm boston',
  bridge: 'prague budapest porto dublin zurich lyon',
  hillside: 'lisbon naples monaco cusco jerusalem bogota san-francisco wellington',
  castle: 'edinburgh dubrovnik salzburg moscow',
  gate: 'berlin mumbai',
  ruins: 'athens',
  capitol: 'washington havana',
  obelisk: 'buenos-aires',
  fountain: 'madrid seville',
  lighthouse: 'reykjavik sydney cape-town rio-de-janeiro auckland oslo',
};

/** Empty for any other city, which gets a palace, a square or the like. */
export const emblemOf = (cityId: string): string =>
  Object.entries(CITIES_BY_EMBLEM).find(([, ids]) => ids.split(' ').includes(cityId))?.[0] ?? '';
