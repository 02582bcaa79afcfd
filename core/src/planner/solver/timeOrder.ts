import { NEVER, startAfter, type Order, type Problem } from './problem';

export interface TimedVisit {
  node: number;
  walk: number;
  arrival: number;
  start: number;
  end: number;
  /** False when no window is left, in which case the visit is timed from its arrival. */
  inWindow: boolean;
  fits: boolean;
}

export interface Score {
  worth: number;
  endsOnFinale: boolean;
  walk: number;
  finish: number;
}

export interface Schedule extends Score {
  order: Order;
  visits: TimedVisit[];
  /** Every visit fits, and so does the day as a whole. `worth` counts only the visits that fit. */
  fits: boolean;
}

/** Times an order, whether or not it fits. Every time that the app shows comes from here. */
export function timeOrder(problem: Problem, order: Order): Schedule {
  const origin = problem.visits.length;
  const visits: TimedVisit[] = [];
  let here = origin;
  let end = 0;
  let walked = 0;
  let worth = 0;
  let allFit = true;
  for (let index = 0; index < order.length; index++) {
    const node = order[index]!;
    const visit = problem.visits[node]!;
    const spot = visit.isBreak ? here : node;
    const walk = problem.walk(here, spot);
    const arrival = end + walk;
    const opening = startAfter(visit.windows, arrival);
    const inWindow = opening !== NEVER;
    const start = inWindow ? opening : arrival;
    end = start + visit.length;
    const fits = inWindow && end <= problem.dayEnd;
    visits.push({ node, walk, arrival, start, end, inWindow, fits });
    here = spot;
    walked += walk;
    worth += fits ? visit.worth : 0;
    allFit &&= fits;
  }
  const home = problem.returnsToStart ? problem.walk(here, origin) : 0;
  const walk = walked + home;
  const finish = end + home;
  const fits =
    order.length === 0 || (allFit && finish <= problem.dayEnd && walk <= problem.maxWalk);
  const endsOnFinale = here !== origin && problem.visits[here]!.isFinale;
  return { order, visits, fits, worth, endsOnFinale, walk, finish };
}

/** The planner's priorities: most worth, then a finale last, then least walking, then an early end. */
export function isBetter(one: Score, other: Score): boolean {
  if (one.worth !== other.worth) {
    return one.worth > other.worth;
  }
  if (one.endsOnFinale !== other.endsOnFinale) {
    return one.endsOnFinale;
  }
  return one.walk !== other.walk ? one.walk < other.walk : one.finish < other.finish;
}
