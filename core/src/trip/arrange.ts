import { problemOf } from '../planner/day';
import { insertWithLeastHarm } from '../planner/leastHarm';
import { planDay, READY_MADE_LIMITS, reasonLeftOut } from '../planner/planDay';
import type { Search } from '../planner/search';
import type { Agenda, Entry } from './agenda';

/** Puts `entry` among the stops ahead where it does least harm, keeping their order. */
export function withEntry(agenda: Agenda, entry: Entry): Agenda {
  const entries = [...agenda.ahead, entry];
  const problem = problemOf(agenda.day, entries);
  const { order } = insertWithLeastHarm(problem, [...agenda.ahead.keys()], agenda.ahead.length);
  return {
    ...agenda,
    ahead: order.map(node => entries[node]!),
    leftOut: agenda.leftOut.filter(left => left.entry.place !== entry.place),
  };
}

/** The break, a booked ticket and a stop kept anyway stay in the plan, with a warning if need be. */
const staysRegardless = ({ place, keptAnyway, bookedTime }: Entry): boolean =>
  !place || keptAnyway || bookedTime !== null;

/** Hands everything ahead, and everything left out, to the planner. */
export function* replanned(agenda: Agenda): Search<Agenda> {
  const entries = [...agenda.ahead, ...agenda.leftOut.map(left => left.entry)];
  // A ready-made walk stays within its limits, unless they would now cost it a stop.
  const compact =
    agenda.trip.source === 'walk' ? yield* planDay(agenda.day, entries, READY_MADE_LIMITS) : null;
  const plan = compact?.leftOut.length === 0 ? compact : yield* planDay(agenda.day, entries);
  let result: Agenda = {
    ...agenda,
    trip: { ...agenda.trip, orderIsTravellers: false },
    ahead: plan.stops.map(stop => stop.wish),
    leftOut: plan.leftOut.map(({ wish, reason }) => ({ entry: wish, reason })),
  };
  for (const { wish } of plan.leftOut) {
    if (agenda.ahead.includes(wish) && staysRegardless(wish)) {
      result = withEntry(result, wish);
      yield;
    }
  }
  return result;
}

/** A draft that was never dragged is the planner's to reorder. Any other order is the traveller's. */
export const isPlannersOrder = ({ trip }: Agenda): boolean =>
  trip.state === 'draft' && !trip.orderIsTravellers;

/** Brings the reasons for what is left out up to date with a new day or start. */
export function withFreshReasons(agenda: Agenda): Agenda {
  const leftOut = agenda.leftOut.map(({ entry, reason }) => ({
    entry,
    reason: reason === 'tooMany' ? reason : reasonLeftOut(agenda.day, entry),
  }));
  return { ...agenda, leftOut };
}

/** What follows an edit: the planner's own order is planned again, and any other is kept. */
export function* settled(agenda: Agenda): Search<Agenda> {
  return isPlannersOrder(agenda) ? yield* replanned(agenda) : withFreshReasons(agenda);
}
