import { localDateSchema, type LocalDate } from '@walkday/core';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
/** Spreadsheets and date pickers add a midnight to a bare date. */
const MIDNIGHT = /[t ]00:00(?::00(?:\.0+)?)?z?$/;

/** Each way of taking the text as year, month and day. */
function readings(text: string): string[][] {
  const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  const parts = compact?.slice(1) ?? text.replace(/(?<=\d)(st|nd|rd|th)\b/, '').split(/[ ,./-]+/);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) {
    return [];
  }
  if (first.length === 4 && /^\d/.test(first)) {
    return [[first, second, third]];
  }
  return [
    [third, second, first],
    [third, first, second],
  ];
}

function monthNumber(text: string): string {
  const index = text.length < 3 ? -1 : MONTHS.findIndex(name => name.startsWith(text));
  return index < 0 ? text : String(index + 1);
}

/** The dates that typed text can mean: none, one, or two when day and month could be either way. */
export function possibleDates(typed: string): LocalDate[] {
  const text = typed
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(MIDNIGHT, '');
  const dates = readings(text).map(
    ([year, month = '', day = '']) =>
      `${year}-${monthNumber(month).padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
  return [...new Set(dates)].filter(date => localDateSchema.safeParse(date).success);
}
