import { bearingDegrees, decodePolyline, distanceMeters, estimateLeg } from '.';

test('an estimate is the straight line × 1.3 at 4.8 km/h, rounded up', () => {
  const [from, to] = [
    { lat: 0, lon: 0 },
    { lat: 0.009, lon: 0 },
  ];
  const leg = estimateLeg(from, to);
  expect(leg).toMatchObject({ meters: 1301, minutes: 17, estimated: true });
  expect(decodePolyline(leg.polyline)).toEqual([from, to]);
});

test('neighbours across the 180th meridian are neighbours', () => {
  const [west, east] = [
    { lat: 0, lon: 179.999 },
    { lat: 0, lon: -179.999 },
  ];
  expect(distanceMeters(west, east)).toBeCloseTo(222.4, 0);
  expect(bearingDegrees(west, east)).toBeCloseTo(90);
});
