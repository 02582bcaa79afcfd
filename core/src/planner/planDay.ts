import type { LeftOut } from '../model/trip';
import { openWindowsOf, minuteOf, problemOf, startWindowsOf, type Day } from './day';
import type { Search } from './search';
import { NEVER, startAfter } from './solver/problem';
import { solve } from './solver/solve';
import type { TimedVisit } from './solver/timeOrder';
import { isMustSee, type PlannablePlace, type Wish } from './wishes';

/** The most places that one plan weighs. A longer list plans its best ones. */
export const MAX_PLANNED_PLACES = 100;

type AnyWish = Wish<PlannablePlace>;

export interface DayPlan<W> {
  stops: { wish: W; timing: TimedVisit }[];
  leftOut: { wish: W; reason: LeftOut['reason'] }[];
}

export interface DayLimits {
  maxMinutes?: number;
  maxWalkMinutes?: number;
  /** From one stop to the next. The walk to the first may be longer. */
  maxLegMinutes?: number;
}

/** 135 minutes is 10.8 km, which leaves room under 12 km for streets longer than estimated. */
export const READY_MADE_LIMITS = { maxMinutes: 8 * 60, maxWalkMinutes: 135, maxLegMinutes: 50 };

const fitsArrivingAt = (day: Day, wish: AnyWish, arrival: number): boolean =>
  startAfter(startWindowsOf(day, wish), arrival) + wish.visitMinutes <= minuteOf(day, day.end.at);

/** Why a wish that is not in the plan is out of it. */
export function reasonLeftOut(day: Day, wish: AnyWish): LeftOut['reason'] {
  if (!wish.place) {
    return 'daylight';
  }
  if (fitsArrivingAt(day, wish, 0)) {
    const walk = day.walkTimes(day.from, wish.place).minutes;
    return fitsArrivingAt(day, wish, walk) ? 'daylight' : 'tooFar';
  }
  const open = openWindowsOf(day, wish.place);
  if (day.startsAt >= day.end.at) {
    return open?.length === 0 ? 'closed' : 'daylight';
  }
  const soonest = startAfter(startWindowsOf(day, { ...wish, bookedTime: null }), 0);
  if (soonest >= minuteOf(day, day.end.at)) {
    return 'closed';
  }
  if (startWindowsOf(day, wish).length > 0) {
    return 'daylight';
  }
  // Only the booking rules it out: it was for before the start, or for a time when the place is shut.
  const anyHours = { ...wish, place: { ...wish.place, hours: [] } };
  return startWindowsOf(day, anyHours).length === 0 ? 'tooFar' : 'closed';
}

/** A fixed order, so that a plan doesn't depend on the order in which places were liked. */
function byImportance(one: AnyWish, other: AnyWish): number {
  if (!one.place || !other.place) {
    return one.place ? 1 : -1;
  }
  return (
    Number(isMustSee(other)) - Number(isMustSee(one)) ||
    one.place.rank - other.place.rank ||
    (one.place.id < other.place.id ? -1 : 1)
  );
}

/** Chooses and orders the visits of one day. Each wish comes back once, as a stop or left out. */
export function* planDay<W extends AnyWish>(
  day: Day,
  wishes: readonly W[],
  { maxMinutes = NEVER, maxWalkMinutes = NEVER, maxLegMinutes = NEVER }: DayLimits = {},
): Search<DayPlan<W>> {
  const sorted = [...wishes].sort(byImportance);
  const room = MAX_PLANNED_PLACES + (wishes.some(wish => !wish.place) ? 1 : 0);
  const weighed: W[] = [];
  const tooMany = new Set<W>();
  for (const wish of sorted) {
    if (weighed.length === room) {
      tooMany.add(wish);
    } else if (fitsArrivingAt(day, wish, 0)) {
      weighed.push(wish);
    }
    yield;
  }

  const problem = problemOf(day, weighed);
  const dayEnd = Math.min(problem.dayEnd, maxMinutes);
  const walk = (from: number, to: number) => {
    const minutes = problem.walk(from, to);
    return minutes > maxLegMinutes && from < weighed.length ? dayEnd + 1 : minutes;
  };
  const { visits } = yield* solve({ ...problem, walk, dayEnd, maxWalk: maxWalkMinutes });
  const stops = visits.map(timing => ({ wish: weighed[timing.node]!, timing }));

  const planned = new Set(stops.map(stop => stop.wish));
  const leftOut: DayPlan<W>['leftOut'] = [];
  for (const wish of sorted) {
    if (!planned.has(wish)) {
      leftOut.push({ wish, reason: tooMany.has(wish) ? 'tooMany' : reasonLeftOut(day, wish) });
      yield;
    }
  }
  return { stops, leftOut };
}
