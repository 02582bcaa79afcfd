import type { Place } from '../model/place';
import type { LeftOut, Trip } from '../model/trip';
import { problemOf } from '../planner/day';
import { insertWithLeastHarm } from '../planner/leastHarm';
import type { Search } from '../planner/search';
import type { WalkTimes } from '../planner/walkTimes';
import { wishFor, type PlaceWish } from '../planner/wishes';
import { agendaOf, scheduleOf } from './agenda';
import { changesBetween } from './changes';
import { planTrip, type TripRequest } from './planTrip';

export type PlaceCost =
  /** `addedMinutes` is the visit and the extra walking. It may fill a wait and so end no later. */
  | { kind: 'fits'; addedMinutes: number }
  /** It makes a better day, but these stops no longer fit. */
  | { kind: 'pushesOut'; places: Place[] }
  | { kind: 'closed' }
  | { kind: 'wontFit'; reason: Exclude<LeftOut['reason'], 'closed'> };

/**
 * What liking one more place would do to `current`, the plan of `request`. `trip` is exactly what
 * `planTrip` gives once it is liked, so the meter can show it at once.
 */
export function* costOfPlace(
  request: TripRequest,
  current: Trip,
  wish: PlaceWish,
): Search<{ cost: PlaceCost; trip: Trip }> {
  const trip = yield* planTrip({ ...request, wishes: [...request.wishes, wish] });
  const reason = trip.wontFit.find(left => left.placeId === wish.place.id)?.reason;
  if (reason) {
    return { trip, cost: reason === 'closed' ? { kind: 'closed' } : { kind: 'wontFit', reason } };
  }
  yield;
  const { dropped, extraWalkMinutes } = changesBetween(current, trip);
  const addedMinutes = Math.max(0, wish.visitMinutes + extraWalkMinutes);
  return {
    trip,
    cost:
      dropped.length > 0 ? { kind: 'pushesOut', places: dropped } : { kind: 'fits', addedMinutes },
  };
}

export interface OnYourWay {
  place: Place;
  /** The extra walking that calling there takes. */
  detourMinutes: number;
}

const MAX_SUGGESTIONS = 3;
const MAX_DETOUR_MINUTES = 10;

/**
 * Up to three of `candidates` that slot into the plan as it stands, open and before sunset, for at
 * most ten minutes more walking. The best-ranked come first.
 */
export function* suggestOnYourWay(
  trip: Trip,
  candidates: readonly Place[],
  walkTimes?: WalkTimes,
): Search<OnYourWay[]> {
  const agenda = agendaOf(trip, walkTimes);
  const { day, ahead } = agenda;
  const { walk } = scheduleOf(agenda);
  const inTrip = new Set(trip.places.map(place => place.id));
  const others = candidates.filter(place => !inTrip.has(place.id));
  const found: OnYourWay[] = [];
  for (const place of others.sort((one, other) => one.rank - other.rank)) {
    if (ahead.length === 0 || found.length === MAX_SUGGESTIONS) {
      break;
    }
    const problem = problemOf(day, [...ahead, wishFor(place)]);
    const longer = insertWithLeastHarm(problem, [...ahead.keys()], ahead.length);
    if (longer.fits && longer.walk - walk <= MAX_DETOUR_MINUTES) {
      found.push({ place, detourMinutes: Math.max(0, longer.walk - walk) });
    }
    yield;
  }
  return found;
}
