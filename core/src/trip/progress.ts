import type { Place } from '../model/place';
import type { Instant, LatLon } from '../model/primitives';
import type { Stop, Trip } from '../model/trip';
import { addDays, ceilToMinute, MINUTE_MS } from '../time/calendar';
import { cityClock, cityInstant } from '../time/cityTime';

export interface VisitTimes {
  arrival: Instant;
  start: Instant;
  end: Instant;
}

export const isStopDone = (stop: Stop): boolean => stop.arrivedAt !== null || stop.skipped;

/** The trip's copy of a place. Null stands for the break. */
export function placeInTrip(trip: Trip, placeId: string | null): Place | null {
  const place = placeId === null ? null : trip.places.find(({ id }) => id === placeId);
  if (place === undefined) {
    throw new Error(`The trip has no place ${placeId}`);
  }
  return place;
}

/** How many stops at the head of the trip are in the past, and so can't be moved or re-timed. */
export function stopsBehind(trip: Trip): number {
  const lastDone = trip.stops.map(isStopDone).lastIndexOf(true);
  return Math.max(lastDone + 1, trip.resumed?.stopsBehind ?? 0);
}

/** A stop's stored arrival as an instant. A clock time before any setting out is after midnight. */
export function plannedArrivalOf(trip: Trip, { plannedArrival }: Stop): Instant {
  const { date, startTime, resumed, city } = trip;
  const resumedAt = resumed ? cityClock(Date.parse(resumed.at), city.timezone) : startTime;
  const isNextDay = plannedArrival < startTime && plannedArrival < resumedAt;
  return cityInstant(isNextDay ? addDays(date, 1) : date, plannedArrival, city.timezone);
}

/** When a stop in the past took place: as it really did where that is known, else as planned. */
export function timesBehind(trip: Trip, stop: Stop): VisitTimes {
  const planned = plannedArrivalOf(trip, stop);
  const arrival = stop.arrivedAt ? Date.parse(stop.arrivedAt) : planned;
  if (stop.skipped && !stop.arrivedAt) {
    return { arrival, start: arrival, end: arrival };
  }
  const opens = stop.waitMinutes > 0 ? planned + stop.waitMinutes * MINUTE_MS : arrival;
  const start = Math.max(arrival, opens);
  return { arrival, start, end: start + stop.visitMinutes * MINUTE_MS };
}

/** From where and when the stops ahead are timed. */
export function originOf(trip: Trip): { from: LatLon; startsAt: Instant } {
  const { resumed, start, date, startTime, city } = trip;
  const since = trip.stops.slice(resumed?.stopsBehind ?? 0, stopsBehind(trip));
  const lastPlaceId = since.filter(stop => stop.placeId !== null).at(-1)?.placeId ?? null;
  const setOut = resumed ? Date.parse(resumed.at) : cityInstant(date, startTime, city.timezone);
  const ends = since.filter(stop => stop.arrivedAt).map(stop => timesBehind(trip, stop).end);
  return {
    from: placeInTrip(trip, lastPlaceId) ?? resumed ?? start,
    startsAt: ceilToMinute(Math.max(setOut, ...ends)),
  };
}

/** The legs still to walk, each with its ends. A break has none. */
export function legsAhead(trip: Trip): { from: LatLon; to: LatLon; stop: Stop }[] {
  let here = originOf(trip).from;
  return trip.stops.slice(stopsBehind(trip)).flatMap(stop => {
    const from = here;
    const to = placeInTrip(trip, stop.placeId);
    here = to ?? here;
    return to ? [{ from, to, stop }] : [];
  });
}
