import {
  addLunchBreak,
  applyLegs,
  applyWalkTimes,
  bestOrder,
  changeDay,
  changesBetween,
  changeVisit,
  encodePolyline,
  finish,
  isFullyRouted,
  keepAnyway,
  leftOutPlacesOf,
  matrixPointsOf,
  moveStop,
  removeStop,
  routePointsOf,
  timelineOf,
  tripSchema,
  type Trip,
} from '..';
import { daily } from '../../test/fixtures';
import {
  arrivalsOf,
  CONTEXT,
  northBy,
  orderOf,
  placeAt,
  reasonsOf,
  tripTo,
  warningsOf,
} from '../../test/plannedTrips';

const LINE = [placeAt('a', 10), placeAt('b', 20), placeAt('c', 30), placeAt('d', 40)];
const draft = tripTo(LINE);
const saved: Trip = { ...draft, state: 'saved' };
const dragged = moveStop(draft, 0, 1, CONTEXT);

describe('order', () => {
  test('a drag re-times the day and says what it costs', () => {
    expect([orderOf(dragged), arrivalsOf(dragged)]).toEqual(['b a c d', '09:20 10:15 11:20 12:15']);
    expect(changesBetween(draft, dragged)).toMatchObject({ reordered: true, extraWalkMinutes: 20 });
  });

  test('a drop in the same place, or from nowhere, changes nothing', () => {
    expect(moveStop(draft, 3, 9, CONTEXT)).toBe(draft);
    expect(moveStop(draft, 9, 0, CONTEXT)).toBe(draft);
  });

  test('only a draft that was never dragged is reordered by an edit', () => {
    const fromTheNorth = (trip: Trip) =>
      orderOf(finish(changeDay(trip, { start: { kind: 'chosen', ...northBy(50) } }, CONTEXT)));
    expect([draft, saved, dragged].map(fromTheNorth)).toEqual(['d c b a', 'a b c d', 'b a c d']);
  });

  test('a reopened trip shows its own order, and Best order returns to the planner', () => {
    const reopened = tripSchema.parse(JSON.parse(JSON.stringify({ ...dragged, state: 'saved' })));
    expect(
      timelineOf(reopened)
        .stops.map(stop => stop.place.id)
        .join(' '),
    ).toBe('b a c d');
    expect(finish(bestOrder(reopened, CONTEXT))).toEqual(saved);
  });
});

