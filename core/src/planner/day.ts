import { openWindowsAround, type OpenWindow } from '../hours/openWindows';
import type { CityPosition } from '../model/city';
import type { Clock, Instant, LatLon, LocalDate } from '../model/primitives';
import { MINUTE_MS } from '../time/calendar';
import { cityInstant } from '../time/cityTime';
import { dayEndOf, type DayEnd } from '../time/dayEnd';
import { NEVER, type Problem, type StartWindow } from './solver/problem';
import type { WalkTimes } from './walkTimes';
import { isMustSee, LUNCH_STARTS, worthOf, type PlannablePlace, type Wish } from './wishes';

/** Where and when a walk sets out, and when it must be over. */
export interface Day {
  city: CityPosition;
  date: LocalDate;
  from: LatLon;
  /** A whole minute. */
  startsAt: Instant;
  end: DayEnd;
  walkTimes: WalkTimes;
}

export function dayOf(
  plan: { city: CityPosition; date: LocalDate; startTime: Clock; start: LatLon },
  walkTimes: WalkTimes,
): Day {
  const { city, date, startTime, start } = plan;
  const startsAt = cityInstant(date, startTime, city.timezone);
  return { city, date, from: start, startsAt, end: dayEndOf(city, date), walkTimes };
}

export const minuteOf = (day: Day, at: Instant): number =>
  Math.round((at - day.startsAt) / MINUTE_MS);

export const instantOf = (day: Day, minute: number): Instant => day.startsAt + minute * MINUTE_MS;

export const instantOfClock = (day: Day, clock: Clock): Instant =>
  cityInstant(day.date, clock, day.city.timezone);

// Every step of a drag and every swipe asks again for the same places on the same date.
const lastWindows = new WeakMap<PlannablePlace, { key: string; windows: OpenWindow[] | null }>();

/** The windows that touch the day, so that no one waits for tomorrow's. Null when unknown. */
export function openWindowsOf(day: Day, place: PlannablePlace): OpenWindow[] | null {
  const key = `${day.date} ${day.city.timezone} ${day.end.at}`;
  let known = lastWindows.get(place);
  if (known?.key !== key) {
    const begins = instantOfClock(day, '00:00');
    const ends = Math.max(instantOfClock(day, '24:00'), day.end.at);
    const around = openWindowsAround(place, day.date, day.city.timezone);
    known = {
      key,
      windows: around?.filter(({ open, close }) => close > begins && open < ends) ?? null,
    };
    lastWindows.set(place, known);
  }
  return known.windows;
}

/** A walk that sets out too late for lunchtime has its break within this long. */
const LATE_LUNCH_MINUTES = 60;

function startsByHours(day: Day, { place, visitMinutes, bookedTime }: Wish<PlannablePlace>) {
  if (!place && !bookedTime) {
    const earliest = minuteOf(day, instantOfClock(day, LUNCH_STARTS.from));
    const latest = minuteOf(day, instantOfClock(day, LUNCH_STARTS.to));
    return [{ earliest, latest: Math.max(latest, LATE_LUNCH_MINUTES) }];
  }
  const open = place && openWindowsOf(day, place);
  return open
    ? open.map(window => ({
        earliest: minuteOf(day, window.open),
        latest: Math.min(
          minuteOf(day, window.lastEntry),
          minuteOf(day, window.close) - visitMinutes,
        ),
      }))
    : [{ earliest: 0, latest: NEVER - 1 }];
}

/** When a visit may start by its hours and its booking, whatever the daylight. */
export function startWindowsOf(day: Day, wish: Wish<PlannablePlace>): StartWindow[] {
  const booked = wish.bookedTime ? minuteOf(day, instantOfClock(day, wish.bookedTime)) : null;
  return startsByHours(day, wish)
    .map(({ earliest, latest }) => ({
      earliest: Math.max(earliest, booked ?? 0, 0),
      latest: Math.min(latest, booked ?? latest),
    }))
    .filter(({ earliest, latest }) => earliest <= latest);
}

/** Worths in which a break outweighs all ordinary visits, and a must-see outweighs those too. */
function worthsOf(wishes: readonly Wish<PlannablePlace>[]): number[] {
  const own = wishes.map(({ place, visitMinutes }) =>
    place ? worthOf(place.rank, visitMinutes) : 0,
  );
  const aboveAll = own.reduce((sum, worth) => sum + worth, 1);
  return wishes.map((wish, node) =>
    wish.place ? own[node]! + (isMustSee(wish) ? 2 * aboveAll : 0) : aboveAll,
  );
}

/** The day in the solver's numbers. Node `n` is `wishes[n]`. */
export function problemOf(day: Day, wishes: readonly Wish<PlannablePlace>[]): Problem {
  const worths = worthsOf(wishes);
  const points = [...wishes.map(wish => wish.place), day.from];
  const walks = points.map((): number[] => []);
  const measure = (from: LatLon | null | undefined, to: LatLon | null | undefined) =>
    from && to && from !== to ? day.walkTimes(from, to).minutes : 0;
  return {
    visits: wishes.map((wish, node) => ({
      length: wish.visitMinutes,
      windows: startWindowsOf(day, wish),
      worth: worths[node]!,
      isFinale: wish.place?.kind === 'viewpoint',
      isBreak: !wish.place,
    })),
    // Measured on demand, since timing one order needs few of the pairs.
    walk: (from, to) => (walks[from]![to] ??= measure(points[from], points[to])),
    dayEnd: minuteOf(day, day.end.at),
    maxWalk: NEVER,
    returnsToStart: false,
  };
}
