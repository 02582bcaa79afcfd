import type { LatLon } from '../model/primitives';
import type { Leg } from '../model/route';
import { encodePolyline } from './polyline';
import { distanceMeters } from './sphere';

export const WALKING_KMH = 4.8;
export const WALKING_METERS_PER_MINUTE = (WALKING_KMH * 1000) / 60;
/** How much longer streets are than the straight line. */
const DETOUR_FACTOR = 1.3;

export const estimateMeters = (from: LatLon, to: LatLon): number =>
  distanceMeters(from, to) * DETOUR_FACTOR;

export const minutesToWalk = (meters: number): number =>
  Math.ceil(meters / WALKING_METERS_PER_MINUTE);

/** The leg that stands in when no router has answered. */
export function estimateLeg(from: LatLon, to: LatLon): Leg {
  const meters = estimateMeters(from, to);
  return {
    minutes: minutesToWalk(meters),
    meters: Math.round(meters),
    polyline: encodePolyline([from, to]),
    estimated: true,
    maneuvers: [],
  };
}
