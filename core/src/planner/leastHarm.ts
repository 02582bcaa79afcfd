import type { Order, Problem } from './solver/problem';
import { isBetter, timeOrder, type Schedule } from './solver/timeOrder';

/** What the traveller loses: a shut door costs the whole visit, and dusk only a part of it. */
function harmOf(problem: Problem, { visits }: Schedule): number {
  return visits.reduce((harm, { node, inWindow, end }) => {
    const { worth, length } = problem.visits[node]!;
    const darkShare = Math.min(1, Math.max(0, end - problem.dayEnd) / length);
    return harm + worth * (inWindow ? darkShare / 2 : 1);
  }, 0);
}

/** `order` with `node` put where it does least harm, whether or not everything then fits. */
export function insertWithLeastHarm(problem: Problem, order: Order, node: number): Schedule {
  let best = timeOrder(problem, [...order, node]);
  let leastHarm = harmOf(problem, best);
  for (let index = 0; index < order.length; index++) {
    const tried = timeOrder(problem, [...order.slice(0, index), node, ...order.slice(index)]);
    const harm = harmOf(problem, tried);
    // Harms are sums of fractions in differing orders, and one unit of worth is nothing.
    if (harm < leastHarm - 1 || (harm <= leastHarm + 1 && isBetter(tried, best))) {
      best = tried;
      leastHarm = harm;
    }
  }
  return best;
}
