import type { OpeningRule } from '../../model/place';

export interface ParsedHours {
  /** Empty when the hours can't be read with certainty. */
  rules: OpeningRule[];
  closedUntilFurtherNotice: boolean;
}

const DAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const PART = /^(Daily|(?:(?:Su|Mo|Tu|We|Th|Fr|Sa)[,-]?)+) ((?:\d\d:\d\d-\d\d:\d\d(?:, )?)+)$/;

function weekdaysOf(days: string): number[] {
  return days.split(',').flatMap(range => {
    const [from = 0, to = from] = range.split('-').map(day => DAYS.indexOf(day));
    return Array.from({ length: ((to - from + 7) % 7) + 1 }, (_, step) => (from + step) % 7);
  });
}

export function parseOpeningHours(text: string): ParsedHours {
  const rules: OpeningRule[] = [];
  for (const part of text.replace('24 hours daily', 'Daily 00:00-24:00').split('; ')) {
    const [, days, spans] = PART.exec(part) ?? [];
    if (!days || !spans) {
      return { rules: [], closedUntilFurtherNotice: false };
    }
    for (const weekday of weekdaysOf(days.replace('Daily', 'Su-Sa'))) {
      for (const span of spans.split(', ')) {
        rules.push({ weekday, open: span.slice(0, 5), close: span.slice(6) });
      }
    }
  }
  return { rules, closedUntilFurtherNotice: false };
}
