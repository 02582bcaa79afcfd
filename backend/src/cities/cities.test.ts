import { BUILT_IN_CITIES, citySchema } from '@walkday/core';
import { startApp, type TestApp } from '../../test/app';
import { CitiesService } from './cities.service';
import { LocalNames } from './local-names';

let server: TestApp;
beforeAll(async () => {
  server = await startApp();
});
afterAll(() => server.close());

const search = (q: string) => server.api.get('/cities/search').query({ q });

test('the built-in cities are listed', async () => {
  const { body } = await server.api.get('/cities').expect(200);
  expect(body).toEqual(BUILT_IN_CITIES);
});

test('"Москва" lists Moscow, Russia under its built-in id', async () => {
  const { body } = await search('Москва').expect(200);
  expect(body[0]).toMatchObject({
    id: 'moscow',
    name: 'Moscow',
    localName: 'Москва',
    country: 'Russia',
    timezone: 'Europe/Moscow',
  });
});

test('a built-in city is found before the index is ready, and its namesakes after', async () => {
  const service = new CitiesService(server.app.get(LocalNames));
  expect(await service.search('PARIS')).toMatchObject([{ id: 'paris' }]);
  await search('Leeds');
  const { body } = await search('PARIS');
  expect(body.map(city => city.region)).toContain('Texas');
});

test('a searched city is a whole City, and is found again by its id', async () => {
  const { body } = await search('Cambridge, UK').expect(200);
  expect(citySchema.parse(body[0])).toMatchObject({ region: 'England', builtIn: false });
  expect(await server.app.get(CitiesService).findCity(body[0].id)).toEqual(body[0]);
});

test.each(['atlantis', 'gn-0', 'gn-', 'xx-2653941', 'gn-02653941', ''])(
  'no city has the id "%s"',
  async id => {
    expect(await server.app.get(CitiesService).findCity(id)).toBeUndefined();
  },
);

test.each(['', '   ', ',,,', 'zzzzqq', '😀', '.*', '\0', 'x'.repeat(100)])('%j finds no city', q =>
  search(q).expect(200, []),
);

test('a query over 100 characters is refused, with the limit', async () => {
  const { body } = await search('x'.repeat(101)).expect(400);
  expect(body.message).toContain('at most 100 characters');
});

test.each(['', '?q=Rome&q=Paris'])('the query string "%s" is refused', async query => {
  const { body } = await server.api.get(`/cities/search${query}`).expect(400);
  expect(body.message).toContain('one city name');
});
