import { STARTER_ATTRIBUTION } from '@walkday/core';
import { isBlurhashValid } from 'blurhash';
import { z } from 'zod';
import { startApp } from '../../test/app';
import { settled } from '../../test/wiki/settled';
import { queryTitles } from '../wiki/query';
import { WikiClient } from '../wiki/wiki-client';

const wikiUrl = process.env.TEST_WIKI_URL;

function describeWithMediaWiki(name, tests) {
  if (wikiUrl) {
    describe(name, tests);
  } else {
    process.stderr.write(`Skipped, as TEST_WIKI_URL is not set: ${name}\n`);
    test.todo(`${name} (run it through scripts/with-mediawiki.sh)`);
  }
}

describeWithMediaWiki('against a real MediaWiki', () => {
  let backend;
  beforeAll(async () => {
    backend = await startApp({ WIKIVOYAGE_URL: wikiUrl, WIKIPEDIA_URL: wikiUrl });
  });
  afterAll(() => backend.close());

  const deckOf = async id => (await settled(backend.api, `/cities/${id}/places`)).body;
  const searchedDeck = async q =>
    deckOf((await backend.api.get('/cities/search').query({ q })).body[0].id);

  test("Kyoto's deck shows the Higashiyama listings, with hours and local names", async () => {
    const deck = await deckOf('kyoto');
    const listed = deck.filter(
      ({ sourceUrl }) => sourceUrl === `${wikiUrl}/wiki/Kyoto/Higashiyama`,
    );
    expect(listed).toHaveLength(24);
    expect(listed.find(({ title }) => title === 'Rokuharamitsu-ji')).toMatchObject({
      id: 'kyoto-q1060771',
      localName: '六波羅蜜寺',
      hours: expect.arrayContaining([{ weekday: 3, open: '08:00', close: '17:00' }]),
    });
    expect(deck.filter(({ localName }) => localName === '清水寺')).toMatchObject([
      { id: 'kyoto-kiyomizu-dera', entry: 'ticketed' },
    ]);
    expect(deck.find(({ id }) => id === 'kyoto-kodai-ji')).toMatchObject({
      hoursText: 'Daily 09:00-17:00',
      hoursAreUsual: false,
      priceText: '¥600',
    });
  });

  test("Rome's starter places get photos that load, with credit and blurhash", async () => {
    const deck = await deckOf('rome');
    const colosseum = deck.find(({ id }) => id === 'rome-colosseum');
    expect(deck.filter(({ photoUrl }) => photoUrl)).toHaveLength(4);
    expect(colosseum).toMatchObject({
      photoCredit: { author: 'Urse Ovidiu', licence: 'Public Domain' },
      sourceAttribution: STARTER_ATTRIBUTION,
    });
    expect(isBlurhashValid(colosseum.blurhash).result).toBe(true);
    expect((await fetch(colosseum.photoUrl)).headers.get('content-type')).toBe('image/jpeg');
  });

  test('covers and stories come from the encyclopedia', async () => {
    const covers = (await settled(backend.api, '/cities/covers')).body;
    expect(covers.paris.photoUrl).toContain('eiffel');
    const story = (await backend.api.get('/places/rome-pantheon/story')).body;
    expect(story.summary).toMatch(/^The Pantheon \(Latin: Pantheum/);
    expect(story.attribution).toMatch(/^Wikipedia/);
  });

  test('a searched city gets its own page, and one without a page has no places', async () => {
    expect(await searchedDeck('Rhodes, Greece')).toHaveLength(15);
    expect(await searchedDeck('Gütersloh')).toEqual([]);
  });

  test('titles are normalised, redirected and continued, and errors are caught', async () => {
    const client = backend.app.get(WikiClient);
    const pages = await queryTitles(
      client,
      'wikipedia',
      ['flavian_Amphitheatre', 'Palatine Hill', 'Arch of Titus'],
      { prop: 'extracts', exintro: 1, exlimit: 1 },
      z.object({ title: z.string(), extract: z.string() }),
    );
    expect(pages.size).toBe(3);
    expect(pages.get('flavian_Amphitheatre').title).toBe('Colosseum');

    const titles = Array.from({ length: 51 }, (_, n) => n).join('|');
    await expect(client.call('wikipedia', { action: 'query', titles })).rejects.toMatchObject({
      code: 'toomanyvalues',
    });
  });
});
