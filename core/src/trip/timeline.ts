import type { Place } from '../model/place';
import type { Clock, Instant } from '../model/primitives';
import type { Stop, Trip } from '../model/trip';
import { instantOf } from '../planner/day';
import { MINUTE_MS } from '../time/calendar';
import { cityClock, cityInstant } from '../time/cityTime';
import type { DayEnd } from '../time/dayEnd';
import { agendaOf, scheduleOf } from './agenda';
import { placeInTrip, timesBehind } from './progress';
import { notesOn, warningsOn, type StopNote, type StopWarning } from './stopNotes';

export interface Moment {
  at: Instant;
  /** On the city's clocks. */
  clock: Clock;
}

export interface TimelineStop {
  stop: Stop;
  /** Null for the break. */
  place: Place | null;
  /** The number on its pin, from 1. The break has none. */
  number: number | null;
  /** For a stop already reached, when that really was. */
  arrival: Moment;
  start: Moment;
  end: Moment;
  waitMinutes: number;
  /** In the past: it can't be moved, and has no notes or warnings. */
  isBehind: boolean;
  notes: StopNote[];
  warnings: StopWarning[];
}

export interface Timeline {
  start: Moment;
  stops: TimelineStop[];
  dayEnd: DayEnd;
  /** The sunset marker goes before the stop at this index; `stops.length` puts it after them all. */
  sunsetIndex: number;
  totals: {
    /** Stops, not counting the break. */
    places: number;
    meters: number;
    walkMinutes: number;
    waitMinutes: number;
    /** From setting out to the end of the last visit. */
    minutes: number;
    finish: Moment;
    /** Negative when the day runs past sunset. */
    spareMinutes: number;
  };
}

/**
 * A trip as the Day Plan and the day meter draw it, cheap enough for each step of a drag. Under way,
 * the stops ahead follow on from the last real arrival.
 */
export function timelineOf(trip: Trip): Timeline {
  const agenda = agendaOf({ ...trip, wontFit: [] });
  const { day, behind, ahead } = agenda;
  const moment = (at: Instant): Moment => ({ at, clock: cityClock(at, trip.city.timezone) });
  const times = [
    ...behind.map(stop => timesBehind(trip, stop)),
    ...scheduleOf(agenda).visits.map(({ arrival, start, end }) => ({
      arrival: instantOf(day, arrival),
      start: instantOf(day, start),
      end: instantOf(day, end),
    })),
  ];
  const startsAt = cityInstant(trip.date, trip.startTime, trip.city.timezone);
  const finish = times.at(-1)?.end ?? startsAt;
  const places = trip.stops.filter(stop => stop.placeId !== null);

  const stops = trip.stops.map((stop, index): TimelineStop => {
    const visit = times[index]!;
    const wish = ahead[index - behind.length];
    const isLastPlace = stop === places.at(-1);
    return {
      stop,
      place: placeInTrip(trip, stop.placeId),
      number: stop.placeId === null ? null : places.indexOf(stop) + 1,
      arrival: moment(visit.arrival),
      start: moment(visit.start),
      end: moment(visit.end),
      waitMinutes: Math.round((visit.start - visit.arrival) / MINUTE_MS),
      isBehind: !wish,
      notes: wish ? notesOn(day, wish, visit, { finish, isLastPlace }) : [],
      warnings: wish ? warningsOn(day, wish, visit) : [],
    };
  });
  const sum = (part: (stop: TimelineStop) => number) =>
    stops.reduce((total, stop) => total + (stop.stop.skipped ? 0 : part(stop)), 0);
  const firstInTheDark = stops.findIndex(stop => stop.arrival.at >= day.end.at);
  return {
    start: moment(startsAt),
    stops,
    dayEnd: day.end,
    sunsetIndex: firstInTheDark < 0 ? stops.length : firstInTheDark,
    totals: {
      places: places.length,
      meters: sum(({ stop }) => stop.legMeters),
      walkMinutes: sum(({ stop }) => stop.walkMinutesFromPrev),
      waitMinutes: sum(stop => stop.waitMinutes),
      minutes: Math.round((finish - startsAt) / MINUTE_MS),
      finish: moment(finish),
      spareMinutes: Math.round((day.end.at - finish) / MINUTE_MS),
    },
  };
}
