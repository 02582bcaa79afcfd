import { localDateSchema, type Instant, type LocalDate } from '../model/primitives';
import type { RecapPhoto } from '../model/recap';
import type { Trip } from '../model/trip';
import { clockOfMinutes, MINUTE_MS } from '../time/calendar';
import { cityDate, cityInstant } from '../time/cityTime';
import type { RecapDay, RecapStop } from './recapDay';
import { staysOf } from './visitTimes';

const PHOTO_TIME =
  /^(\d{4})[:-](\d\d)[:-](\d\d)[T ]([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?(?:\s?([ap])\.?\s?m\.?)? ?(Z|[+-]\d\d:?\d\d)?$/i;

/** Further than this from every visit, a photo is of breakfast or dinner, not of a stop. */
const NEAR_A_VISIT_MS = 60 * MINUTE_MS;

/**
 * Reads a time as EXIF or ISO 8601 writes it. With no offset it is the camera's clock, which in the
 * city showed the city's time, wherever the phone is now. Null for the blanks of an unset clock.
 */
export function photoInstantOf(text: string | null, timezone: string): Instant | null {
  const [, year, month, day, hours, minutes, seconds = '00', half, offset] =
    PHOTO_TIME.exec(text?.trim() ?? '') ?? [];
  const date = `${year}-${month}-${day}`;
  if (!localDateSchema.safeParse(date).success) {
    return null;
  }
  // An iPhone that is set to the 12-hour clock against its region's custom writes even this with one.
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const clock = clockOfMinutes(hour * 60 + Number(minutes));
  const at = offset
    ? Date.parse(`${date}T${clock}:${seconds}${offset.replace(/(\d\d):?(\d\d)/, '$1:$2')}`)
    : cityInstant(date, clock, timezone) + Number(seconds) * 1000;
  return Number.isNaN(at) ? null : at;
}

/** The stop where the traveller was at that moment, or the nearest in time while they walked. */
export function stopAt({ visited }: RecapDay, at: Instant): RecapStop | null {
  let nearest: { stop: RecapStop; away: number } | null = null;
  for (const { visit: stop, departure } of staysOf(visited)) {
    const away = Math.max(stop.arrival - at, at - Math.max(departure, stop.arrival), 0);
    if (away <= (nearest?.away ?? NEAR_A_VISIT_MS)) {
      nearest = { stop, away };
    }
  }
  return nearest?.stop ?? null;
}

/** The date of a photo from another day than the walk's. A walk past midnight is still one day. */
export function otherDayOf(trip: Trip, day: RecapDay, { takenAt }: RecapPhoto): LocalDate | null {
  if (takenAt === null || stopAt(day, Date.parse(takenAt))) {
    return null;
  }
  const date = cityDate(Date.parse(takenAt), trip.city.timezone);
  return date === day.date ? null : date;
}
