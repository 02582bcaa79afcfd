import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSettings } from './settings';
import { environmentSchema } from './settings.schema';

test('needs no setting, and then listens on this machine only', () => {
  expect(parseSettings({})).toMatchObject({
    port: 3001,
    host: '127.0.0.1',
    dataDir: path.resolve('.data'),
    trustedProxies: [],
    offline: false,
  });
});

test('reads values as people type them', () => {
  expect(
    parseSettings({
      PORT: ' 8080 ',
      OFFLINE: 'TRUE',
      MAPBOX_TOKEN: '',
      VALHALLA_URL: 'http://localhost:8002/',
      TRUSTED_PROXIES: '10.0.0.0/8, ::1 loopback',
    }),
  ).toMatchObject({
    port: 8080,
    offline: true,
    mapboxToken: undefined,
    valhallaUrl: 'http://localhost:8002',
    trustedProxies: ['10.0.0.0/8', '::1', 'loopback'],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['OFFLINE', 'maybe'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/db'],
  ['JWT_SECRET', 'hunter2'],
  ['VALHALLA_URL', 'localhost:8002'],
  ['MAPBOX_TOKEN', 'sk.hunter2'],
  ['MAP_STYLE_URL', 'mapbox://styles/me/mine'],
  ['WIKIPEDIA_URL', 'wikipedia'],
  ['OPERATOR_CONTACT', 'first\nsecond'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['REQUESTS_PER_MINUTE', '-5'],
])('names a bad %s in one line, without its value (%j)', (name, value) => {
  const parse = () => parseSettings({ [name]: value });
  expect(parse).toThrow(new RegExp(`^Bad setting ${name}: [^\\n]+$`));
  expect(parse).not.toThrow(value);
});

test('keeps the database on this machine when offline', () => {
  const offline = (url: string) => () => parseSettings({ OFFLINE: '1', DATABASE_URL: url });
  expect(offline('postgres://db.invalid/walkday')).toThrow('DATABASE_URL');
  expect(offline('postgres://localhost/walkday?host=db.invalid')).toThrow('DATABASE_URL');
  expect(offline('postgres://127.0.0.1/walkday')).not.toThrow();
  expect(offline('postgres:///walkday?host=/run/postgresql')).not.toThrow();
});

test('.env.example lists every setting, with its true default', () => {
  const example = readFileSync(path.join(__dirname, '../../../.env.example'), 'utf8');
  const listed = Object.fromEntries(
    [...example.matchAll(/^# ([A-Z_]+)=(.*)$/gm)].map(([, name, value]) => [name, value]),
  );
  expect(Object.keys(listed).sort()).toEqual(Object.keys(environmentSchema.in.shape).sort());
  expect(parseSettings({ ...listed, DATABASE_URL: '', VALHALLA_URL: '' })).toEqual(
    parseSettings({}),
  );
});