describe('visits', () => {
  test('removing a stop makes room for one that was left out', () => {
    const full = tripTo(LINE, { startTime: '13:55' });
    const trip = finish(removeStop(full, 'a', CONTEXT));
    expect([orderOf(full), orderOf(trip), trip.places.length]).toEqual(['a b c', 'b c d', 3]);
  });

  test('a longer visit moves the rest, and an impossible length is refused', () => {
    const lasting = (visitMinutes: number) =>
      finish(changeVisit(saved, 'a', { visitMinutes }, CONTEXT));
    expect(arrivalsOf(lasting(90))).toBe('09:10 10:50 11:45 12:40');
    expect(() => lasting(0)).toThrow('from 1 to 720 minutes');
    expect(() => lasting(NaN)).toThrow('from 1 to 720 minutes');
  });

  test('a draft is planned around a booking, and a saved order warns of it', () => {
    const trip = finish(changeVisit(draft, 'd', { bookedTime: '10:00' }, CONTEXT));
    expect(timelineOf(trip).stops[0]).toMatchObject({
      place: { id: 'd' },
      start: { clock: '10:00' },
      notes: [{ kind: 'booked' }],
    });
    expect(warningsOf(finish(changeVisit(saved, 'd', { bookedTime: '10:00' }, CONTEXT)))).toEqual([
      { kind: 'lateForBooking', clock: '10:00', minutes: 115 },
    ]);
    expect(finish(changeVisit(trip, 'd', { bookedTime: null }, CONTEXT))).toEqual(draft);
  });

  test('a ticket for after dark stays in the plan', () => {
    const trip = finish(changeVisit(draft, 'a', { bookedTime: '19:00' }, CONTEXT));
    expect([orderOf(trip), warningsOf(trip)]).toEqual([
      'b c d a',
      [{ kind: 'afterSunset', minutes: 171 }],
    ]);
  });

  test('a lunch break falls at lunchtime, adds no walking and can be taken out', () => {
    const trip = finish(addLunchBreak(tripTo(LINE, { startTime: '10:30' }), CONTEXT));
    const { stops, totals } = timelineOf(trip);
    const { start } = stops.find(stop => !stop.place);
    expect(start.clock >= '12:00' && start.clock <= '14:00').toBe(true);
    expect(totals).toMatchObject({ places: 4, walkMinutes: 40, waitMinutes: 0, minutes: 280 });
    expect(finish(addLunchBreak(trip, CONTEXT))).toBe(trip);
    expect(orderOf(finish(removeStop(trip, null, CONTEXT)))).toBe('a b c d');
  });

  test('a stop kept anyway goes where it costs no other stop, and survives Best order', () => {
    const places = [
      placeAt('a', 10, { hours: daily('09:00', '16:00') }),
      placeAt('b', 20),
      placeAt('x', 5, { rank: 50, kind: 'museum' }),
    ];
    const kept = keepAnyway(tripTo(places, { startTime: '14:30' }), 'x', CONTEXT);
    expect([orderOf(kept), kept.wontFit]).toEqual(['a b x', []]);
    expect(warningsOf(kept)).toEqual([{ kind: 'afterSunset', minutes: 101 }]);
    expect(finish(bestOrder(kept, CONTEXT)).stops).toEqual(kept.stops);
  });

  test('a new date brings the reasons of a saved trip up to date', () => {
    const shut = placeAt('x', 5, {
      hours: daily('09:00', '18:00').filter(rule => rule.weekday !== 3),
    });
    const trip: Trip = { ...tripTo([...LINE, shut]), state: 'saved' };
    const moved = finish(changeDay(trip, { date: '2027-01-07' }, CONTEXT));
    expect([reasonsOf(trip), orderOf(moved)]).toEqual([{ x: 'closed' }, 'a b c d']);
    expect(leftOutPlacesOf(moved)[0].detail).toEqual({ kind: 'fitsNow' });
  });
});

describe('routed legs', () => {
  const points = routePointsOf(draft);
  const legs = points.slice(1).map((to, index) => ({
    minutes: 12,
    meters: 950,
    polyline: encodePolyline([points[index], { ...to, lon: to.lon + 0.001 }, to]),
    estimated: false,
    maneuvers: [{ ...to, kind: 'arrive', street: '', instruction: 'Arrive', atMeters: 950 }],
  }));
  const routed = applyLegs(saved, points, legs, CONTEXT);

  test('re-time the trip and make it ready offline', () => {
    expect(arrivalsOf(routed)).toBe('09:12 10:09 11:06 12:03');
    expect([saved, routed].map(isFullyRouted)).toEqual([false, true]);
  });

  test('survive an edit that leaves their ends alone', () => {
    expect(finish(removeStop(routed, 'b', CONTEXT)).stops).toMatchObject([
      { legPolyline: legs[0].polyline, walkMinutesFromPrev: 12 },
      { legEstimated: true, walkMinutesFromPrev: 20, maneuvers: [] },
      { legPolyline: legs[3].polyline, maneuvers: legs[3].maneuvers },
    ]);
  });

  test('that answer after a drag go only to the legs that they are for', () => {
    expect(applyLegs(dragged, points, legs, CONTEXT).stops.map(stop => stop.legEstimated)).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  test('new walking times re-plan a draft and only re-time a saved trip', () => {
    const walkTimes = (from, to) => ({
      minutes: to.lat > from.lat ? 30 : 5,
      meters: 400,
      estimated: false,
    });
    const [replanned, retimed] = [draft, saved].map(trip =>
      finish(applyWalkTimes(trip, { ...CONTEXT, walkTimes })),
    );
    expect([orderOf(replanned), orderOf(retimed)]).toEqual(['d c b a', 'a b c d']);
    expect(arrivalsOf(finish(changeDay(retimed, { startTime: '10:00' }, CONTEXT)))).toBe(
      '10:30 11:45 13:00 14:15',
    );
  });

  test("a matrix never holds the traveller's position", () => {
    expect(matrixPointsOf(draft)).toContainEqual(northBy(0));
    expect(matrixPointsOf(tripTo(LINE, { position: northBy(3) }))).toEqual(
      [10, 20, 30, 40].map(northBy),
    );
  });
});
