import { placeInTrip, type Place, type Trip } from '@walkday/core';

export const placesOf = (trip: Trip): Place[] =>
  trip.stops.flatMap(stop => placeInTrip(trip, stop.placeId) ?? []);

/** Each walk's best place that no card above it shows, so that the six look different. */
export function coversOf(trips: readonly (Trip | null)[]): (Place | undefined)[] {
  const shown = new Set<string | undefined>();
  return trips.map(trip => {
    const byRank = trip ? placesOf(trip).sort((one, other) => one.rank - other.rank) : [];
    const cover = byRank.find(place => !shown.has(place.id)) ?? byRank[0];
    shown.add(cover?.id);
    return cover;
  });
}
