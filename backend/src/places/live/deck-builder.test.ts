import { findBuiltInCity, loadStarterDeck, placeSchema, STARTER_ATTRIBUTION } from '@walkday/core';
import { isBlurhashValid } from 'blurhash';
import {
  addGuide,
  addStarterArticles,
  FREE_PHOTO,
  item,
  listing,
} from '../../../test/wiki/content';
import { json, standInForEachTest, troubles } from '../../../test/wiki/stand-in-wiki';
import { createDeckBuilder } from './create-deck-builder';

let wiki;
standInForEachTest(started => (wiki = started));

const ROME = findBuiltInCity('rome');
const TOWN = { id: 't', name: 'Town', country: 'Greece', lat: 38.2466, lon: 21.7346 };
const AT = { lat: TOWN.lat, long: TOWN.lon };

const build = (city, previous) => createDeckBuilder(wiki.client()).build(city, previous);
const guideOf = (city, ...listings) =>
  (wiki.content.wikivoyage[city.name] =
    `==See==\n${listings.join('')}{{geo|${city.lat}|${city.lon}}}`);
const deckOf = async (city, previous) => (await build(city, previous)).value;

test('a cold deck of 60 places, filled in from every source, takes at most 15 calls', async () => {
  addGuide(wiki, TOWN, 100);
  const { value: places, faults } = await build(TOWN);

  expect(faults).toEqual([]);
  expect(placeSchema.array().length(60).parse(places)).toEqual(places);
  expect(places[0]).toMatchObject({
    id: 't-q100',
    rank: 1,
    localName: 'Μουσείο 100',
    lat: TOWN.lat + 0.01,
    summary: 'Museum 100 is a museum of things.',
    themes: ['essentials', 'museums'],
    photoCredit: { author: 'Studio A & B', licence: 'CC BY-SA 4.0' },
    sourceAttribution: expect.stringMatching(/^Wikipedia, .*Hours.* Wikivoyage/),
    sourceUrl: `${wiki.url}/wikipedia/wiki/Museum_100`,
  });
  expect(places.filter(({ blurhash }) => isBlurhashValid(blurhash).result)).toHaveLength(60);
  expect(wiki.apiCalls().length).toBeLessThanOrEqual(15);
  expect(wiki.mostAtOnce).toBeLessThanOrEqual(3);
});

test('a built-in city with a huge guide also takes at most 15 calls', async () => {
  addGuide(wiki, ROME, 400);
  await addStarterArticles(wiki, 'rome');
  const starter = await loadStarterDeck('rome');
  const places = await deckOf(ROME);
  expect(places.slice(0, starter.length).map(({ id }) => id)).toEqual(starter.map(({ id }) => id));
  expect(places.map(({ rank }) => rank)).toEqual(Array.from({ length: 60 }, (_, at) => at + 1));
  expect(wiki.apiCalls().length).toBeLessThanOrEqual(15);
});

test('starter places get photos and exact coordinates though the guide fails', async () => {
  const starter = await addStarterArticles(wiki, 'rome');
  wiki.trouble = ({ site }) => (site === 'wikivoyage' ? troubles.breakOff : undefined);
  const { value: places, faults } = await build(ROME);

  expect(faults).toHaveLength(1);
  expect(places.filter(place => place.blurhash && place.photoCredit)).toHaveLength(starter.length);
  expect(places[0]).toMatchObject({
    lat: starter[0].lat + 0.0001,
    hoursAreUsual: true,
    sourceAttribution: STARTER_ATTRIBUTION,
  });
});

test.each([
  ['Pantheon', 'whole minutes of arc', () => ({ lat: 41.9, lon: 12.483333 })],
  ['Villa Borghese', 'the middle of a park', ({ lat, lon }) => ({ lat: lat + 0.0051, lon })],
])('%s is not moved to %s', async (title, _spot, spotOf) => {
  const starter = await addStarterArticles(wiki, 'rome');
  const place = starter.find(one => one.title.startsWith(title));
  wiki.content.wikipedia[place.wikipediaTitle].coordinates = [spotOf(place)];
  const { lat, lon } = place;
  expect((await deckOf(ROME)).find(({ id }) => id === place.id)).toMatchObject({ lat, lon });
});

test('a free terrace takes no hours or price from the museum that shares its article', async () => {
  const starter = await addStarterArticles(wiki, 'rome');
  const { id, wikipediaTitle, hours, summary } = starter.find(
    one => one.title === 'Pincio Terrace',
  );
  const museum = { wikipedia: wikipediaTitle, hours: 'Tu-Su 10:00-17:00', price: '€15' };
  guideOf(ROME, listing({ name: 'Hill Museum', lat: 41.911, long: 12.479, ...museum }));
  const terrace = (await deckOf(ROME)).find(place => place.id === id);
  expect(terrace).toMatchObject({ hours, summary, entry: 'free', priceText: null });
});

