import { hoursOn, openStatusAt } from '.';
import { daily, makePlace } from '../../test/fixtures';
import { cityInstant } from '../time';

const WEDNESDAY = '2027-01-06';
const statusAt = (fields, clock, date = WEDNESDAY) =>
  openStatusAt(makePlace('p', fields), cityInstant(date, clock, 'Asia/Tokyo'), 'Asia/Tokyo');

test('a lunch closure has two windows', () => {
  const hours = [...daily('15:00', '19:00'), ...daily('09:00', '12:30')];
  expect(['08:00', '09:00', '12:30', '19:00'].map(clock => statusAt({ hours }, clock))).toEqual([
    { kind: 'closed', opens: '09:00' },
    { kind: 'open', closes: '12:30' },
    { kind: 'closed', opens: '15:00' },
    { kind: 'closed', opens: null },
  ]);
});

test('a close before its open runs into the next day', () => {
  const hours = [{ weekday: 2, open: '18:00', close: '02:00' }];
  expect(statusAt({ hours }, '01:00')).toEqual({ kind: 'open', closes: '02:00' });
  expect(hoursOn(makePlace('p', { hours }), WEDNESDAY)).toEqual({ kind: 'closed' });
});

test('round-the-clock hours never close', () => {
  const hours = daily('00:00', '24:00');
  expect(statusAt({ hours }, '23:30')).toEqual({ kind: 'open', closes: null });
  expect(hoursOn(makePlace('p', { hours }), WEDNESDAY)).toEqual({ kind: 'allDay' });
});

test('a season may run over New Year', () => {
  const hours = daily('10:00', '16:00', { season: { from: '11-01', to: '03-31' } });
  expect(statusAt({ hours }, '12:00').kind).toBe('open');
  expect(statusAt({ hours }, '12:00', '2027-04-01').kind).toBe('closed');
});

test('no rules means unknown, unless the place is closed until further notice', () => {
  expect(statusAt({}, '12:00').kind).toBe('unknown');
  expect(statusAt({ closedUntilFurtherNotice: true }, '12:00').kind).toBe('closed');
});
