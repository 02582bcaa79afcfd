import { startApp, type TestApp } from '../../test/app';
import { describeOnEachDatabase, describeOnPostgres, queryServer } from '../../test/databases';
import { ContentCache } from './content-cache';

describeOnEachDatabase('the content cache', newDatabase => {
  let server: TestApp;
  beforeAll(async () => (server = await startApp(await newDatabase())));
  afterAll(() => server.close());

  test('keeps the last JSON written under a key, whatever its text holds', async () => {
    const cache = server.app.get(ContentCache);
    const value = { title: "清水寺'; --\0\ud800", ranks: [1, 2] };
    const fetchedAt = new Date('2027-01-06T09:00:00.123Z');
    expect(await cache.get('deck')).toBeNull();
    await cache.set('deck', 'first');
    await cache.set('deck', value, fetchedAt);
    expect(await cache.get('deck')).toEqual({ value, fetchedAt });
  });
});

describeOnPostgres('a database outage', newDatabase => {
  test('fails the health check, spares the rest, and ends without a restart', async () => {
    const settings = await newDatabase();
    const name = new URL(settings.DATABASE_URL).pathname.slice(1);
    const { api, close } = await startApp(settings);
    try {
      await queryServer(`alter database ${name} allow_connections false`);
      await queryServer(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
      );
      await api.get('/health').expect(503);
      await api.get('/cities').expect(200);
      await queryServer(`alter database ${name} allow_connections true`);
      await api.get('/health').expect(200);
    } finally {
      await close();
    }
  });
});
