import type { OpeningRule, Place } from '../model/place';
import type { Clock, Instant, LocalDate } from '../model/primitives';
import { addDays, weekdayOf } from '../time/calendar';
import { cityInstant } from '../time/cityTime';

export type PlaceHours = Pick<Place, 'hours' | 'closedUntilFurtherNotice'>;

export interface OpenWindow {
  open: Instant;
  close: Instant;
  /** The close, unless entry ends sooner. */
  lastEntry: Instant;
}

function inSeason({ season }: OpeningRule, date: LocalDate): boolean {
  if (!season) {
    return true;
  }
  const day = date.slice(5);
  return season.from <= season.to
    ? season.from <= day && day <= season.to
    : season.from <= day || day <= season.to;
}

/** The rules that open on `date`, earliest first. */
export function rulesOn(hours: readonly OpeningRule[], date: LocalDate): OpeningRule[] {
  const weekday = weekdayOf(date);
  return hours
    .filter(rule => rule.weekday === weekday && inSeason(rule, date))
    .sort((a, b) => Number(a.open > b.open) - Number(a.open < b.open));
}

function windowOf(rule: OpeningRule, date: LocalDate, timezone: string): OpenWindow {
  const at = (clock: Clock, nextDay: boolean) =>
    cityInstant(nextDay ? addDays(date, 1) : date, clock, timezone);
  const close = at(rule.close, rule.close <= rule.open);
  const lastEntry = rule.lastEntry ? at(rule.lastEntry, rule.lastEntry < rule.open) : close;
  return { open: at(rule.open, false), close, lastEntry: Math.min(lastEntry, close) };
}

/**
 * The windows of `date` and the days either side of it, since hours and sunsets both run past
 * midnight. They come in order, with those that touch joined. Null means that the hours are unknown.
 */
export function openWindowsAround(
  place: PlaceHours,
  date: LocalDate,
  timezone: string,
): OpenWindow[] | null {
  if (place.closedUntilFurtherNotice) {
    return [];
  }
  if (place.hours.length === 0) {
    return null;
  }
  const joined: OpenWindow[] = [];
  for (const day of [addDays(date, -1), date, addDays(date, 1)]) {
    for (const rule of rulesOn(place.hours, day)) {
      const window = windowOf(rule, day, timezone);
      const previous = joined.at(-1);
      if (previous && window.open <= previous.close) {
        previous.close = Math.max(previous.close, window.close);
        previous.lastEntry = Math.max(previous.lastEntry, window.lastEntry);
      } else {
        joined.push(window);
      }
    }
  }
  return joined;
}
