import type { Place } from '../model/place';
import type { Clock, LocalDate } from '../model/primitives';
import type { Trip } from '../model/trip';
import { startWindowsOf } from '../planner/day';
import type { Search } from '../planner/search';
import { addDays, clockOfMinutes, minutesOfClock } from '../time/calendar';
import { cityInstant } from '../time/cityTime';
import { agendaOf, scheduleOf, tripOf, type Agenda, type TripContext } from './agenda';
import { isPlannersOrder, settled, withEntry } from './arrange';
import type { DayChange } from './edits';
import { stopsBehind } from './progress';
import { timelineOf } from './timeline';

interface Gain {
  /** The places that don't fit now and then do. Nothing that fits now is lost. */
  gained: Place[];
  allFit: boolean;
}

/** A change that was planned and found to work. `trip` is its result: accepting it is storing that. */
export type TripFix = { trip: Trip } & (
  | ({ kind: 'startEarlier'; startTime: Clock } & Gain)
  | ({ kind: 'otherDay'; date: LocalDate } & Gain)
  /** A later start, so that the visit to the closing viewpoint ends at sunset. */
  | { kind: 'catchSunset'; startTime: Clock; viewpoint: Place }
);

const STEP_MINUTES = 5;
const EARLIEST_START = minutesOfClock('07:00');
const DAYS_TO_TRY = 6;
/** A visit that ends this close to sunset catches it. */
const SUNSET_MARGIN_MINUTES = 15;

const fittingPlaces = (agenda: Agenda): Place[] =>
  scheduleOf(agenda).visits.flatMap(({ node, fits }) => (fits && agenda.ahead[node]!.place) || []);

/** The trip after a change of day. An order that is the traveller's only takes in what now fits. */
function* tryDay(trip: Trip, change: DayChange, context: TripContext): Search<Agenda> {
  let agenda = yield* settled(agendaOf(trip, context.walkTimes, change));
  for (const { entry, reason } of isPlannersOrder(agenda) ? [] : agenda.leftOut) {
    if (reason === 'daylight') {
      const longer = withEntry(agenda, entry);
      agenda = scheduleOf(longer).fits ? longer : agenda;
      yield;
    }
  }
  return agenda;
}

function gainOf(before: Agenda, after: Agenda): Gain | null {
  const had = fittingPlaces(before);
  const has = fittingPlaces(after);
  const gained = has.filter(place => !had.includes(place));
  return gained.length > 0 && had.every(place => has.includes(place))
    ? { gained, allFit: after.leftOut.length === 0 && scheduleOf(after).fits }
    : null;
}

const isStillAhead = ({ date, city }: Trip, minutes: number, { now }: TripContext): boolean =>
  cityInstant(date, clockOfMinutes(minutes), city.timezone) >= now;

/** The latest start that fits in as much as the earliest one does, found by halving. */
function* startEarlier(before: Agenda, context: TripContext): Search<TripFix | null> {
  const { trip } = before;
  const starts: number[] = [];
  for (let at = EARLIEST_START; at < minutesOfClock(trip.startTime); at += STEP_MINUTES) {
    if (isStillAhead(trip, at, context)) {
      starts.push(at);
    }
  }
  let fix: (TripFix & Gain) | null = null;
  for (let low = 0, high = starts.length - 1, index = 0; low <= high; index = (low + high) >> 1) {
    const startTime = clockOfMinutes(starts[index]!);
    const after = yield* tryDay(trip, { startTime }, context);
    const gain = gainOf(before, after);
    if (gain && gain.gained.length >= (fix?.gained.length ?? 0)) {
      fix = { kind: 'startEarlier', startTime, ...gain, trip: tripOf(after, context.now) };
      low = index + 1;
    } else {
      high = index - 1;
    }
  }
  return fix;
}

/** The soonest of the next days that gains the most, tried only when something is shut on this one. */
function* otherDay(before: Agenda, context: TripContext): Search<TripFix | null> {
  const { trip, day, ahead, leftOut } = before;
  const shut = [
    ...leftOut.filter(left => left.reason === 'closed').map(left => left.entry),
    ...ahead.filter(entry => startWindowsOf(day, entry).length === 0),
  ].flatMap(({ place }) => (place && !place.closedUntilFurtherNotice ? [place] : []));
  // A ticket is for its own date.
  if (shut.length === 0 || ahead.some(entry => entry.bookedTime)) {
    return null;
  }
  let fix: (TripFix & Gain) | null = null;
  for (let days = 1; days <= DAYS_TO_TRY && (fix?.gained.length ?? 0) < shut.length; days++) {
    const date = addDays(trip.date, days);
    if (isStillAhead({ ...trip, date }, minutesOfClock(trip.startTime), context)) {
      const after = yield* tryDay(trip, { date }, context);
      const gain = gainOf(before, after);
      const opensOne = gain?.gained.some(place => shut.includes(place));
      if (gain && opensOne && gain.gained.length > (fix?.gained.length ?? 0)) {
        fix = { kind: 'otherDay', date, ...gain, trip: tripOf(after, context.now) };
      }
    }
  }
  return fix;
}

function* catchSunset(before: Agenda, context: TripContext): Search<TripFix | null> {
  const { trip, day } = before;
  const viewpoint = before.ahead.at(-1)?.place;
  const { spareMinutes, waitMinutes } = timelineOf(trip).totals;
  if (viewpoint?.kind !== 'viewpoint' || day.end.kind !== 'sunset') {
    return null;
  }
  // A later start uses up the waits before it moves the end, unless a window then shuts.
  const delays =
    spareMinutes > SUNSET_MARGIN_MINUTES ? [spareMinutes + waitMinutes, spareMinutes] : [];
  for (const delay of new Set(delays)) {
    const start =
      Math.floor((minutesOfClock(trip.startTime) + delay) / STEP_MINUTES) * STEP_MINUTES;
    const startTime = clockOfMinutes(start);
    if (startTime > trip.startTime && isStillAhead(trip, start, context)) {
      const after = yield* tryDay(trip, { startTime }, context);
      const later = tripOf(after, context.now);
      if (
        scheduleOf(after).fits &&
        before.ahead.every(({ place }) => after.ahead.some(entry => entry.place === place)) &&
        after.ahead.at(-1)?.place === viewpoint &&
        timelineOf(later).totals.spareMinutes <= SUNSET_MARGIN_MINUTES
      ) {
        return { kind: 'catchSunset', startTime, viewpoint, trip: later };
      }
    }
  }
  return null;
}

/** The one-tap fixes that work, at most one of each kind. None starts in the past. */
export function* findFixes(trip: Trip, context: TripContext): Search<TripFix[]> {
  if (trip.state === 'completed' || stopsBehind(trip) > 0) {
    return [];
  }
  const before = agendaOf(trip, context.walkTimes);
  const allFit = trip.wontFit.length === 0 && scheduleOf(before).fits;
  const fixes = [
    allFit ? null : yield* startEarlier(before, context),
    allFit ? null : yield* otherDay(before, context),
    yield* catchSunset(before, context),
  ];
  return fixes.filter(fix => fix !== null);
}
