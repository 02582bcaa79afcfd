import { clockOfMinutes } from './calendar';
import { readClock } from './readClock';

test.each([
  ['09:00', ['9', '09', '900', '0900', '9am', '9 A.M.', ' 9h ', '9:00:00', '９：００']],
  ['09:30', ['930', '9.30', '9,30', '9 30', '9h30', '9 h 30', '09:30', '9:30\u202fAM', '9-30']],
  ['14:30', ['1430', '14.30', '2:30 pm', '230p', '2.30PM', '14:30 pm', '14:30h', '1430 hrs']],
  ['12:00', ['12', 'noon', '12 pm', 'Midday']],
  ['00:15', ['12:15 am', '0:15', '0015']],
  ['02:30', ['02:30', '2:30 am', '0230']],
  ['10:00', ['10', '1000']],
])('reads %s however it is typed', (clock, spellings) => {
  expect(spellings.map(readClock)).toEqual(spellings.map(() => ({ clock })));
});

test('reads back every minute of the day', () => {
  for (let minutes = 0; minutes < 1440; minutes++) {
    const clock = clockOfMinutes(minutes);
    expect([readClock(clock), readClock(clock.replace(':', ''))]).toEqual([{ clock }, { clock }]);
  }
});

test('asks which half of the day an early hour means', () => {
  expect(readClock('2:30')).toEqual({ problem: 'amOrPm', morning: '02:30', afternoon: '14:30' });
});

test.each(['25', '24:00', '9:60', '9.5', '93', '14 am', '12345', 'soon', '-9', '9:30-10:30'])(
  'refuses %s',
  typed => expect(readClock(typed)).toEqual({ problem: 'notATime' }),
);

test('tells nothing typed from a mistake', () => {
  expect(readClock('  ')).toEqual({ problem: 'empty' });
});
