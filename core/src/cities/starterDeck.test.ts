import {
  formatDataFile,
  loadStarterDeck,
  placeFromStarter,
  STARTER_ATTRIBUTION,
  starterFromPlace,
} from '.';
import { daily, makePlace } from '../../test/fixtures';

const RECORD = {
  slug: 'pantheon',
  rank: 2,
  title: 'Pantheon',
  localName: '',
  kind: 'landmark',
  lat: 41.8986,
  lon: 0,
  themes: ['essentials', 'history'],
  hours: 'Daily 09:00-19:00',
  summary: 'A dome.',
};

test('a starter place has usual hours, no price, and says that a model wrote it', () => {
  expect(placeFromStarter('rome', RECORD)).toMatchObject({
    id: 'rome-pantheon',
    hours: daily('09:00', '19:00'),
    hoursAreUsual: true,
    priceText: null,
    sourceAttribution: STARTER_ATTRIBUTION,
    sourceUrl: null,
  });
});

test('a record comes back as it was written', () => {
  expect(starterFromPlace(placeFromStarter('rome', RECORD))).toStrictEqual(RECORD);
});

test('a harvested place survives being written to a file and loaded', () => {
  const place = makePlace('rome-Q99309', {
    hours: daily('09:00', '19:00'),
    hoursText: 'Daily 09:00-19:00',
    closedUntilFurtherNotice: true,
    entry: 'ticketed',
    priceText: '€5, "reduced" €2',
    ticketUrl: 'https://example.org/tickets',
    photoUrl: 'https://example.org/a.jpg',
    blurhash: 'LEHV6nWB2yk8',
    photoCredit: { author: 'A', licence: 'CC0', licenceUrl: null, sourceUrl: null },
    sourceAttribution: 'Wikivoyage, CC BY-SA',
    sourceUrl: 'https://example.org/Rome',
  });
  const [record] = JSON.parse(formatDataFile([starterFromPlace(place)]));
  expect(placeFromStarter('rome', record)).toEqual(place);
});

test('a place whose id would change is refused', () => {
  expect(() => starterFromPlace(makePlace('Q99309'))).toThrow('Q99309');
});

test.each(['atlantis', 'constructor'])('%s has no starter deck', async id => {
  expect(await loadStarterDeck(id)).toEqual([]);
});
