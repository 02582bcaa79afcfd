import { gzipSync } from 'node:zlib';
import { Logger } from '@nestjs/common';
import { startApp, type TestApp } from '../test/app';
import { MAX_BODY_BYTES } from './create-app';
import { RouteService } from './route/route.service';

const LIMIT = 30;
let server: TestApp;
beforeAll(async () => {
  server = await startApp({ REQUESTS_PER_MINUTE: String(LIMIT), TRUSTED_PROXIES: 'loopback' });
});
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

const postJson = (body: string | Buffer) =>
  server.api
    .post('/route/walk')
    .type('json')
    .serialize(text => text)
    .send(body);

test('answers the health check', () => server.api.get('/health').expect(200, { status: 'ok' }));

test('describes its endpoints and their input rules in OpenAPI', async () => {
  const { body } = await server.api.get('/docs-json').expect(200);
  expect(Object.keys(body.paths)).toEqual(
    expect.arrayContaining(['/health', '/auth/login', '/route/walk', '/map/style', '/cities']),
  );
  expect(body.components.schemas.CredentialsDto.properties.password.minLength).toBe(8);
  await server.api.get('/docs').expect(200).expect('Content-Type', /html/);
});

test('compresses large answers, and honours their ETags', async () => {
  const { headers } = await server.api.get('/docs-json').expect('Content-Encoding', 'gzip');
  await server.api.get('/docs-json').set('If-None-Match', headers.etag).expect(304);
});

test('sends security headers, and opens to no other origin', async () => {
  const { headers } = await server.api.get('/health').set('Origin', 'https://other.invalid');
  expect(headers['content-security-policy']).toBe("default-src 'none'");
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers).not.toHaveProperty('x-powered-by');
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test.each(['/', '/docs'])(
  'lets the page at %s run its own scripts, over plain HTTP too',
  async path => {
    const policy = (await server.api.get(path)).headers['content-security-policy'];
    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
  },
);

const tooLarge = JSON.stringify({ padding: 'x'.repeat(MAX_BODY_BYTES) });

test.each([
  [404, 'Not Found', /Cannot GET/, () => server.api.get('/nowhere')],
  [400, 'Bad Request', /JSON/, () => postJson('{"coordinates":')],
  [400, 'Bad Request', /decode/, () => server.api.get('/cities/%E0%A4%A/places')],
  [413, 'Payload Too Large', /larger than 65536 bytes/, () => postJson(tooLarge)],
  [
    413,
    'Payload Too Large',
    /larger than 65536 bytes/,
    () => postJson(gzipSync(tooLarge)).set('Content-Encoding', 'gzip'),
  ],
])('answers %i in the one error shape', async (statusCode, error, message, send) => {
  const { body } = await send().expect(statusCode);
  expect(body).toEqual({ statusCode, error, message: expect.stringMatching(message) });
});

test('refuses deeply nested JSON as bad input', async () => {
  await postJson(`{"coordinates":${'['.repeat(30_000)}${']'.repeat(30_000)}}`).expect(400);
});

test('logs an unexpected error, and tells the client nothing of it', async () => {
  const log = jest.spyOn(Logger.prototype, 'error').mockImplementation();
  jest
    .spyOn(server.app.get(RouteService), 'walk')
    .mockRejectedValue(new Error('params: private', { cause: new Error('disk full') }));
  const point = { lat: 0, lon: 0 };
  await postJson(JSON.stringify({ coordinates: [point, point] })).expect(500, {
    statusCode: 500,
    error: 'Internal Server Error',
    message: 'Something went wrong on the server',
  });
  expect(log.mock.calls).toEqual([[expect.stringMatching(/^Error: disk full/)]]);
});

test('limits each client behind a trusted proxy on its own', async () => {
  const from = (address: string) => server.api.get('/health').set('X-Forwarded-For', address);
  for (let request = 0; request < LIMIT; request++) {
    await from('192.0.2.1').expect(200);
  }
  await from('192.0.2.1').expect('Retry-After', '60').expect(429, {
    statusCode: 429,
    error: 'Too Many Requests',
    message: 'Too many requests. Try again in a minute.',
  });
  await from('192.0.2.2').expect(200);
});
