import type { Clock } from '../model/primitives';
import { clockOfMinutes } from './calendar';

export type ClockReading =
  | { clock: Clock }
  | { problem: 'empty' | 'notATime' }
  /** "2:30" is as likely to be after lunch as in the night. */
  | { problem: 'amOrPm'; morning: Clock; afternoon: Clock };

const TIME = /^(\d{1,2}?) ?(?:[:.,;h -] ?)?(\d{2})?(?::00)? ?(?:([ap])\.? ?(?:m\.?)?|h|hrs?)?$/;
const LAST_AMBIGUOUS_HOUR = 5;

/** Reads a time of day as people type it: "9", "930", "9.30", "14h30", "2:30 pm", "noon". */
export function readClock(typed: string): ClockReading {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') {
    return { problem: 'empty' };
  }
  if (text === 'noon' || text === 'midday') {
    return { clock: '12:00' };
  }
  const [, hourText, minuteText = '0', half] = TIME.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (!hourText || hour > 23 || minute > 59 || (half === 'a' && hour > 12)) {
    return { problem: 'notATime' };
  }
  const at = (hours: number) => clockOfMinutes(hours * 60 + minute);
  if (half) {
    return { clock: at((hour % 12) + (half === 'p' ? 12 : 0)) };
  }
  return hourText.length === 1 && hour >= 1 && hour <= LAST_AMBIGUOUS_HOUR
    ? { problem: 'amOrPm', morning: at(hour), afternoon: at(hour + 12) }
    : { clock: at(hour) };
}
