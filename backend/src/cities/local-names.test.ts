import { startApp, type TestApp } from '../../test/app';
import { startLoopbackServer } from '../../test/loopback-server';

/** GeoNames id and Italian label. */
const LABELS = { 3176219: 'Genova', 3165524: 'Torino' };

let server: TestApp;
let wikidata: Awaited<ReturnType<typeof startLoopbackServer>>;
let calls: string[];
let gate: Promise<void>;
let status: number;

beforeAll(async () => {
  wikidata = await startLoopbackServer(async (request, response) => {
    const params = new URL(request.url, wikidata.url).searchParams;
    const id = /\d+$/.exec(params.get('srsearch') ?? params.get('ids'))[0];
    calls.push(id);
    await gate;
    const body = params.has('srsearch')
      ? { query: { search: id in LABELS ? [{ title: `Q${id}` }] : [] } }
      : { entities: { [`Q${id}`]: { labels: { it: { value: LABELS[id] } } } } };
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  server = await startApp({ WIKIDATA_URL: wikidata.url });
});

beforeEach(() => {
  [calls, gate, status] = [[], Promise.resolve(), 200];
});

afterAll(async () => {
  await server.close();
  await wikidata.close();
});

const localName = async (q: string) =>
  (await server.api.get('/cities/search').query({ q }).expect(200)).body[0].localName;

/** Searches again until the answer is in, since a busy machine may make any answer late. */
async function settledLocalName(q: string, guess: string) {
  for (let tries = 0; tries < 20; tries++) {
    const name = await localName(q);
    if (name !== guess) {
      return name;
    }
  }
  return guess;
}

test("a searched city takes Wikidata's local name, which is asked for once", async () => {
  expect(await settledLocalName('Genoa, Italy', 'Genoa')).toBe('Genova');
  expect(await localName('Genoa, Italy')).toBe('Genova');
  expect(calls.filter(id => id === '3176219')).toHaveLength(2);
});

test('a late answer is not waited for, and serves the next search', async () => {
  let release;
  gate = new Promise(resolve => (release = resolve));
  expect(await localName('Turin, Italy')).toBe('Turin');
  release();
  expect(await settledLocalName('Turin, Italy', 'Turin')).toBe('Torino');
});

test("a refusal leaves the gazetteer's name", async () => {
  status = 403;
  expect(await localName('Thessaloniki')).toBe('Θεσσαλονίκη');
  expect(calls).not.toEqual([]);
});

test('built-in and English-speaking cities cost no calls', async () => {
  expect([await localName('Firenze, Italy'), await localName('Leeds, UK')]).toEqual([
    'Firenze',
    'Leeds',
  ]);
  expect(calls).toEqual([]);
});
