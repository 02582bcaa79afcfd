import { wrapDegrees, type LatLon } from '@walkday/core';
import type { Feature, FeatureCollection } from 'geojson';
import type { MapLine, MapPin, MapRoute, MapWalker } from './mapTypes';

const NEXT_PIN_SCALE = 1.25;

/** Keeps longitudes beside `origin`'s, so that a walk across the 180th meridian doesn't circle the globe. */
export const positionNear = ({ lat, lon }: LatLon, origin: LatLon): [number, number] => [
  origin.lon + wrapDegrees(lon - origin.lon),
  lat,
];

const pointFeature = ({ lat, lon }: LatLon, properties: Feature['properties']): Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties,
});

function lineFeatures({ points, estimated, tone }: MapLine): Feature[] {
  const [first, second] = points;
  if (!first || !second) {
    return [];
  }
  const coordinates = points.map(point => positionNear(point, first));
  const properties = { shape: estimated ? 'estimated' : 'routed', strong: tone === 'strong' };
  return [{ type: 'Feature', geometry: { type: 'LineString', coordinates }, properties }];
}

function pinFeatures(pin: MapPin): Feature[] {
  const { number, status, isNext } = pin;
  const digits = [...String(number)];
  const sides = digits.length === 1 ? ['middle'] : ['left', 'right'];
  // The next stop lies on top, then the earlier over the later.
  const order = isNext ? 0 : -2 * number;
  const shared = { shape: 'pin', number, scale: isNext ? NEXT_PIN_SCALE : 1 };
  return [
    pointFeature(pin, { ...shared, image: status, side: 'middle', order }),
    ...digits.map((digit, index) =>
      pointFeature(pin, {
        ...shared,
        image: `digit${digit}`,
        side: sides[index],
        order: order + 1,
      }),
    ),
  ];
}

export const routeFeatures = ({ lines, pins, start }: MapRoute): FeatureCollection => ({
  type: 'FeatureCollection',
  features: [
    ...lines.flatMap(lineFeatures),
    ...(start ? [pointFeature(start, { shape: 'start' })] : []),
    ...pins.flatMap(pinFeatures),
  ],
});

export const walkerFeatures = (walker: MapWalker | null): FeatureCollection => ({
  type: 'FeatureCollection',
  features: walker ? [pointFeature(walker, { bearing: walker.bearing })] : [],
});
