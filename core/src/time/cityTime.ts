import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import type { Clock, Instant, LocalDate } from '../model/primitives';
import { DAY_MS, MINUTE_MS, minutesOfClock, utcMidnight } from './calendar';

// The only module that does time-zone arithmetic. It asks date-fns-tz for the offset alone: the
// library's wall times pass through the device's zone and go wrong around that zone's clock changes.

const MAX_CACHED_OFFSETS = 4096;
const offsets = new Map<string, number>();

function lookUpOffset(at: Instant, timezone: string): number {
  const key = `${timezone} ${at}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    // iOS knows India's zone only by its older name.
    const zone = timezone === 'Asia/Kolkata' ? 'Asia/Calcutta' : timezone;
    const text = formatInTimeZone(at, zone, 'xxx');
    offset = (text.startsWith('-') ? -1 : 1) * minutesOfClock(text.slice(1)) * MINUTE_MS;
    if (offsets.size >= MAX_CACHED_OFFSETS) {
      offsets.clear();
    }
    offsets.set(key, offset);
  }
  return offset;
}

/** Intl is slow on a phone, so a day with no clock change costs two cached look-ups. */
function offsetAt(at: Instant, timezone: string): number {
  const dayStart = Math.floor(at / DAY_MS) * DAY_MS;
  const offset = lookUpOffset(dayStart, timezone);
  return offset === lookUpOffset(dayStart + DAY_MS, timezone)
    ? offset
    : lookUpOffset(Math.floor(at / MINUTE_MS) * MINUTE_MS, timezone);
}

const wallTime = (at: Instant, timezone: string): string =>
  new Date(at + offsetAt(at, timezone)).toISOString();

export function isTimeZone(timezone: string): boolean {
  try {
    return timezone !== '' && Number.isFinite(lookUpOffset(Date.UTC(2020, 0), timezone));
  } catch (error) {
    if (error instanceof RangeError) {
      return false;
    }
    throw error;
  }
}

export const cityDate = (at: Instant, timezone: string): LocalDate =>
  wallTime(at, timezone).slice(0, 10);

export const cityClock = (at: Instant, timezone: string): Clock =>
  wallTime(at, timezone).slice(11, 16);

/**
 * The instant at which the city's clocks show `clock` on `date`. A time that a clock change repeats
 * is its first showing, and one that it skips moves forward by the gap.
 */
export function cityInstant(date: LocalDate, clock: Clock, timezone: string): Instant {
  const wall = utcMidnight(date) + minutesOfClock(clock) * MINUTE_MS;
  const byOldOffset = wall - offsetAt(wall - DAY_MS, timezone);
  const byNewOffset = wall - offsetAt(wall + DAY_MS, timezone);
  const shows = (at: Instant) => at + offsetAt(at, timezone) === wall;
  return !shows(byOldOffset) && shows(byNewOffset) ? byNewOffset : byOldOffset;
}
