import type { Place } from '../model/place';
import type { LeftOut, Trip } from '../model/trip';
import { openWindowsOf, problemOf } from '../planner/day';
import { insertWithLeastHarm } from '../planner/leastHarm';
import type { WalkTimes } from '../planner/walkTimes';
import { agendaOf, scheduleOf } from './agenda';

export type LeftOutDetail =
  | { kind: 'closedUntilFurtherNotice' }
  /** It doesn't open on that date. */
  | { kind: 'closedAllDay' }
  /** It opens that day, but not for a whole visit between the start and sunset. */
  | { kind: 'closedWhileOut' }
  | { kind: 'tooFar'; walkMinutes: number }
  /** Keeping it would run this far past sunset. */
  | { kind: 'needsDaylight'; minutes: number }
  /** There is daylight for it, but it or another stop would be shut by then. */
  | { kind: 'hoursClash' }
  /** An edit has made room in an order that the planner leaves alone; keeping it harms nothing. */
  | { kind: 'fitsNow' }
  /** Beyond the `MAX_PLANNED_PLACES` best places. */
  | { kind: 'tooMany' };

export interface LeftOutPlace {
  place: Place;
  leftOut: LeftOut;
  detail: LeftOutDetail;
}

/** "Won't fit today". It tries each place at each position, so leave it out of a drag's steps. */
export function leftOutPlacesOf(trip: Trip, walkTimes?: WalkTimes): LeftOutPlace[] {
  const agenda = agendaOf(trip, walkTimes);
  const { day, ahead } = agenda;
  const weighed = agenda.leftOut.filter(left => left.reason === 'daylight').map(left => left.entry);
  const entries = [...ahead, ...weighed];
  const problem = problemOf(day, entries);
  const misfitsBefore = scheduleOf(agenda).visits.filter(visit => !visit.fits).length;

  const crowdedOut = (node: number): LeftOutDetail => {
    const kept = insertWithLeastHarm(problem, [...ahead.keys()], node);
    if (kept.finish > problem.dayEnd) {
      return { kind: 'needsDaylight', minutes: kept.finish - problem.dayEnd };
    }
    const misfits = kept.visits.filter(visit => !visit.fits).length;
    return { kind: misfits > misfitsBefore ? 'hoursClash' : 'fitsNow' };
  };
  const closed = (place: Place): LeftOutDetail => {
    if (place.closedUntilFurtherNotice) {
      return { kind: 'closedUntilFurtherNotice' };
    }
    return { kind: openWindowsOf(day, place)?.length === 0 ? 'closedAllDay' : 'closedWhileOut' };
  };

  return agenda.leftOut.map(({ entry, reason }, index) => {
    const place = entry.place!;
    const details: Record<LeftOut['reason'], () => LeftOutDetail> = {
      closed: () => closed(place),
      tooFar: () => ({ kind: 'tooFar', walkMinutes: day.walkTimes(day.from, place).minutes }),
      daylight: () => crowdedOut(entries.indexOf(entry)),
      tooMany: () => ({ kind: 'tooMany' }),
    };
    return { place, leftOut: trip.wontFit[index]!, detail: details[reason]() };
  });
}
