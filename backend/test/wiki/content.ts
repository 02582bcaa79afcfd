import { loadStarterDeck } from '@walkday/core';

export const FREE_PHOTO = {
  Artist: '<a href="/wiki/User:A">Studio A &amp; B</a>',
  LicenseShortName: 'CC BY-SA 4.0',
  LicenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0',
};

export const listing = (fields, template = 'see') =>
  `* {{${template}\n${Object.entries(fields)
    .map(([name, value]) => `| ${name}=${value}`)
    .join('\n')}\n}}\n`;

const statement = value => [{ rank: 'normal', mainsnak: { datavalue: { value } } }];

export const item = ({ labels = {}, article, fame = 1, at, claims = {} }) => ({
  labels: Object.fromEntries(Object.entries(labels).map(([key, value]) => [key, { value }])),
  sitelinks: Object.fromEntries(
    Array.from({ length: fame }, (_, n) => [
      n === 0 && article ? 'enwiki' : `x${n}wiki`,
      { title: article ?? 'Other' },
    ]),
  ),
  claims: {
    ...(at && {
      P625: statement({
        latitude: at.lat,
        longitude: at.lon,
        globe: 'http://www.wikidata.org/entity/Q2',
      }),
    }),
    ...Object.fromEntries(Object.entries(claims).map(([key, value]) => [key, statement(value)])),
  },
});

/**
 * Gives `city` a guide of `count` museums on four district pages. The listings say so little that
 * every source is needed, and the higher a museum's number, the more famous it is.
 */
export function addGuide({ content }, city, count) {
  const districts = [0, 1, 2].map(n => `${city.name}/Ward ${n}`).concat('Across the river');
  content.wikivoyage[city.name] =
    `{{Regionlist\n| region1name=[[${districts[0]}]]\n| region2items=[[Across the river|Far side]]\n}}\n` +
    `{{geo|${city.lat}|${city.lon}}}{{guidecity}}`;
  districts.forEach(title => (content.wikivoyage[title] = '==See==\n'));
  for (let n = 1; n <= count; n++) {
    const name = `Museum ${n}`;
    const at = { lat: city.lat + n / 1e4, lon: city.lon + 0.0001 };
    content.wikivoyage[districts[n % 4]] += listing({
      name,
      wikidata: `Q${n}`,
      wikipedia: name,
      hours: 'Daily 10:00-18:00',
    });
    content.wikipedia[name] = { extract: `${name} (Greek: Μουσείο) is a museum of things.` };
    content.wikidata[`Q${n}`] = item({
      labels: { en: name, el: `Μουσείο ${n}` },
      article: name,
      fame: n,
      at,
      claims: { P18: `${name}.jpg` },
    });
    content.files[`${name}.jpg`] = FREE_PHOTO;
  }
}

/** Gives each of a city's starter places an article with a photo, 11 m north of its own spot. */
export async function addStarterArticles({ content }, cityId) {
  const places = (await loadStarterDeck(cityId)).filter(place => place.wikipediaTitle);
  for (const { id, title, wikipediaTitle, lat, lon } of places) {
    content.wikipedia[wikipediaTitle] = {
      extract: `${title} is old.\nIt has a second paragraph.`,
      coordinates: [{ lat: lat + 0.0001, lon, globe: 'earth' }],
      pageprops: { page_image_free: `${id}.jpg` },
    };
    content.files[`${id}.jpg`] = FREE_PHOTO;
  }
  return places;
}
