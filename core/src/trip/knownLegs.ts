import { encodePolyline } from '../geo/polyline';
import type { LatLon } from '../model/primitives';
import type { Stop } from '../model/trip';
import type { WalkTimes } from '../planner/walkTimes';

export type StopLeg = Pick<
  Stop,
  | 'walkMinutesFromPrev'
  | 'legPolyline'
  | 'legMeters'
  | 'legEstimated'
  | 'legTimeRouted'
  | 'maneuvers'
>;

/** A break is taken where the walker already is. */
export const NO_LEG: StopLeg = {
  walkMinutesFromPrev: 0,
  legPolyline: '',
  legMeters: 0,
  legEstimated: false,
  legTimeRouted: false,
  maneuvers: [],
};

/** The best that is known of any leg: a routed line, else routed minutes, else the estimate. */
export interface KnownLegs {
  walkTimes: WalkTimes;
  between: (from: LatLon, to: LatLon) => StopLeg;
}

export const isSamePoint = (one: LatLon, other: LatLon): boolean =>
  one.lat === other.lat && one.lon === other.lon;

export function knownLegs(
  legs: readonly { from: LatLon; to: LatLon; stop: StopLeg }[],
  otherwise: WalkTimes,
): KnownLegs {
  // Grouped by one coordinate, as the planner asks about every pair of places.
  const byEndLat = new Map<number, typeof legs>();
  for (const leg of legs.filter(({ stop }) => !stop.legEstimated || stop.legTimeRouted)) {
    byEndLat.set(leg.to.lat, [...(byEndLat.get(leg.to.lat) ?? []), leg]);
  }
  const routed = (from: LatLon, to: LatLon) =>
    byEndLat.get(to.lat)?.find(leg => isSamePoint(leg.from, from) && isSamePoint(leg.to, to))?.stop;

  const walkTimes: WalkTimes = (from, to) => {
    const leg = routed(from, to);
    return leg
      ? { minutes: leg.walkMinutesFromPrev, meters: leg.legMeters, estimated: false }
      : otherwise(from, to);
  };
  const between = (from: LatLon, to: LatLon): StopLeg => {
    const leg = routed(from, to);
    const { minutes, meters, estimated } = walkTimes(from, to);
    return {
      walkMinutesFromPrev: minutes,
      legMeters: meters,
      legTimeRouted: !estimated,
      legPolyline: leg?.legPolyline ?? encodePolyline([from, to]),
      legEstimated: leg?.legEstimated ?? true,
      maneuvers: leg?.maneuvers ?? [],
    };
  };
  return { walkTimes, between };
}
