import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { cityClock, cityDate, cityInstant, isTimeZone } from '.';

const iso = (at: number) => new Date(at).toISOString();

test('wall times agree with Intl at any instant', () => {
  const zones = [
    'Europe/Rome',
    'Asia/Kolkata',
    'America/Santiago',
    'Pacific/Apia',
    'Australia/Lord_Howe',
  ];
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
  fc.assert(
    fc.property(fc.constantFrom(...zones), instants, (timeZone, at) => {
      const expected = new Date(at).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
      expect(`${cityDate(at, timeZone)} ${cityClock(at, timeZone)}`).toBe(expected);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['2027-03-28', '01:59', '2027-03-28T00:59:00.000Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['2027-03-28', '09:00', '2027-03-28T07:00:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ['2027-10-31', '24:00', '2027-10-31T23:00:00.000Z'],
])('%s %s in Rome, on a clock change, is %s', (date, clock, expected) => {
  expect(iso(cityInstant(date, clock, 'Europe/Rome'))).toBe(expected);
});

test.each(['America/New_York', 'Pacific/Kiritimati'])('a device in %s shows the same times', TZ => {
  const script = `import { cityClock, cityInstant } from './src/time/cityTime';
    const at = cityInstant('2027-03-14', '02:30', 'Europe/Rome');
    console.log(new Date(at).toISOString(), cityClock(at, 'Europe/Rome'));`;
  const output = execFileSync('npx', ['tsx', '--eval', script], { env: { ...process.env, TZ } });
  expect(String(output).trim()).toBe('2027-03-14T01:30:00.000Z 02:30');
});

test('only real zones are zones', () => {
  expect(['Asia/Tokyo', 'Africa/Monrovia', 'Europe/Atlantis', ''].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
