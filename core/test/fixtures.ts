import { citySchema, placeSchema } from '../src';

export const ROME = citySchema.parse({
  id: 'rome',
  name: 'Rome',
  localName: 'Roma',
  country: 'Italy',
  lat: 41.8933,
  lon: 12.4829,
  timezone: 'Europe/Rome',
  builtIn: true,
});

export const makePlace = (id: string, fields = {}) =>
  placeSchema.parse({
    id,
    cityId: ROME.id,
    title: id,
    kind: 'landmark',
    lat: ROME.lat,
    lon: ROME.lon,
    sourceAttribution: 'Test',
    ...fields,
  });

export const daily = (open: string, close: string, fields = {}) =>
  [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, open, close, ...fields }));
