import type { Search } from '../search';
import { Bounds, type PartialDay } from './bounds';
import { NEVER, startAfter } from './problem';
import { isBetter, timeOrder, type Schedule } from './timeOrder';
import type { TabledProblem } from './walkTable';

interface Step extends PartialDay {
  /** The visit just made, which differs from `here` when it is the break. */
  node: number;
  previous: Step | null;
  /** The next in the chain of steps that made the same visits and ended at the same place. */
  rival: Step | undefined;
  isBeaten: boolean;
}

/** Sets of nodes are the bits of one small integer. */
export const MAX_EXACT_NODES = 25;
const STEPS_PER_PAUSE = 60;

function orderOf(last: Step): number[] {
  const order: number[] = [];
  for (let step = last; step.previous; step = step.previous) {
    order.unshift(step.node);
  }
  return order;
}

/** Whether a step is sooner or shorter than each of its rivals. Marks those that it beats outright. */
function holdsItsOwn(first: Step | undefined, time: number, walk: number): boolean {
  for (let rival = first; rival; rival = rival.rival) {
    if (rival.time <= time && rival.walk <= walk) {
      return false;
    }
    rival.isBeaten ||= time <= rival.time && walk <= rival.walk;
  }
  return true;
}

/** Adds to `next` each step that can follow `step` with one of `nodes`. */
function extend(problem: TabledProblem, step: Step, nodes: number, next: Map<number, Step>) {
  const { visits, walks, maxWalk } = problem;
  const from = walks[step.here]!;
  for (let node = 0; nodes >> node !== 0; node++) {
    if (nodes & (1 << node)) {
      const visit = visits[node]!;
      const here = visit.isBreak ? step.here : node;
      const start = startAfter(visit.windows, step.time + from[here]!);
      const time = start + visit.length;
      const walk = step.walk + from[here]!;
      const visited = step.visited | (1 << node);
      const key = visited * walks.length + here;
      const rival = next.get(key);
      if (start !== NEVER && walk <= maxWalk && holdsItsOwn(rival, time, walk)) {
        const worth = step.worth + visit.worth;
        next.set(key, {
          visited,
          here,
          time,
          walk,
          worth,
          node,
          previous: step,
          rival,
          isBeaten: false,
        });
      }
    }
  }
}

function betterOf(problem: TabledProblem, step: Step, best: Schedule): Schedule {
  const endsOnFinale = problem.visits[step.here]?.isFinale ?? false;
  if (!isBetter({ worth: step.worth, endsOnFinale, walk: step.walk, finish: step.time }, best)) {
    return best;
  }
  // Timed in full, as a walk back to the start may yet spoil it.
  const day = timeOrder(problem, orderOf(step));
  return day.fits && isBetter(day, best) ? day : best;
}

/**
 * The best day there is. It grows every day one visit at a time, and drops a beginning only when it
 * can't beat the best so far, or when another with the same visits reaches the same place no later
 * and with no more walking. Waiting is allowed, so that other one can do all that it could.
 * Past `maxSteps` it gives up and returns the best that it has seen.
 */
export function* exactSearch(
  problem: TabledProblem,
  known: Schedule,
  maxSteps = Infinity,
): Search<Schedule> {
  const bounds = new Bounds(problem);
  const origin = problem.visits.length;
  const setOut: Step = {
    visited: 0,
    here: origin,
    time: 0,
    walk: 0,
    worth: 0,
    node: origin,
    previous: null,
    rival: undefined,
    isBeaten: false,
  };
  let best = known;
  let steps = [setOut];
  let count = 0;
  while (steps.length > 0 && count + steps.length <= maxSteps) {
    const next = new Map<number, Step>();
    for (let index = 0; index < steps.length; index++) {
      for (let step = steps[index]; step; step = step.rival) {
        if (count++ % STEPS_PER_PAUSE === 0) {
          yield;
        }
        if (!step.isBeaten) {
          best = step.worth < best.worth ? best : betterOf(problem, step, best);
          extend(problem, step, bounds.worthTrying(step, best), next);
        }
      }
    }
    steps = Array.from(next.values());
  }
  return best;
}
