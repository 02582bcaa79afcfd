import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { Test } from '@nestjs/testing';
import supertest from 'supertest';
import { testSettings } from '../../test/app';
import type { Environment } from '../settings/settings';
import { SettingsModule } from '../settings/settings.module';
import { MapModule } from './map.module';

async function styleWith(settings: Environment) {
  const imports = [SettingsModule.with(testSettings(settings)), MapModule];
  const app = (await Test.createTestingModule({ imports }).compile()).createNestApplication();
  await app.listen(0, '127.0.0.1');
  const { body } = await supertest(app.getHttpServer()).get('/map/style');
  await app.close();
  return body;
}

test('has no style until one is set up', async () => {
  expect(await styleWith({})).toEqual({ style: null, provider: null });
});

test("hands over the address of the operator's style", async () => {
  const url = 'https://tiles.invalid/style.json';
  expect(await styleWith({ MAP_STYLE_URL: url })).toEqual({ style: url, provider: 'custom' });
});

test('with a Mapbox token, gives a style that MapLibre accepts, with buildings and credits', async () => {
  const { style, provider } = await styleWith({ MAPBOX_TOKEN: 'pk.test' });
  expect(provider).toBe('mapbox');
  expect(validateStyleMin(style)).toEqual([]);
  expect(JSON.stringify(style)).not.toContain('mapbox://');
  expect(style.sources.streets.tiles).toEqual([expect.stringMatching(/access_token=pk\.test$/)]);
  expect(style.sources.streets.attribution).toMatch(/Mapbox.*OpenStreetMap.*Improve this map/);
  expect(style.layers.map(layer => layer.type)).toContain('fill-extrusion');
});
