import type { Place } from '../model/place';
import type { Trip } from '../model/trip';
import { placeInTrip } from './progress';
import { timelineOf } from './timeline';

export interface TripChanges {
  dropped: Place[];
  added: Place[];
  /** The stops that both trips have come in another order. */
  reordered: boolean;
  /** Negative when there is less. */
  extraWalkMinutes: number;
  /** No stop is dropped, added or moved. */
  isSame: boolean;
}

const stopsNotIn = (trip: Trip, ids: Set<string | null>): Place[] =>
  trip.stops.flatMap(({ placeId }) => (ids.has(placeId) ? [] : (placeInTrip(trip, placeId) ?? [])));

/** What differs between two versions of a trip: the cost of a drag, a re-plan or a fix. */
export function changesBetween(before: Trip, after: Trip): TripChanges {
  const oldIds = new Set(before.stops.map(stop => stop.placeId));
  const newIds = new Set(after.stops.map(stop => stop.placeId));
  const oldOrder = [...oldIds].filter(id => newIds.has(id));
  const newOrder = [...newIds].filter(id => oldIds.has(id));
  const dropped = stopsNotIn(before, newIds);
  const added = stopsNotIn(after, oldIds);
  const reordered = oldOrder.some((id, index) => id !== newOrder[index]);
  return {
    dropped,
    added,
    reordered,
    extraWalkMinutes: timelineOf(after).totals.walkMinutes - timelineOf(before).totals.walkMinutes,
    isSame: !reordered && dropped.length === 0 && added.length === 0,
  };
}
