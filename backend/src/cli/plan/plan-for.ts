import {
  cityClock,
  dayOf,
  estimatedWalkTimes,
  finish,
  instantOf,
  planDay,
  WALKING_METERS_PER_MINUTE,
  wishFor,
  type Clock,
  type LatLon,
  type LeftOut,
  type Stop,
  type WalkTimes,
} from '@walkday/core';
import type { PlanRequest } from './plan-request';

export interface Plan {
  sunset: Clock | null;
  stops: Pick<Stop, 'placeId' | 'plannedArrival' | 'visitMinutes' | 'walkMinutesFromPrev'>[];
  wontFit: Pick<LeftOut, 'placeId' | 'reason'>[];
}

/** Rows go by position in the request, since two places at one spot may have different rows. */
function walkTimesOver(points: LatLon[], table: PlanRequest['walkMinutes']): WalkTimes {
  const rows = new Map(points.map((point, row) => [point, row]));
  return (from, to) => {
    const given = table?.[rows.get(from)!]?.[rows.get(to)!];
    return typeof given === 'number'
      ? { minutes: Math.ceil(given), meters: given * WALKING_METERS_PER_MINUTE, estimated: false }
      : estimatedWalkTimes(from, to);
  };
}

export function planFor(request: PlanRequest): Plan {
  const { city, places, walkMinutes, start = city } = request;
  const day = dayOf({ ...request, start }, walkTimesOver([start, ...places], walkMinutes));
  const { stops, leftOut } = finish(
    planDay(
      day,
      places.map(place => wishFor(place, place)),
    ),
  );
  return {
    sunset: day.end.kind === 'sunset' ? day.end.clock : null,
    stops: stops.map(({ wish, timing }) => ({
      placeId: wish.place.id,
      plannedArrival: cityClock(instantOf(day, timing.arrival), city.timezone),
      visitMinutes: wish.visitMinutes,
      walkMinutesFromPrev: timing.walk,
    })),
    wontFit: leftOut.map(({ wish, reason }) => ({ placeId: wish.place.id, reason })),
  };
}
