import { localDateSchema, type Instant, type LocalDate } from '../model/primitives';
import type { RecapPhoto } from '../model/recap';
import type { Trip } from '../model/trip';
import { MINUTE_MS } from '../time/calendar';
import { cityDate, cityInstant } from '../time/cityTime';
import { visitEndOf, type RecapDay, type RecapStop } from './recapDay';

const PHOTO_TIME =
  /^(\d{4})[:-](\d\d)[:-](\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?(Z|[+-]\d\d:?\d\d)?$/;

/** Further than this from every visit, a photo is of breakfast or dinner, not of a stop. */
const NEAR_A_VISIT_MS = 60 * MINUTE_MS;

/**
 * Reads a time as EXIF or ISO 8601 writes it. With no offset it is the camera's clock, which in the
 * city showed the city's time, wherever the phone is now. Null for the blanks of an unset clock.
 */
export function photoInstantOf(text: string | null, timezone: string): Instant | null {
  const [, year, month, day, clock, seconds = '00', offset] =
    PHOTO_TIME.exec(text?.trim() ?? '') ?? [];
  const date = `${year}-${month}-${day}`;
  if (!clock || !localDateSchema.safeParse(date).success) {
    return null;
  }
  const at = offset
    ? Date.parse(`${date}T${clock}:${seconds}${offset.replace(/(\d\d):?(\d\d)/, '$1:$2')}`)
    : cityInstant(date, clock, timezone) + Number(seconds) * 1000;
  return Number.isNaN(at) ? null : at;
}

/** The stop where the traveller was at that moment, or the nearest in time while they walked. */
export function stopAt({ visited }: RecapDay, at: Instant): RecapStop | null {
  const byTime = [...visited].sort((a, b) => a.arrival - b.arrival);
  let nearest: { stop: RecapStop; away: number } | null = null;
  for (const [index, stop] of byTime.entries()) {
    const next = byTime[index + 1];
    // People stay as long as they like: the next arrival says when they left, and the plan doesn't.
    const left = next ? next.arrival - next.stop.walkMinutesFromPrev * MINUTE_MS : visitEndOf(stop);
    const away = Math.max(stop.arrival - at, at - Math.max(left, stop.arrival), 0);
    if (away <= (nearest?.away ?? NEAR_A_VISIT_MS)) {
      nearest = { stop, away };
    }
  }
  return nearest?.stop ?? null;
}

/** The date of a photo from another day than the trip's. A walk past midnight is still one day. */
export function otherDayOf(trip: Trip, day: RecapDay, { takenAt }: RecapPhoto): LocalDate | null {
  if (takenAt === null || stopAt(day, Date.parse(takenAt))) {
    return null;
  }
  const date = cityDate(Date.parse(takenAt), trip.city.timezone);
  return date === trip.date ? null : date;
}
