import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { makePlace } from '../../../../core/test/fixtures';
import { offset, tripThrough } from '../../../../core/test/walks';
import { disconnectBackend, fakeBackend } from '../../../test/fakeBackend';
import { flushStorage, launchStore } from '../../../test/renderApp';
import { MAP_IMAGES } from '../../device/map/images';
import {
  PLAIN_STYLE,
  ROUTE_LAYERS,
  ROUTE_SOURCE,
  WALKER_LAYERS,
  WALKER_SOURCE,
} from '../../device/map/layers';
import '../../i18n';
import { overviewOf } from './camera';
import { RouteMap, RoutePreview } from '.';

const trip = tripThrough(
  Array.from({ length: 12 }, (_, index) => makePlace(`p${index}`, offset(index * 50, 90))),
);
const STYLE = { version: 8, sources: {}, layers: [] };
const serveMapbox = () =>
  fakeBackend({ 'GET /map/style': () => ({ data: { style: STYLE, provider: 'mapbox' } }) });

async function show(element) {
  const store = await launchStore();
  render(<Provider store={store}>{element}</Provider>);
  await act(async () => undefined);
  return store;
}

test('the layers are a valid style that needs no glyphs', () => {
  const empty = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
  const sources = { [ROUTE_SOURCE]: empty, [WALKER_SOURCE]: empty };
  expect(
    validateStyleMin({ version: 8, sources, layers: [...ROUTE_LAYERS, ...WALKER_LAYERS] }),
  ).toEqual([]);
  expect(JSON.stringify(ROUTE_LAYERS)).not.toContain('text-field');
});

test('every stop is drawn from images that ship with the app', async () => {
  await show(<RouteMap trip={trip} />);
  const pins = screen
    .getByTestId(ROUTE_SOURCE)
    .props.data.features.map(feature => feature.properties)
    .filter(({ shape }) => shape === 'pin');
  expect(pins.filter(({ image }) => !(image in MAP_IMAGES))).toEqual([]);
  expect(pins.filter(({ number }) => number === 12).map(({ image }) => image)).toEqual([
    'ahead',
    'digit1',
    'digit2',
  ]);
});

test('Mapbox tiles carry their credits, and a style that fails gives way to the plain one', async () => {
  serveMapbox();
  await show(<RouteMap trip={trip} />);
  expect(screen.getByTestId('map').props.mapStyle).toEqual(STYLE);
  expect(screen.getAllByRole('link')).toHaveLength(3);
  expect(screen.getByLabelText('Mapbox')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('map'), 'didFailLoadingMap');
  expect(screen.getByTestId('map').props.mapStyle).toBe(PLAIN_STYLE);
});

test('with no signal the preview is the sketch, while the map keeps the stored style', async () => {
  serveMapbox();
  await flushStorage(await show(<RoutePreview trip={trip} />));
  expect(screen.getByTestId('map')).toBeOnTheScreen();
  disconnectBackend();
  await show(<RoutePreview trip={trip} />);
  expect(screen.getByTestId('route-sketch')).toBeOnTheScreen();
  await show(<RouteMap trip={trip} />);
  expect(screen.getByTestId('map').props.mapStyle).toEqual(STYLE);
});

test('a tap picks a point, also on a copy of the world beside the first', async () => {
  const onPick = jest.fn();
  await show(<RouteMap trip={trip} onPick={onPick} />);
  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { lngLat: [181, -16] } });
  expect(onPick).toHaveBeenCalledWith({ lat: -16, lon: -179 });
});

test('an overview spans the 180th meridian the short way, and leaves the map some room', () => {
  const points = [179.99, -179.99].map(lon => ({ lat: -16, lon }));
  const { bounds, padding } = overviewOf(
    points,
    { width: 320, height: 400 },
    { top: 250, bottom: 250 },
  );
  expect(bounds[2] - bounds[0]).toBeCloseTo(0.02);
  expect(padding.top + padding.bottom).toBeLessThan(400);
});
