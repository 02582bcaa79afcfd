import net from 'node:net';
import { startLoopbackServer } from '../../test/loopback-server';
import { HttpClient } from './http-client';
import { isLoopback } from './loopback';

// `.invalid` names belong to nobody. Even so, the spy below lets sockets reach our own server only.
const OUTSIDE = 'http://outside.invalid/';

let server: Awaited<ReturnType<typeof startLoopbackServer>>;
let strayHosts: string[];
const client = new HttpClient({ offline: true, operatorContact: 'ops@example.com' });

beforeAll(async () => {
  server = await startLoopbackServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    if (pathname === '/redirect') {
      response.writeHead(302, { Location: searchParams.get('to') }).end();
    } else if (pathname === '/trickle') {
      const timer = setInterval(() => response.write('.'), 20);
      response.on('close', () => clearInterval(timer));
    } else {
      response.end(request.headers['user-agent']);
    }
  });
});
afterAll(() => server.close());

beforeEach(() => {
  strayHosts = [];
  const { connect } = net.Socket.prototype;
  jest.spyOn(net.Socket.prototype, 'connect').mockImplementation(function (...args) {
    const [{ host }] = args.flat();
    if (host !== '127.0.0.1') {
      strayHosts.push(host);
      throw new Error('Stopped by the test');
    }
    return connect.apply(this, args);
  });
});
afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.http_proxy;
});

test('calls loopback, and names the app and its operator', async () => {
  const { data } = await client.get(`${server.url}/redirect`, { params: { to: '/agent' } });
  expect(data).toMatch(/^CityWalkingDayPlanner\/[\d.]+ \(ops@example\.com\)$/);
});

test('offline, refuses any other host before a socket opens', async () => {
  await expect(client.get(OUTSIDE)).rejects.toThrow('OFFLINE is set');
  await expect(client.post(OUTSIDE, {})).rejects.toThrow('OFFLINE is set');
  expect(strayHosts).toEqual([]);
});

test('offline, refuses a redirect that leaves loopback', async () => {
  const request = client.get(`${server.url}/redirect`, { params: { to: OUTSIDE } });
  await expect(request).rejects.toThrow('OFFLINE is set');
  expect(strayHosts).toEqual([]);
});

test('offline, ignores a proxy in the environment', async () => {
  process.env.http_proxy = OUTSIDE;
  await client.get(server.url);
  expect(strayHosts).toEqual([]);
});

test('online, goes as far as the socket', async () => {
  jest.replaceProperty(process, 'env', {});
  await expect(new HttpClient({ offline: false }).get(OUTSIDE)).rejects.toThrow('Stopped');
  expect(strayHosts).toEqual(['outside.invalid']);
});

test('gives up on an answer that never ends', async () => {
  await expect(client.get(`${server.url}/trickle`, { timeout: 200 })).rejects.toThrow('200 ms');
});

test.each([
  ['http://LOCALHOST:80', true],
  ['http://127.1', true],
  ['http://[0:0:0:0:0:0:0:1]', true],
  ['http://127.0.0.1.invalid', false],
  ['http://localhost.invalid', false],
  ['http://localhost@outside.invalid', false],
])('tells whether %s is loopback', (url, expected) => {
  expect(isLoopback(new URL(url).hostname)).toBe(expected);
});
