import fc from 'fast-check';
import { HOTEL, walkedTrip } from '../../test/walkedTrip';
import { estimateLeg } from '../geo';
import { layoutSketch, sketchRouteOf } from '.';

const FRAME = { width: 350, height: 180, pinRadius: 13, padding: 12 };

const routeThrough = stops => ({
  stops,
  legs: stops.slice(1).map((stop, index) => estimateLeg(stops[index], stop)),
});

test('a trip is drawn north up and to one scale, with its start and its closing viewpoint', () => {
  const { pins, start, lines } = layoutSketch(sketchRouteOf(walkedTrip({ routed: false })), FRAME);
  expect(pins.map(pin => pin.number)).toEqual([1, 2, 3, 4, 5, 6]);
  expect(pins.map(pin => pin.highlighted)).toEqual([false, false, false, false, false, true]);
  expect(lines.map(line => line.dashed)).toEqual(Array(6).fill(true));
  const colosseum = pins[3];
  const eastOverNorth = ((HOTEL.lon - 12.4922) * Math.cos(0.7313)) / (HOTEL.lat - 41.8902);
  expect((start.x - colosseum.x) / (colosseum.y - start.y)).toBeCloseTo(eastOverNorth, 2);
});

test('a route across the 180th meridian takes the short way', () => {
  const stops = [179.99, -179.995, -179.98].map(lon => ({ lat: -16.8, lon }));
  const { pins } = layoutSketch(routeThrough(stops), FRAME);
  expect(pins.map(pin => Math.round(pin.x))).toEqual([25, 175, 325]);
});

test('a route on one straight line runs down the middle', () => {
  const stops = [41.9, 41.89, 41.88].map(lat => ({ lat, lon: 12.48 }));
  const { pins } = layoutSketch(routeThrough(stops), FRAME);
  expect(pins.map(({ x, y }) => [x, Math.round(y)])).toEqual([
    [175, 25],
    [175, 90],
    [175, 155],
  ]);
});

test('a single stop stands in the middle, and no stop draws nothing', () => {
  expect(layoutSketch(routeThrough([HOTEL]), FRAME).pins).toMatchObject([{ x: 175, y: 90 }]);
  expect(layoutSketch(routeThrough([]), FRAME)).toMatchObject({ pins: [], lines: [] });
});

test('twenty stops on one spot move apart at full size, and point back to it', () => {
  const { pins, pinRadius } = layoutSketch(routeThrough(Array(20).fill(HOTEL)), FRAME);
  expect(pinRadius).toBe(13);
  expect(pins.filter(pin => pin.anchor).length).toBeGreaterThanOrEqual(18);
});

test('no pin ever touches another or leaves the frame', () => {
  const step = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -200, max: 200 }));
  const stop = fc.tuple(step, step).map(([north, east]) => ({ lat: north / 1e4, lon: east / 1e4 }));
  const side = fc.integer({ min: 40, max: 500 });
  fc.assert(
    fc.property(
      fc.array(stop, { maxLength: 30, size: 'max' }),
      side,
      side,
      (stops, width, height) => {
        const { pins, pinRadius } = layoutSketch(routeThrough(stops), { ...FRAME, width, height });
        return pins.every(
          ({ x, y }, index) =>
            Math.min(x, y, width - x, height - y) >= pinRadius - 1e-6 &&
            pins.slice(0, index).every(pin => Math.hypot(pin.x - x, pin.y - y) >= 2 * pinRadius),
        );
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});
