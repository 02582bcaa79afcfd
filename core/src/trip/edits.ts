import type { Trip, VisitWish } from '../model/trip';
import type { Search } from '../planner/search';
import { LUNCH_MINUTES, MAX_VISIT_MINUTES } from '../planner/wishes';
import { agendaOf, tripOf, type Agenda, type Entry, type TripContext } from './agenda';
import { replanned, settled, withEntry } from './arrange';
import { stopsBehind } from './progress';

// Each edit returns a new trip, so undo is keeping the old one. After an edit, a draft that was never
// dragged is planned again, and any other trip keeps its order. A `placeId` of null is the break.

const isEntryOf = (placeId: string | null) => (entry: Entry) =>
  (entry.place?.id ?? null) === placeId;

function without(agenda: Agenda, placeId: string | null): Agenda {
  const matches = isEntryOf(placeId);
  return {
    ...agenda,
    ahead: agenda.ahead.filter(entry => !matches(entry)),
    leftOut: agenda.leftOut.filter(({ entry }) => !matches(entry)),
  };
}

/**
 * Moves the stop at index `from` to index `to`, and makes the order the traveller's. It is cheap
 * enough for each step of a drag: call it on the trip as it was when the drag began.
 */
export function moveStop(trip: Trip, from: number, to: number, context: TripContext): Trip {
  const agenda = agendaOf(trip, context.walkTimes, { orderIsTravellers: true });
  const source = from - agenda.behind.length;
  const target = Math.min(Math.max(to - agenda.behind.length, 0), agenda.ahead.length - 1);
  const moved = agenda.ahead[source];
  if (!moved || source === target) {
    return trip;
  }
  const ahead = agenda.ahead.filter(entry => entry !== moved);
  ahead.splice(target, 0, moved);
  return tripOf({ ...agenda, ahead }, context.now);
}

/** Takes a stop ahead, the break or a place that won't fit out of the trip. */
export function* removeStop(
  trip: Trip,
  placeId: string | null,
  context: TripContext,
): Search<Trip> {
  return tripOf(yield* settled(without(agendaOf(trip, context.walkTimes), placeId)), context.now);
}

/** Changes a visit's length, booked time (null clears it) or must-see star. */
export function* changeVisit(
  trip: Trip,
  placeId: string | null,
  change: Partial<VisitWish>,
  context: TripContext,
): Search<Trip> {
  const changed = (entry: Entry): Entry => {
    if (!isEntryOf(placeId)(entry)) {
      return entry;
    }
    const { visitMinutes, mustSee, bookedTime } = change;
    const minutes = Math.round(visitMinutes ?? entry.visitMinutes);
    if (!(minutes >= 1 && minutes <= MAX_VISIT_MINUTES)) {
      throw new RangeError(`A visit lasts from 1 to ${MAX_VISIT_MINUTES} minutes`);
    }
    return {
      ...entry,
      visitMinutes: minutes,
      mustSee: mustSee ?? entry.mustSee,
      bookedTime: bookedTime === undefined ? entry.bookedTime : bookedTime,
    };
  };
  const before = agendaOf(trip, context.walkTimes);
  const ahead = before.ahead.map(changed);
  const leftOut = before.leftOut.map(left => ({ ...left, entry: changed(left.entry) }));
  const agenda = { ...before, ahead, leftOut };
  // No one books a ticket for a place that they mean to leave out.
  const booked = change.bookedTime && leftOut.find(({ entry }) => isEntryOf(placeId)(entry));
  return tripOf(yield* settled(booked ? withEntry(agenda, booked.entry) : agenda), context.now);
}

export type DayChange = Partial<Pick<Trip, 'date' | 'startTime' | 'start'>>;

/** Changes the date, the start time or the starting point. That takes back a Go that led nowhere. */
export function* changeDay(trip: Trip, change: DayChange, context: TripContext): Search<Trip> {
  const { date = trip.date, startTime = trip.startTime, start = trip.start } = change;
  const resumed = date === trip.date ? trip.resumed : null;
  const putOff = trip.state === 'active' &&
    canChangeDay(trip) && { state: 'saved' as const, startedAt: null };
  const agenda = agendaOf(trip, context.walkTimes, { date, startTime, start, resumed, ...putOff });
  return tripOf(yield* settled(agenda), context.now);
}

/** Until a stop is reached or skipped, a trip can be put off, even after Go. */
export const canChangeDay = (trip: Trip): boolean =>
  trip.state !== 'completed' && stopsBehind(trip) === 0;

export const hasBreak = (trip: Trip): boolean => trip.stops.some(stop => stop.placeId === null);

/** Adds a break that begins between 12:00 and 14:00, near the stop before it. A trip has one. */
export function* addLunchBreak(
  trip: Trip,
  context: TripContext,
  visitMinutes = LUNCH_MINUTES,
): Search<Trip> {
  if (hasBreak(trip)) {
    return trip;
  }
  const lunch = { place: null, visitMinutes, mustSee: false, bookedTime: null, keptAnyway: false };
  return tripOf(yield* settled(withEntry(agendaOf(trip, context.walkTimes), lunch)), context.now);
}

/** Puts a place that won't fit into the plan, where it does least harm. Nothing else moves. */
export function keepAnyway(trip: Trip, placeId: string, context: TripContext): Trip {
  const agenda = agendaOf(trip, context.walkTimes);
  const entry = agenda.leftOut.map(left => left.entry).find(isEntryOf(placeId));
  return entry ? tripOf(withEntry(agenda, { ...entry, keptAnyway: true }), context.now) : trip;
}

/** Returns to the planner's order, whatever the trip's state. */
export function* bestOrder(trip: Trip, context: TripContext): Search<Trip> {
  return tripOf(yield* replanned(agendaOf(trip, context.walkTimes)), context.now);
}
