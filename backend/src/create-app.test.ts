import { startApp, type TestApp } from '../test/app';

let server: TestApp;
beforeAll(async () => (server = await startApp()));
afterAll(() => server.close());

test('answers the health check', () => server.api.get('/health').expect(200, { status: 'ok' }));

test('describes itself in OpenAPI', async () => {
  const { body } = await server.api.get('/docs-json').expect(200);
  expect(body.paths).toHaveProperty('/health');
});
