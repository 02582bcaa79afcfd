import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { answerLines } from './answer-lines';

const PLACE = {
  id: 'p1',
  kind: 'landmark',
  lat: 41.8986,
  lon: 12.4769,
  rank: 1,
  hours: [{ weekday: 3, open: '09:00', close: '19:00' }],
};
const REQUEST = {
  city: { lat: 41.8933, lon: 12.4829, timezone: 'Europe/Rome' },
  date: '2027-01-06',
  startTime: '09:00',
  start: { lat: 41.9, lon: 12.48 },
  walkMinutes: [
    [0, 6],
    [6, 0],
  ],
  places: [PLACE],
};
const PLAN = {
  sunset: '16:54',
  stops: [{ placeId: 'p1', plannedArrival: '09:06', visitMinutes: 45, walkMinutesFromPrev: 6 }],
  wontFit: [],
};

async function answers(lines: string[]) {
  const all = [];
  for await (const answer of answerLines(lines)) {
    all.push(answer);
  }
  return all;
}
const answerWith = async (changes: object) =>
  (await answers([JSON.stringify({ ...REQUEST, ...changes })]))[0];

test.each([
  {},
  ...['9:00', '9am', ' 9.00 AM', '0900', '09:00:00', '9h00', null].map(startTime => ({
    startTime,
  })),
  ...['2027/1/6', '20270106', '6 Jan 2027', 'Wed, January 6th, 2027', '2027-01-06T00:00:00Z'].map(
    date => ({ date }),
  ),
  { city: { Lat: '41.8933', LON: 12.4829, time_zone: ' europe/rome ' } },
  { places: [{ ...PLACE, kind: ' Landmark', title: 'Pantheon', themes: [], priceText: null }] },
  { places: [{ ...PLACE, hours: [{ weekday: '3', open: '9am', close: 'midnight' }] }] },
  {
    walkMinutes: [
      [null, 5.2],
      [6, 0],
    ],
  },
])('%j gives the plan of the clean request', async changes => {
  expect(await answerWith(changes)).toEqual({ plan: PLAN });
});

test.each([
  [
    { date: '06/01/2027' },
    'date: "06/01/2027" could be 2027-01-06 or 2027-06-01; write one of those',
  ],
  [{ date: '2027-02-30' }, 'date: "2027-02-30" is not a date such as 2027-01-06'],
  [{ date: undefined }, 'date: is missing'],
  [{ startTime: '2:30' }, 'startTime: "2:30" could be 02:30 or 14:30; write one of those'],
  [{ start_time: '10:00' }, 'startTime: is given twice'],
  [{ city: { ...REQUEST.city, timezone: 'Rome' } }, 'city.timezone: Expected an IANA time zone'],
  [{ places: [{ ...PLACE, lat: 91 }] }, 'places[0].lat: Too big'],
  [{ places: [{ ...PLACE, kind: 'bar' }] }, 'places[0].kind: Invalid option'],
  [{ places: [PLACE, PLACE] }, 'places: the id "p1" is used twice'],
  [{ places: Array(5001).fill(0) }, 'places: Too big'],
  [{ walkMinutes: [[0, 6], [6]] }, 'walkMinutes: must be 2 rows of 2'],
])('bad request %# names its cause', async (changes, cause) => {
  expect(await answerWith(changes)).toEqual({ error: expect.stringContaining(`Line 1: ${cause}`) });
});

test('two places at one spot keep their own rows of the matrix', async () => {
  const places = [PLACE, { ...PLACE, id: 'p2' }];
  const { plan } = await answerWith({
    places,
    walkMinutes: [
      [0, 30, 2],
      [9, 0, 9],
      [9, 4, 0],
    ],
  });
  expect(plan.stops.map(stop => `${stop.placeId} ${stop.plannedArrival}`)).toEqual([
    'p2 09:02',
    'p1 09:51',
  ]);
});

test('under midnight sun there is no sunset', async () => {
  const city = { lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo' };
  expect(await answerWith({ city, date: '21/06/2027' })).toEqual({
    plan: { sunset: null, stops: [], wontFit: [{ placeId: 'p1', reason: 'closed' }] },
  });
});

test('a pretty-printed request is read whole, and a cut one spoils only itself', async () => {
  const line = JSON.stringify(REQUEST);
  expect(
    await answers([line.slice(0, 50), line, ...JSON.stringify(REQUEST, null, 2).split('\n')]),
  ).toEqual([
    { error: expect.stringMatching(/^Line 1: not valid JSON/) },
    { plan: PLAN },
    { plan: PLAN },
  ]);
});

test('the command reads a Windows file, answers the good lines and fails on the bad one', () => {
  const line = JSON.stringify(REQUEST);
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', 'plan'], {
    cwd: path.join(__dirname, '../../../..'),
    input: `\ufeff${line}\r\n\r\n[]\r\n${line}`,
    encoding: 'utf8',
  });
  expect(stdout).toBe(`${JSON.stringify(PLAN)}\n`.repeat(2));
  expect(stderr).toMatch(/^Line 3: request: .*expected object.*\n$/);
  expect(status).toBe(1);
});