test('a listing of the same kind on the same spot is the starter place under another name', async () => {
  const starter = await loadStarterDeck('rome');
  const { id, lat, lon } = starter.find(one => one.title === 'Orange Garden');
  const spot = { lat: lat + 0.0001, long: lon };
  guideOf(
    ROME,
    listing({ name: 'Parco Savello', ...spot, url: 'https://park.example' }),
    listing({ name: 'Gate Chapel', ...spot }),
  );
  const places = await deckOf(ROME);
  expect(places.find(place => place.id === id).ticketUrl).toBe('https://park.example');
  expect(places.slice(starter.length)).toMatchObject([{ title: 'Gate Chapel' }]);
});

test('an article about a namesake elsewhere lends a starter place nothing', async () => {
  const [first] = await addStarterArticles(wiki, 'rome');
  wiki.content.wikipedia[first.wikipediaTitle].coordinates = [{ lat: 48.8462, lon: 2.3464 }];
  expect((await deckOf(ROME))[0]).toEqual(first);
});

test('a live place keeps its starter id by article, redirect, item or name', async () => {
  const starter = await addStarterArticles(wiki, 'rome');
  const [a, b, c, d] = starter;
  const far = { lat: 41.87, long: 12.5 };
  wiki.content.redirects['Old name'] = { to: b.wikipediaTitle };
  wiki.content.wikipedia[c.wikipediaTitle].pageprops.wikibase_item = 'Q3';
  guideOf(
    ROME,
    listing({ name: 'A', ...far, wikipedia: a.wikipediaTitle, hours: 'Daily 10:00-11:00' }),
    listing({ name: 'B', ...far, wikipedia: 'Old name', price: '€2', hours: 'Ask' }),
    listing({ name: 'C', ...far, wikidata: 'Q3', hours: 'Closed permanently' }),
    listing({
      name: `The ${d.title}`,
      lat: d.lat,
      long: d.lon,
      content: 'Much to say. '.repeat(9),
    }),
  );
  const places = await deckOf(ROME);

  expect(places).toHaveLength((await loadStarterDeck('rome')).length);
  expect(places.slice(0, 4)).toMatchObject([
    { id: a.id, title: a.title, hoursText: 'Daily 10:00-11:00', hoursAreUsual: false },
    {
      id: b.id,
      priceText: '€2',
      hours: b.hours,
      hoursAreUsual: true,
      sourceAttribution: expect.stringMatching(`^${STARTER_ATTRIBUTION}.*Wikivoyage`),
    },
    { id: c.id, closedUntilFurtherNotice: true },
    {
      id: d.id,
      summary: expect.stringMatching(/^Much/),
      sourceAttribution: expect.stringMatching(/^Wikivoyage/),
    },
  ]);
});

test('a place keeps its id when it gains an item, and its photo is not downloaded again', async () => {
  wiki.content.files['T.jpg'] = FREE_PHOTO;
  guideOf(TOWN, listing({ name: 'Tower', ...AT, image: 'T.jpg' }));
  const before = await deckOf(TOWN);
  guideOf(TOWN, listing({ name: 'The Tower', ...AT, image: 'T.jpg', wikidata: 'Q5' }));
  expect(await deckOf(TOWN, before)).toMatchObject([
    { id: 't-tower', blurhash: before[0].blurhash },
  ]);
  expect(wiki.calls.filter(({ site }) => site === 'media')).toHaveLength(1);
});

test.each([
  ['Town map.png', FREE_PHOTO],
  ['Tower_logo.jpg', FREE_PHOTO],
  ['Tower.svg', FREE_PHOTO],
  ['Sheet 4.jpg', { ...FREE_PHOTO, Categories: 'Scans|Old maps of Town' }],
  ['Poster.jpg', { ...FREE_PHOTO, NonFree: 'true' }],
  ['Fair use.jpg', { ...FREE_PHOTO, LicenseShortName: 'Fair use' }],
  ['No commerce.jpg', { ...FREE_PHOTO, LicenseShortName: 'CC BY-NC 2.0' }],
  ['No author.jpg', { LicenseShortName: 'CC BY 2.0' }],
  ['Tiny.jpg', { ...FREE_PHOTO, width: 120 }],
  ['Deleted.jpg', undefined],
])('%s gives way to the next picture', async (image, file) => {
  wiki.content.files = { [image]: file, 'Good.jpg': { LicenseShortName: 'CC0' } };
  wiki.content.wikidata.Q1 = item({ claims: { P18: 'Good.jpg' } });
  guideOf(TOWN, listing({ name: 'Tower', ...AT, image, wikidata: 'Q1' }));
  expect(await deckOf(TOWN)).toMatchObject([
    { photoUrl: `${wiki.url}/media/Good.jpg`, photoCredit: { author: 'Unknown author' } },
  ]);
});

