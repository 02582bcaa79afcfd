import type { Search } from '../search';
import { gapsOf, tryInGap, type Insertions } from './gaps';
import { NEVER, type Order } from './problem';
import { timeOrder, type Schedule } from './timeOrder';
import type { TabledProblem } from './walkTable';

const MOST_REMOVED = 10;
const SCATTERED_SHARE = 0.3;
/** Chance can raise a visit's appeal by this many times its own. Less gets stuck far more often. */
const NOISE = 5;
/** Work is counted in nodes tried in a gap. Timing one stop costs about this many. */
const WORK_PER_STOP = 10;
const WORK_PER_PAUSE = 3000;

/** Makes a day's neighbours by taking stops out and filling it up again, and counts the work. */
export class Rebuilder {
  work = 0;
  private pausedAt = 0;
  private readonly nodes: number[];
  private readonly insertions: Insertions;

  constructor(
    private readonly problem: TabledProblem,
    private readonly random: () => number,
  ) {
    this.nodes = [...problem.visits.keys()];
    this.insertions = { detours: [...this.nodes], indexes: [...this.nodes] };
  }

  /** A neighbour of `old`, which may not fit: with a stop gone, the direct walk can be longer. */
  *rebuild(old: Order): Search<Schedule> {
    const kept = this.thinned(old);
    let day = timeOrder(this.problem, kept);
    let open = this.nodes.filter(node => !kept.includes(node));
    // The first pick is a newcomer where one fits, or the same day would often be rebuilt.
    let shunned = old;
    // Some rebuilds favour the visits close at hand, and others the short ones.
    const lengthWeight = this.random();
    this.work += WORK_PER_STOP * (kept.length + 2) + open.length;
    while (day.fits) {
      open = this.thoseThatFit(day, open);
      if (this.work - this.pausedAt >= WORK_PER_PAUSE) {
        this.pausedAt = this.work;
        yield;
      }
      if (open.length === 0) {
        break;
      }
      const chosen = open.splice(this.mostAppealing(open, shunned, lengthWeight), 1)[0]!;
      const longer = day.order.slice();
      longer.splice(this.insertions.indexes[chosen]!, 0, chosen);
      day = timeOrder(this.problem, longer);
      shunned = [];
    }
    return day;
  }

  /** `order` without a run of its stops, or a scattering of them. */
  private thinned(order: Order): Order {
    const { random } = this;
    const count = 1 + Math.floor(random() * Math.min(order.length, MOST_REMOVED));
    if (random() < SCATTERED_SHARE) {
      return order.filter(() => random() * order.length >= count);
    }
    const first = Math.floor(random() * (order.length + count - 1)) - count + 1;
    return order.filter((_, index) => index < first || index >= first + count);
  }

  /** A day only gets fuller, so a node that fits nowhere now is not tried again. */
  private thoseThatFit(day: Schedule, nodes: number[]): number[] {
    const { problem, insertions } = this;
    const gaps = gapsOf(problem, day);
    insertions.detours.fill(NEVER);
    for (let index = 0; index < gaps.length; index++) {
      tryInGap(problem, gaps[index]!, nodes, problem.maxWalk - day.walk, insertions);
    }
    this.work += gaps.length * (nodes.length + WORK_PER_STOP);
    return nodes.filter(node => insertions.detours[node] !== NEVER);
  }

  /** The index of the node that gives most for its time, give or take chance. */
  private mostAppealing(nodes: number[], shunned: Order, lengthWeight: number): number {
    let chosen = 0;
    let mostAppeal = 0;
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index]!;
      const { worth, length } = this.problem.visits[node]!;
      const takes = 1 + Math.max(0, this.insertions.detours[node]! + length * lengthWeight);
      const appeal = (worth / takes) * (1 + NOISE * this.random());
      if (appeal > mostAppeal && !shunned.includes(node)) {
        chosen = index;
        mostAppeal = appeal;
      }
    }
    return chosen;
  }
}
