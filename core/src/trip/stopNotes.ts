import type { Clock, Instant } from '../model/primitives';
import { instantOfClock, openWindowsOf, type Day } from '../planner/day';
import type { Wish } from '../planner/wishes';
import { MINUTE_MS } from '../time/calendar';
import { cityClock } from '../time/cityTime';
import type { VisitTimes } from './progress';

/** Why a stop sits where it does. */
export type StopNote =
  | { kind: 'booked' | 'opens' | 'closes' | 'lastEntry'; clock: Clock }
  /** A viewpoint that closes the day, near sunset. */
  | { kind: 'eveningLight' }
  /** A museum whose hours are unknown. */
  | { kind: 'checkHours' };

export type StopWarning =
  /** Shut when the walker gets there; `allDay` when it doesn't open on that date. */
  | { kind: 'closed'; allDay: boolean }
  /** Open on arrival, but it shuts, or stops admitting, too soon. */
  | { kind: 'closesDuringVisit' | 'afterLastEntry'; clock: Clock }
  | { kind: 'afterSunset'; minutes: number }
  | { kind: 'lateForBooking'; clock: Clock; minutes: number };

const EVENING_LIGHT_MS = 90 * MINUTE_MS;
const JUST_OPENED_MS = 90 * MINUTE_MS;
const ABOUT_TO_CLOSE_MS = 60 * MINUTE_MS;

const minutesBetween = (from: Instant, to: Instant) => Math.round((to - from) / MINUTE_MS);

const windowAt = (day: Day, { place }: Wish, at: Instant) =>
  place && openWindowsOf(day, place)?.find(({ open, close }) => open <= at && at < close);

function hoursNote(day: Day, wish: Wish, visit: VisitTimes, finish: Instant): StopNote | null {
  const window = windowAt(day, wish, visit.start);
  if (!window || visit.end > window.close || visit.start > window.lastEntry) {
    return null;
  }
  const clockAt = (at: Instant) => cityClock(at, day.city.timezone);
  const opens: StopNote = { kind: 'opens', clock: clockAt(window.open) };
  if (visit.start > visit.arrival) {
    return opens;
  }
  // Hours explain a position only when they rule out another part of the day.
  if (window.close < finish || window.close - visit.end <= ABOUT_TO_CLOSE_MS) {
    return { kind: 'closes', clock: clockAt(window.close) };
  }
  if (window.lastEntry - visit.start <= ABOUT_TO_CLOSE_MS) {
    return { kind: 'lastEntry', clock: clockAt(window.lastEntry) };
  }
  return window.open > day.startsAt && visit.start - window.open <= JUST_OPENED_MS ? opens : null;
}

export function notesOn(
  day: Day,
  wish: Wish,
  visit: VisitTimes,
  { finish, isLastPlace }: { finish: Instant; isLastPlace: boolean },
): StopNote[] {
  const { place, bookedTime } = wish;
  const first: StopNote | null = bookedTime
    ? { kind: 'booked', clock: bookedTime }
    : hoursNote(day, wish, visit, finish);
  const notes = first ? [first] : [];
  const nearSunset = visit.start < day.end.at && day.end.at - visit.end <= EVENING_LIGHT_MS;
  if (isLastPlace && place?.kind === 'viewpoint' && day.end.kind === 'sunset' && nearSunset) {
    notes.push({ kind: 'eveningLight' });
  }
  if (place?.kind === 'museum' && !bookedTime && !openWindowsOf(day, place)) {
    notes.push({ kind: 'checkHours' });
  }
  return notes;
}

function hoursWarning(day: Day, wish: Wish, { start, end }: VisitTimes): StopWarning | null {
  const windows = wish.place && openWindowsOf(day, wish.place);
  if (!windows) {
    return null;
  }
  const window = windowAt(day, wish, start);
  if (!window) {
    return { kind: 'closed', allDay: windows.length === 0 };
  }
  const clockAt = (at: Instant) => cityClock(at, day.city.timezone);
  if (start > window.lastEntry) {
    return { kind: 'afterLastEntry', clock: clockAt(window.lastEntry) };
  }
  return end > window.close ? { kind: 'closesDuringVisit', clock: clockAt(window.close) } : null;
}

export function warningsOn(day: Day, wish: Wish, visit: VisitTimes): StopWarning[] {
  const hours = hoursWarning(day, wish, visit);
  const warnings = hours ? [hours] : [];
  if (wish.bookedTime) {
    const minutes = minutesBetween(instantOfClock(day, wish.bookedTime), visit.arrival);
    if (minutes > 0) {
      warnings.push({ kind: 'lateForBooking', clock: wish.bookedTime, minutes });
    }
  }
  if (visit.end > day.end.at) {
    warnings.push({ kind: 'afterSunset', minutes: minutesBetween(day.end.at, visit.end) });
  }
  return warnings;
}
