import type { Search } from '../search';
import type { Problem } from './problem';

/** A problem with every walk looked up, since a call per walk is what costs most on a phone. */
export interface TabledProblem extends Problem {
  /** Indexed `[from][to]`. */
  walks: number[][];
}

/** The problem over `nodes` alone: node `n` of the result is `nodes[n]`. */
export function* tabulate(problem: Problem, nodes: readonly number[]): Search<TabledProblem> {
  const points = [...nodes, problem.visits.length];
  const walks: number[][] = [];
  for (const from of points) {
    walks.push(points.map(to => problem.walk(from, to)));
    yield;
  }
  // With the day's end folded into the windows, one look-up says whether a visit fits.
  const visits = nodes.map(node => {
    const visit = problem.visits[node]!;
    const lastStart = problem.dayEnd - visit.length;
    const windows = visit.windows
      .filter(({ earliest }) => earliest <= lastStart)
      .map(({ earliest, latest }) => ({ earliest, latest: Math.min(latest, lastStart) }));
    return { ...visit, windows };
  });
  return { ...problem, visits, walks, walk: (from, to) => walks[from]![to]! };
}
