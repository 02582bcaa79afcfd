import type { Search } from '../search';
import { exactSearch, MAX_EXACT_NODES } from './exactSearch';
import { firstTour } from './firstTour';
import { localSearch } from './localSearch';
import { polish } from './polish';
import type { Problem } from './problem';
import { timeOrder, type Schedule } from './timeOrder';
import { tabulate, type TabledProblem } from './walkTable';

/** Up to this many places, and a break besides, the result is the best there is. */
const MAX_PROVEN_PLACES = 12;

// Effort is counted in work done, never on a clock, so a slow phone gets the same plan as a fast one.
/** Before a proof: the better the day to beat, the less there is to search. */
const warmUpWork = (places: number) => 12 * places ** 3;
const searchWork = (places: number) => Math.max(600_000, 600 * places ** 2);
const REORDERING_STEPS = 4000;

/** The best order of the stops already chosen, where that can be found in bounded work. */
function* reordered(problem: TabledProblem, day: Schedule): Search<Schedule> {
  if (day.order.length > MAX_EXACT_NODES) {
    return day;
  }
  const chosen = yield* tabulate(problem, day.order);
  const asTheyStand = timeOrder(chosen, [...day.order.keys()]);
  const { order } = yield* exactSearch(chosen, asTheyStand, REORDERING_STEPS);
  return timeOrder(
    problem,
    order.map(node => day.order[node]!),
  );
}

/** Chooses and orders a problem's visits. The result always fits, and is the same on every run. */
export function* solve(original: Problem): Search<Schedule> {
  const problem = yield* tabulate(original, [...original.visits.keys()]);
  const places = problem.visits.filter(visit => !visit.isBreak).length;
  const first = yield* firstTour(problem);
  if (places <= MAX_PROVEN_PLACES) {
    const good = yield* localSearch(problem, first, warmUpWork(places));
    return yield* exactSearch(problem, yield* polish(problem, good));
  }
  const found = yield* localSearch(problem, first, searchWork(places));
  return yield* reordered(problem, yield* polish(problem, found));
}
