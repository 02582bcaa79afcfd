import { startAfter, startBefore } from './problem';
import type { Schedule } from './timeOrder';
import type { TabledProblem } from './walkTable';

/** The room between two visits of a day, with all it takes to try a node there in constant time. */
export interface Gap {
  /** Where in the order the node would go. */
  index: number;
  here: number;
  leaves: number;
  /** The place that comes next, or null at the open end of the day. */
  onward: number | null;
  /** The latest arrival there with which the rest of the day still fits. */
  deadline: number;
  /** The break, when it is taken on the way there. */
  breakNode: number | null;
}

export function gapsOf(problem: TabledProblem, day: Schedule): Gap[] {
  const { visits, walks } = problem;
  const origin = visits.length;
  const gaps: Gap[] = [];
  let onward = problem.returnsToStart ? origin : null;
  let deadline = problem.dayEnd;
  let breakNode: number | null = null;
  for (let index = day.order.length; index >= 0; index--) {
    const node = day.order[index - 1] ?? origin;
    const visit = visits[node];
    const here = visit?.isBreak ? (day.order[index - 2] ?? origin) : node;
    gaps.push({
      index,
      here,
      leaves: day.visits[index - 1]?.end ?? 0,
      onward,
      deadline,
      breakNode,
    });
    if (visit?.isBreak) {
      breakNode = node;
    } else if (visit) {
      let leaveBy: number = deadline - (onward === null ? 0 : walks[node]![onward]!);
      if (breakNode !== null) {
        leaveBy = startBefore(visits[breakNode]!.windows, leaveBy - visits[breakNode]!.length);
      }
      deadline = startBefore(visit.windows, leaveBy - visit.length);
      onward = node;
      breakNode = null;
    }
  }
  return gaps;
}

export interface Insertions {
  /** By node: the least extra walking, or NEVER if it fits nowhere, and where in the order that is. */
  detours: number[];
  indexes: number[];
}

/**
 * Tries each of `nodes` in `gap`, and notes it in `best` where that is its shortest detour so far.
 * This loop is most of a long search's time.
 */
export function tryInGap(
  { visits, walks }: TabledProblem,
  { index, here, leaves, onward, deadline, breakNode }: Gap,
  nodes: readonly number[],
  walkToSpare: number,
  best: Insertions,
) {
  const from = walks[here]!;
  const direct = onward === null ? 0 : from[onward]!;
  const pause = breakNode === null ? null : visits[breakNode]!;
  const room = deadline - leaves;
  const { detours } = best;
  for (let at = 0, count = nodes.length; at < count; at++) {
    const node = nodes[at]!;
    const visit = visits[node]!;
    const spot = visit.isBreak ? here : node;
    const there = from[spot]!;
    const away = onward === null ? 0 : walks[spot]![onward]!;
    const detour = there + away - direct;
    if (there + visit.length + away > room || detour >= detours[node]! || detour > walkToSpare) {
      continue;
    }
    const start = startAfter(visit.windows, leaves + there);
    const end = start + visit.length;
    const setsOff = pause ? startAfter(pause.windows, end) + pause.length : end;
    if (setsOff + away <= deadline) {
      detours[node] = detour;
      best.indexes[node] = index;
    }
  }
}
