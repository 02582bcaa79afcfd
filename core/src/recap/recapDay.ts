import { estimateMeters } from '../geo/estimate';
import { decodePolyline, encodePolyline } from '../geo/polyline';
import { distanceMeters } from '../geo/sphere';
import type { Place } from '../model/place';
import type { Clock, Instant } from '../model/primitives';
import type { Stop, Trip } from '../model/trip';
import type { SketchLeg, SketchRoute } from '../sketch';
import { MINUTE_MS } from '../time/calendar';
import { cityClock } from '../time/cityTime';
import { dayEndOf, type DayEnd } from '../time/dayEnd';
import { placeInTrip, plannedArrivalOf } from '../trip';

export interface RecapStop {
  stop: Stop;
  place: Place;
  /** Its number among the visited stops, from 1. Null for one that was not visited. */
  number: number | null;
  arrival: Instant;
  clock: Clock;
  /** No arrival was marked, so the time is the plan's. */
  timeIsPlanned: boolean;
}

export interface VisitedStop extends RecapStop {
  number: number;
}

export interface Measure {
  value: number;
  estimated: boolean;
}

/** What happened on a trip, and nothing that was only planned. */
export interface RecapDay {
  stops: RecapStop[];
  visited: VisitedStop[];
  /** From stop 1, never from where the traveller set out. */
  route: SketchRoute;
  meters: Measure;
  minutesOut: Measure;
  dayEnd: DayEnd;
}

/** A router starts a leg on the nearest path, which for a park is some way from its centre. */
const LEG_START_METERS = 250;
/** A day that was ended this long after its last visit should have finished was ended from home. */
const LINGERING_MS = 60 * MINUTE_MS;

/** In the plan's order, except that stops reached out of turn stand in the order that they were. */
function stopsInOrder(trip: Trip): Omit<RecapStop, 'number'>[] {
  const planned = trip.stops.flatMap(stop => {
    const place = placeInTrip(trip, stop.placeId);
    const arrival = stop.arrivedAt ? Date.parse(stop.arrivedAt) : plannedArrivalOf(trip, stop);
    const clock = cityClock(arrival, trip.city.timezone);
    return place ? [{ stop, place, arrival, clock, timeIsPlanned: !stop.arrivedAt }] : [];
  });
  const reached = planned.filter(stop => !stop.timeIsPlanned).sort((a, b) => a.arrival - b.arrival);
  return planned.map(stop => (stop.timeIsPlanned ? stop : reached.shift()!));
}

/** A stop's own leg serves only if it starts at the stop before, not at a missed one or a hotel. */
function legBetween(trip: Trip, from: RecapStop, { stop, place }: RecapStop) {
  const before = trip.stops.slice(0, trip.stops.indexOf(stop)).filter(({ placeId }) => placeId);
  const path = decodePolyline(stop.legPolyline);
  const [start] = path;
  const isOwn =
    before.at(-1) === from.stop && !!start && distanceMeters(start, from.place) <= LEG_START_METERS;

  const isDrawn = isOwn && !stop.legEstimated;
  const isMeasured = isDrawn || (isOwn && stop.legTimeRouted);
  const line: SketchLeg = {
    // The router stops at the nearest path, and the line goes on to the pins.
    polyline: encodePolyline([from.place, ...(isDrawn ? path : []), place]),
    estimated: !isDrawn,
  };
  return {
    line,
    meters: isMeasured ? stop.legMeters : Math.round(estimateMeters(from.place, place)),
    isMeasured,
  };
}

export const visitEndOf = ({ arrival, stop, timeIsPlanned }: RecapStop): Instant =>
  arrival + ((timeIsPlanned ? stop.waitMinutes : 0) + stop.visitMinutes) * MINUTE_MS;

function minutesOutOf(trip: Trip, visited: readonly RecapStop[]): Measure {
  const byTime = [...visited].sort((a, b) => a.arrival - b.arrival);
  const [first, last] = [byTime[0], byTime.at(-1)];
  if (!first || !last) {
    return { value: 0, estimated: false };
  }
  const ended = trip.endedAt ? Date.parse(trip.endedAt) : Infinity;
  const endIsKnown =
    !last.timeIsPlanned && ended >= last.arrival && ended <= visitEndOf(last) + LINGERING_MS;
  return {
    value: Math.round(((endIsKnown ? ended : visitEndOf(last)) - first.arrival) / MINUTE_MS),
    estimated: first.timeIsPlanned || !endIsKnown,
  };
}

export function recapDayOf(trip: Trip): RecapDay {
  let count = 0;
  const stops = stopsInOrder(trip).map((stop): RecapStop => {
    const wasThere = !stop.timeIsPlanned || trip.recap.ticked.includes(stop.place.id);
    return { ...stop, number: wasThere ? ++count : null };
  });
  const visited = stops.filter((stop): stop is VisitedStop => stop.number !== null);
  const legs = visited.slice(1).map((stop, index) => legBetween(trip, visited[index]!, stop));
  return {
    stops,
    visited,
    route: {
      stops: visited.map(({ place: { lat, lon, kind }, number }) => ({
        lat,
        lon,
        highlighted: kind === 'viewpoint' && number === count,
      })),
      legs: legs.map(leg => leg.line),
    },
    meters: {
      value: legs.reduce((total, leg) => total + leg.meters, 0),
      estimated: legs.some(leg => !leg.isMeasured),
    },
    minutesOut: minutesOutOf(trip, visited),
    dayEnd: dayEndOf(trip.city, trip.date),
  };
}
