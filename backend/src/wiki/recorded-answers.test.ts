import { readFileSync } from 'node:fs';
import { describeWithReferenceData, referencePath } from '../../../core/test/referenceData';
import { json, standInForEachTest } from '../../test/wiki/stand-in-wiki';
import { createDeckBuilder } from '../places/live/create-deck-builder';
import { Commons } from './commons';
import { Wikidata } from './wikidata';
import { Wikipedia } from './wikipedia';

const recorded = name => JSON.parse(readFileSync(referencePath('api-responses', `${name}.json`)));

describeWithReferenceData('answers recorded from the live wikis', () => {
  let wiki;
  standInForEachTest(started => (wiki = started));
  const replay = (...bodies) => (wiki.trouble = () => json(bodies.shift()));
  const bielefeld = () => ({ entities: { Q2112: recorded('wikidata-Q2112-Bielefeld') } });
  const itemOf = async (id, country = 'Germany') =>
    (await new Wikidata(wiki.client()).items([id], country)).get(id);

  test('an item gives its position, picture, classes, article and fame', async () => {
    replay(bielefeld());
    const item = await itemOf('Q2112');
    expect(item).toMatchObject({
      label: 'Bielefeld',
      localName: 'Bielefeld',
      position: { lat: expect.closeTo(52.02, 1), lon: expect.closeTo(8.53, 1) },
      image: expect.stringMatching(/\.jpg$/i),
      wikipediaTitle: 'Bielefeld',
      endYear: null,
    });
    expect(item.classIds).toContain('Q1549591');
    expect(item.sitelinks).toBeGreaterThan(80);
  });

  test("a city's local name is its label in the language of its country", async () => {
    replay(recorded('wikidata-cirrus-search'), bielefeld());
    const wikidata = new Wikidata(wiki.client());
    expect(await wikidata.localNameOfCity({ geoNamesId: 1, country: 'Russia' })).toBe('Билефельд');
    expect(wiki.calls[1].params.ids).toBe('Q1');
  });

  test('a deleted item is left out, and an end date of "no value" is no end', async () => {
    replay(recorded('wbgetentities-missing'), recorded('wbgetentities-novalue'));
    expect(await itemOf('Q10908976')).toBeUndefined();
    expect(await itemOf('Q483718')).toMatchObject({ endYear: null, position: null, sitelinks: 0 });
  });

  test.each([
    ['wikipedia-api_error', 'unknown_action'],
    ['wikipedia-wikidata_entity_label_invalid_entity', 'no-such-entity'],
  ])('%s is an error', async (name, code) => {
    replay(recorded(name));
    await expect(itemOf('Q1')).rejects.toMatchObject({ code });
  });

  test('a Commons file is found though "missing", with its credit and no older versions', async () => {
    replay(recorded('imageinfo-extmetadata'));
    const name = 'Douglas adams portrait cropped.jpg';
    const { photoCredit } = (await new Commons(wiki.client()).photos([name])).get(name);
    expect(photoCredit).toEqual({
      author: expect.stringMatching(/^[^<>]*michael hughes[^<>]*$/),
      licence: 'CC BY-SA 2.0',
      licenceUrl: 'https://creativecommons.org/licenses/by-sa/2.0',
      sourceUrl: 'https://commons.wikimedia.org/wiki/File:Douglas_adams_portrait_cropped.jpg',
    });
    expect(wiki.calls).toHaveLength(1);
  });

  test('a redirect leads to its article, and a disambiguation page is none', async () => {
    replay(
      recorded('query-redirect-extracts-pageimages'),
      {},
      recorded('query-disambiguation'),
      {},
    );
    const wikipedia = new Wikipedia(wiki.client());
    const articles = await wikipedia.articles(['Adams, Douglas']);
    expect(articles.get('Adams, Douglas')).toMatchObject({
      title: 'Douglas Adams',
      wikidataId: 'Q42',
    });
    expect((await wikipedia.articles(['Douglas Adams (disambiguation)'])).size).toBe(0);
  });

  test('a thin guide to Rhodes gains nearby sights, but no siege or vanished church', async () => {
    const [, guide, nearby, extracts] = recorded('mediawiki-rhodes-5-calls').calls.map(
      ({ response }) => response.query,
    );
    wiki.content.wikivoyage['Rhodes (city)'] = guide.pages[0].revisions[0].slots.main.content;
    for (const { title, lat, lon } of nearby.geosearch) {
      const read = extracts.pages.find(page => page.title === title);
      const extract = read?.extract ?? `${title} is in Rhodes.`;
      wiki.content.wikipedia[title] = { coordinates: [{ lat, lon }], extract };
    }
    const city = { id: 'r', name: 'Ródos', country: 'Greece', lat: 36.4356, lon: 28.222 };
    const { value: places, faults } = await createDeckBuilder(wiki.client()).build(city);
    const titles = places.map(({ title }) => title);

    expect(faults).toEqual([]);
    expect(titles).toEqual(
      expect.arrayContaining(['Rodini Park', 'Kahal Shalom Synagogue', 'Hamza Bey Mosque']),
    );
    expect(titles.filter(title => /Siege|Archdiocese|Collachium|Colossus/.test(title))).toEqual([]);
    expect(places.filter(({ title }) => /Archaeological/.test(title))).toMatchObject([
      { id: 'r-q4785432', wikipediaTitle: 'Archaeological Museum of Rhodes', priceText: '€3' },
    ]);
    expect(places.find(({ title }) => title === 'Fortifications of Rhodes')).toMatchObject({
      kind: 'landmark',
      summary: expect.stringMatching(/^The fortifications of the town/),
      sourceAttribution: 'Wikipedia, CC BY-SA 4.0, abridged',
    });
  });
});
