import { toTimestamp, type Instant } from '../model/primitives';
import type { LeftOut, Stop, Trip, VisitWish } from '../model/trip';
import { dayOf, instantOf, problemOf, type Day } from '../planner/day';
import { timeOrder } from '../planner/solver/timeOrder';
import { estimatedWalkTimes, type WalkTimes } from '../planner/walkTimes';
import type { Wish } from '../planner/wishes';
import { cityClock } from '../time/cityTime';
import { knownLegs, NO_LEG, type KnownLegs } from './knownLegs';
import { legsAhead, originOf, placeInTrip, stopsBehind } from './progress';

/** What every change to a trip is given. */
export interface TripContext {
  now: Instant;
  /** The routed matrix, when there is one. Without it the trip's own routed legs are reused. */
  walkTimes?: WalkTimes;
}

export interface Entry extends Wish {
  keptAnyway: boolean;
}

/** A trip opened up for a change: the stops behind the walker are settled, and the rest can move. */
export interface Agenda {
  trip: Trip;
  behind: Stop[];
  /** From where and when the stops ahead are timed. */
  day: Day;
  ahead: Entry[];
  leftOut: { entry: Entry; reason: LeftOut['reason'] }[];
  legs: KnownLegs;
}

export const wishIn = ({ visitMinutes, mustSee, bookedTime }: VisitWish): VisitWish => ({
  visitMinutes,
  mustSee,
  bookedTime,
});

/** Opens `trip`, with `changes` made to it. The legs that it had before them stay known. */
export function agendaOf(
  original: Trip,
  walkTimes: WalkTimes = estimatedWalkTimes,
  changes: Partial<Trip> = {},
): Agenda {
  const legs = knownLegs(legsAhead(original), walkTimes);
  const trip = { ...original, ...changes };
  const behind = trip.stops.slice(0, stopsBehind(trip));
  const entryOf = (visit: Stop | LeftOut, keptAnyway: boolean): Entry => ({
    ...wishIn(visit),
    place: placeInTrip(trip, visit.placeId),
    keptAnyway,
  });
  return {
    trip,
    behind,
    day: { ...dayOf(trip, legs.walkTimes), ...originOf(trip) },
    ahead: trip.stops.slice(behind.length).map(stop => entryOf(stop, stop.keptAnyway)),
    leftOut: trip.wontFit.map(left => ({ entry: entryOf(left, false), reason: left.reason })),
    legs,
  };
}

/** Times the stops ahead in the order that they stand in. */
export const scheduleOf = ({ day, ahead }: Agenda) =>
  timeOrder(problemOf(day, ahead), [...ahead.keys()]);

/** Closes an agenda into a trip again, with every stop ahead timed. */
export function tripOf(agenda: Agenda, now: Instant): Trip {
  const { trip, behind, day, ahead, leftOut, legs } = agenda;
  let here = day.from;
  const timed = scheduleOf(agenda).visits.map(({ node, arrival, start }): Stop => {
    const { place, keptAnyway, ...wish } = ahead[node]!;
    const leg = place ? legs.between(here, place) : NO_LEG;
    here = place ?? here;
    return {
      ...wishIn(wish),
      ...leg,
      placeId: place?.id ?? null,
      order: behind.length + node,
      plannedArrival: cityClock(instantOf(day, arrival), day.city.timezone),
      waitMinutes: start - arrival,
      keptAnyway,
      skipped: false,
      arrivedAt: null,
    };
  });
  const stops = [...behind.map((stop, order) => ({ ...stop, order })), ...timed];
  const wontFit = leftOut.flatMap(({ entry, reason }) =>
    entry.place ? [{ ...wishIn(entry), placeId: entry.place.id, reason }] : [],
  );
  const used = new Set([...stops, ...wontFit].map(({ placeId }) => placeId));
  const places = trip.places.filter(({ id }) => used.has(id));
  return { ...trip, stops, wontFit, places, updatedAt: toTimestamp(now) };
}