test.each([
  ['is gone', json({}, 404), false, 0],
  ['is no picture', json({}), false, 0],
  ['breaks off', troubles.breakOff, true, 1],
])('a photo that %s', async (_name, trouble, isKept, faultCount) => {
  wiki.content.files['T.jpg'] = FREE_PHOTO;
  wiki.trouble = ({ site }) => (site === 'media' ? trouble : undefined);
  guideOf(TOWN, listing({ name: 'Tower', ...AT, image: 'T.jpg' }));
  const { value, faults } = await build(TOWN);
  expect([value[0].photoUrl !== '', faults.length]).toEqual([isKept, faultCount]);
});

test('Wikidata names and places a bare listing, and tells which are gone or far away', async () => {
  const ended = year => item({ at: TOWN, claims: { P576: { time: `+${year}-00-00T00:00:00Z` } } });
  wiki.content.wikidata = {
    Q1: item({ labels: { en: 'Art Center' }, at: TOWN }),
    Q2: ended('2015'),
    Q3: ended('0410'),
    Q4: item({ at: ROME }),
    Q5: item({ at: TOWN }),
  };
  guideOf(
    TOWN,
    listing({ name: '{{label|Q1|en}}', wikidata: 'Q1' }),
    listing({ name: 'Lost Pier', wikidata: 'Q2' }),
    listing({ name: 'Ruined Baths', wikidata: 'Q3' }),
    listing({ name: 'Far Tower', wikidata: 'Q4' }),
    listing({ name: 'Murals', wikidata: 'Q5', lat: 'NA', long: 'NA' }),
    listing({ name: 'Typo', wikidata: 'Q 6?' }),
  );
  expect((await deckOf(TOWN)).map(({ title }) => title).sort()).toEqual([
    'Art Center',
    'Ruined Baths',
  ]);
});

test("a namesake's page is passed over for the one at the city's position", async () => {
  wiki.content.wikivoyage = {
    Town: `${listing({ name: 'Wrong', ...AT })}{{geo|52.2|0.12}}`,
    'Town (Achaea)': `${listing({ name: 'Right', ...AT })}{{geo|38.25|21.73}}`,
  };
  expect(await deckOf(TOWN)).toMatchObject([{ title: 'Right' }]);
});

test('districts of districts are read, and one with a name of its own is a place', async () => {
  const sights = [1, 2, 3, 4, 5].map(n => listing({ name: `Tower ${n}`, ...AT })).join('');
  const geo = '{{geo|38.25|21.73}}';
  wiki.content.wikivoyage = {
    Town: `{{Regionlist|region1name=[[Borough]]\n}}${geo}`,
    Borough: `{{Regionlist|region1items=[[Borough/Plaka]], [[Borough/North]]\n}}${geo}`,
    'Borough/Plaka': `{{pagebanner|A.jpg}}\n'''Plaka''' is all [[lane]]s.\n==See==\n${sights}${geo}`,
    'Borough/North': `==See==\n${sights}${geo}`,
  };
  const places = await deckOf(TOWN);
  expect(places).toHaveLength(6);
  expect(places.filter(({ kind }) => kind === 'neighbourhood')).toMatchObject([
    { title: 'Plaka', summary: 'Plaka is all lanes.' },
  ]);
});

test('a city with no page gets the nearby articles that are sights', async () => {
  const articles = [
    ['Pantanassa', 'Church in Town, Greece', 'is'],
    ['University Museum (Town)', 'Museum in Town', 'is'],
    ['Town', 'City in Greece', 'is'],
    ['Castle Street station', 'Railway station in Town', 'is'],
    ['Park Hotel', 'Hotel in Town', 'is'],
    ['Battle of the Bridge', '1821 battle', 'was'],
    ['Sea Gate', 'Gate in Town', 'was'],
  ];
  for (const [title, description, verb] of articles) {
    wiki.content.wikipedia[title] = {
      coordinates: [TOWN],
      pageprops: { 'wikibase-shortdesc': description },
      extract: `${title} ${verb} in Town.`,
    };
  }
  expect(await deckOf(TOWN)).toMatchObject([
    { title: 'Pantanassa', kind: 'sacred', sourceAttribution: 'Wikipedia, CC BY-SA 4.0, abridged' },
    { title: 'University Museum', kind: 'museum' },
  ]);
});
