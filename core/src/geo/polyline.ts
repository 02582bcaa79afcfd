import polyline from '@mapbox/polyline';
import type { LatLon } from '../model/primitives';

export const encodePolyline = (points: readonly LatLon[]): string =>
  polyline.encode(points.map(({ lat, lon }) => [lat, lon]));

export const decodePolyline = (encoded: string): LatLon[] =>
  polyline.decode(encoded).map(([lat, lon]) => ({ lat, lon }));
