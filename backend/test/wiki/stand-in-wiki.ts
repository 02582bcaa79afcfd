import { text } from 'node:stream/consumers';
import { distanceMeters } from '@walkday/core';
import sharp from 'sharp';
import { HttpClient } from '../../src/http/http-client';
import { WikiClient } from '../../src/wiki/wiki-client';
import { startLoopbackServer } from '../loopback-server';

const SITES = ['wikivoyage', 'wikipedia', 'wikidata'];
const EXTRACTS_PER_REPLY = 20;

export const json =
  (body, status = 200, headers = {}) =>
  response =>
    response
      .writeHead(status, { 'Content-Type': 'application/json', ...headers })
      .end(JSON.stringify(body));

/** The ways in which a wiki lets a client down. Each takes the response and the right answer. */
export const troubles = {
  tooMany: seconds => response =>
    response.writeHead(429, { 'Retry-After': seconds }).end('Too many requests'),
  breakOff: response => {
    response.writeHead(200, { 'Content-Type': 'application/json', 'Content-Length': 5000 });
    response.write('{"query":{"pages":[', () => response.destroy());
  },
  silence: () => {},
  forbidden: json({}, 403),
  until: gate => (_response, answer) => gate.then(answer),
};

function pageOf(content, site, title, origin) {
  if (title.startsWith('File:')) {
    const name = title.slice('File:'.length);
    const { width = 2000, height = 1500, ...metadata } = content.files[name] ?? {};
    const info = {
      width,
      height,
      thumburl: `${origin}/media/${encodeURIComponent(name)}`,
      descriptionurl: `${origin}/wiki/${encodeURIComponent(title)}`,
      extmetadata: Object.fromEntries(Object.entries(metadata).map(([k, value]) => [k, { value }])),
    };
    return { title, missing: true, ...(content.files[name] && { known: true, imageinfo: [info] }) };
  }
  const page = content[site][title];
  if (page === undefined) {
    return { title, missing: true };
  }
  return site === 'wikivoyage'
    ? { pageid: 1, title, revisions: [{ slots: { main: { content: page } } }] }
    : { pageid: 1, title, ...page };
}

function titlesNear(pages, coordinates, radius) {
  const [lat, lon] = coordinates.split('|').map(Number);
  return Object.keys(pages).filter(title => {
    const [, pageLat, pageLon] = /\{\{geo\|([^|]+)\|([^|}]+)/i.exec(pages[title]) ?? [];
    const at = pages[title].coordinates?.[0] ?? { lat: Number(pageLat), lon: Number(pageLon) };
    return distanceMeters(at, { lat, lon }) <= radius;
  });
}

function answerTo(content, { site, params }, origin) {
  const asked = (params.titles ?? params.ids)?.split('|') ?? [];
  if (asked.length > 50) {
    return { error: { code: 'toomanyvalues', info: 'The limit is 50.' } };
  }
  if (params.action === 'wbgetentities') {
    const entities = asked.map(id => [id, content.wikidata[id] ?? { id, missing: '' }]);
    return { entities: Object.fromEntries(entities) };
  }
  if (params.list === 'geosearch') {
    const titles = titlesNear(content[site], params.gscoord, params.gsradius);
    return { query: { geosearch: titles.map(title => ({ title })) } };
  }
  const redirects = asked.flatMap(from =>
    content.redirects[from] ? [{ from, ...content.redirects[from] }] : [],
  );
  const generated = {
    allpages: () => Object.keys(content[site]).filter(title => title.startsWith(params.gapprefix)),
    geosearch: () => titlesNear(content[site], params.ggscoord, params.ggsradius),
  };
  const titles =
    generated[params.generator]?.() ?? asked.map(title => content.redirects[title]?.to ?? title);
  const pages = titles.map((title, at) => {
    const page = pageOf(content, site, title, origin);
    const hasExtract = params.prop.includes('extracts') && at < EXTRACTS_PER_REPLY;
    return { ...page, extract: hasExtract ? page.extract : undefined };
  });
  return pages.length > 0 ? { query: { redirects, pages } } : { batchcomplete: true };
}

/** All three wikis and their media host, which answer from `content` unless `trouble` steps in. */
export async function startStandInWiki() {
  const picture = await sharp({
    create: { width: 8, height: 6, channels: 3, background: '#b0452a' },
  })
    .jpeg()
    .toBuffer();
  const fresh = () => ({
    content: { wikivoyage: {}, wikipedia: {}, wikidata: {}, files: {}, redirects: {} },
    trouble: _call => undefined,
    calls: [],
    mostAtOnce: 0,
  });
  let open = 0;
  const server = await startLoopbackServer(async (request, response) => {
    const url = new URL(request.url, server.url);
    const query = request.method === 'POST' ? await text(request) : url.search;
    const call = {
      site: url.pathname.split('/')[1],
      path: url.pathname,
      params: Object.fromEntries(new URLSearchParams(query)),
      method: request.method,
      userAgent: request.headers['user-agent'],
      at: Date.now(),
    };
    wiki.calls.push(call);
    wiki.mostAtOnce = Math.max(wiki.mostAtOnce, ++open);
    response.on('close', () => open--);
    const answer = () =>
      call.site === 'media'
        ? response.end(picture)
        : json(answerTo(wiki.content, call, server.url))(response);
    (wiki.trouble(call) ?? answer)(response, answer);
  });
  const urls = Object.fromEntries(SITES.map(site => [`${site}Url`, `${server.url}/${site}`]));
  const wiki = {
    ...fresh(),
    url: server.url,
    environment: Object.fromEntries(
      SITES.map(site => [`${site.toUpperCase()}_URL`, urls[`${site}Url`]]),
    ),
    apiCalls: () => wiki.calls.filter(({ site }) => site !== 'media'),
    client: (options = {}) =>
      new WikiClient(new HttpClient({ offline: true, operatorContact: 'ops@example.org' }), urls, {
        backoffMs: 1,
        ...options,
      }),
    reset: () => Object.assign(wiki, fresh()),
    close: server.close,
  };
  return wiki;
}

/** One stand-in for a whole test file, emptied before each test. */
export function standInForEachTest(use) {
  let wiki;
  beforeAll(async () => use((wiki = await startStandInWiki())));
  beforeEach(() => {
    wiki.reset();
  });
  afterAll(() => wiki.close());
}
