import { distanceMeters } from '../geo/sphere';
import { toTimestamp, type LatLon } from '../model/primitives';
import type { Stop, Trip } from '../model/trip';
import { dayStartingNow, isNearAny } from '../planner/defaults';
import type { Search } from '../planner/search';
import { ceilToMinute, MINUTE_MS } from '../time/calendar';
import { agendaOf, tripOf, type Agenda, type TripContext } from './agenda';
import { replanned, withFreshReasons } from './arrange';
import { changesBetween, type TripChanges } from './changes';
import { isStopDone, originOf, placeInTrip, stopsBehind } from './progress';

/** A walker this close to the start of their next leg keeps its routed line. */
const SAME_SPOT_METERS = 60;

function whereToGoOnFrom(trip: Trip, position: LatLon | null): LatLon {
  const planned = originOf(trip).from;
  if (position && isNearAny(position, [trip.start, ...trip.places])) {
    return distanceMeters(position, planned) <= SAME_SPOT_METERS ? planned : position;
  }
  const arrivals = trip.stops
    .slice(trip.resumed?.stopsBehind)
    .filter(stop => stop.arrivedAt && stop.placeId !== null);
  return placeInTrip(trip, arrivals.at(-1)?.placeId ?? null) ?? trip.resumed ?? trip.start;
}

function fromHereAndNow(trip: Trip, position: LatLon | null, context: TripContext): Agenda {
  const { date, startTime } = dayStartingNow(trip.city, context.now);
  const from = whereToGoOnFrom(trip, position);
  const { lat, lon } = from;
  const passed = stopsBehind(trip);
  if (passed === 0) {
    const start = from === trip.start ? trip.start : { kind: 'position' as const, lat, lon };
    return agendaOf(trip, context.walkTimes, { date, startTime, start, resumed: null });
  }
  // No one marks a break as taken. It is over once a later stop is done, or when its turn has come
  // and there has been time for it.
  const sinceLastStop = context.now - originOf(trip).startsAt;
  const isOver = (stop: Stop, index: number) =>
    index < passed ||
    (index === passed && sinceLastStop >= (stop.waitMinutes + stop.visitMinutes) * MINUTE_MS);
  const behind = trip.stops.filter(
    (stop, index) => isStopDone(stop) || (stop.placeId === null && isOver(stop, index)),
  );
  const at = toTimestamp(ceilToMinute(context.now));
  return agendaOf(trip, context.walkTimes, {
    date,
    stops: [...behind, ...trip.stops.filter(stop => !behind.includes(stop))],
    resumed: { lat, lon, at, stopsBehind: behind.length },
  });
}

/**
 * Go: times what is left from here and now, in the same order. With no position, or one over 4 km
 * from the whole trip, it goes on from the last stop reached or the start. `state` is left alone.
 */
export function retimeFromHere(trip: Trip, position: LatLon | null, context: TripContext): Trip {
  return tripOf(withFreshReasons(fromHereAndNow(trip, position, context)), context.now);
}

export interface Replan {
  trip: Trip;
  /** Against carrying on from here and now in the present order. */
  changes: TripChanges;
}

/** Running late: the best rest of the day. Arrived and skipped stops and guided stops used stay. */
export function* replanFromHere(
  trip: Trip,
  position: LatLon | null,
  context: TripContext,
): Search<Replan> {
  const agenda = fromHereAndNow(trip, position, context);
  const better = tripOf(yield* replanned(agenda), context.now);
  return { trip: better, changes: changesBetween(tripOf(agenda, context.now), better) };
}
