import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { addDays, cityDate, dayEndOf, MINUTE_MS } from '.';
import { ROME } from '../../test/fixtures';
import { describeWithReferenceData, referencePath } from '../../test/referenceData';

const TROMSO = { lat: 69.6492, lon: 18.9553, timezone: 'Europe/Oslo' };
const REYKJAVIK = { lat: 64.1466, lon: -21.9426, timezone: 'Atlantic/Reykjavik' };
const APIA = { lat: -13.8333, lon: -171.7667, timezone: 'Pacific/Apia' };

test('without a sunset the day ends at a fixed hour', () => {
  expect(dayEndOf(TROMSO, '2027-06-21')).toMatchObject({ kind: 'midnightSun', clock: '22:00' });
  expect(dayEndOf(TROMSO, '2027-12-21')).toMatchObject({ kind: 'polarNight', clock: '18:00' });
});

test('a sunset after midnight ends the day before it', () => {
  const end = dayEndOf(REYKJAVIK, '2027-06-21');
  expect(end.clock).toMatch(/^00:0[2-5]$/);
  expect(cityDate(end.at, REYKJAVIK.timezone)).toBe('2027-06-22');
});

test('a city whose calendar is a day ahead of its longitude keeps its own date', () => {
  const end = dayEndOf(APIA, '2027-01-06');
  expect([cityDate(end.at, APIA.timezone), end.clock.slice(0, 2)]).toEqual(['2027-01-06', '19']);
});

test.each([
  ['2027-03-27', '18'],
  ['2027-03-28', '19'],
  ['2027-10-30', '18'],
  ['2027-10-31', '17'],
])('Rome on %s sets in hour %s', (date, hour) => {
  expect(dayEndOf(ROME, date).clock.slice(0, 2)).toBe(hour);
});

describeWithReferenceData('US Naval Observatory sunsets', () => {
  test('are within 2 minutes below 66° latitude', () => {
    const rows = parse(readFileSync(referencePath('sun/usno-cities.csv')), {
      columns: true,
    }).filter(row => Math.abs(row.lat) < 66 && row.sunset_utc);
    expect(rows.length).toBeGreaterThan(100);
    for (const row of rows) {
      const expected = Date.parse(`${row.utc_date}T${row.sunset_utc}Z`);
      const city = { lat: Number(row.lat), lon: Number(row.lon), timezone: 'UTC' };
      const gaps = [-1, 0, 1].map(days =>
        Math.abs(dayEndOf(city, addDays(row.utc_date, days)).at - expected),
      );
      expect(Math.min(...gaps) / MINUTE_MS).toBeLessThanOrEqual(2);
    }
  });
});
