import { NEVER } from './problem';
import type { Score } from './timeOrder';
import type { TabledProblem } from './walkTable';

/** The beginning of a day: the visits made, where they left the walker, and at what cost. */
export interface PartialDay {
  /** A bit for each node. */
  visited: number;
  here: number;
  time: number;
  walk: number;
  worth: number;
}

/** The least walking between places by any chain of others, as a detour may beat the direct leg. */
function shortestWalks({ visits, walks }: TabledProblem): number[][] {
  const shortest = walks.map(row => [...row]);
  visits.forEach((visit, via) => {
    const onward = shortest[via]!;
    for (const row of visit.isBreak ? [] : shortest) {
      for (let to = 0; to < row.length; to++) {
        row[to] = Math.min(row[to]!, row[via]! + onward[to]!);
      }
    }
  });
  return shortest.map(row => row.map((walk, to) => (visits[to]?.isBreak ? 0 : walk)));
}

/** Optimistic limits on how a day can go on. What they rule out needs no searching. */
export class Bounds {
  private readonly shortest: number[][];
  private readonly lastStart: number[];
  /** The least time that a node takes: its visit and the shortest walk to it. */
  private readonly leastTime: number[];
  private readonly byWorthPerMinute: number[];
  private readonly spanningWalks = new Map<number, number>();
  private readonly finales: number = 0;
  private readonly breaks: number = 0;

  constructor(private readonly problem: TabledProblem) {
    const { visits, walks } = problem;
    this.shortest = shortestWalks(problem);
    this.lastStart = visits.map(({ windows }) => windows.at(-1)?.latest ?? -NEVER);
    this.leastTime = visits.map(({ length, isBreak }, node) => {
      const ways = walks.filter((_, from) => from !== node && !visits[from]?.isBreak);
      return length + (isBreak ? 0 : Math.min(...ways.map(row => row[node]!)));
    });
    this.byWorthPerMinute = [...visits.keys()].sort(
      (one, other) =>
        visits[other]!.worth * this.leastTime[one]! - visits[one]!.worth * this.leastTime[other]!,
    );
    for (const [node, { isFinale, isBreak }] of visits.entries()) {
      this.finales |= isFinale ? 1 << node : 0;
      this.breaks |= isBreak ? 1 << node : 0;
    }
  }

  /** The nodes still in reach of `day`, as bits, or none if no way of going on can beat `best`. */
  worthTrying(day: PartialDay, best: Score): number {
    const { visits, dayEnd, maxWalk } = this.problem;
    const { byWorthPerMinute, leastTime, lastStart } = this;
    const { visited, here, time } = day;
    const shortest = this.shortest[here]!;
    const needed = best.worth - day.worth;

    // Fill the time left with the richest visits, the last of them in part.
    let inReach = 0;
    let worthInReach = 0;
    let mostWorth = 0;
    let timeLeft = dayEnd - time;
    for (let index = 0; index < byWorthPerMinute.length; index++) {
      const node = byWorthPerMinute[index]!;
      if ((visited & (1 << node)) === 0 && time + shortest[node]! <= lastStart[node]!) {
        const { worth } = visits[node]!;
        const takes = leastTime[node]!;
        inReach |= 1 << node;
        worthInReach += worth;
        if (takes <= timeLeft) {
          mostWorth += worth;
        } else if (timeLeft > 0) {
          mostWorth += Math.ceil((worth * timeLeft) / takes);
        }
        timeLeft -= takes;
      }
    }
    if (mostWorth < needed) {
      return 0;
    }

    // A visit that is worth more than there is to spare has to be made, and walked to.
    const toSpare = worthInReach - needed;
    let required = 0;
    let requiredTime = 0;
    let firstWalk = NEVER;
    for (let node = 0; node < visits.length; node++) {
      if (inReach & (1 << node) && visits[node]!.worth > toSpare) {
        required |= 1 << node;
        requiredTime += visits[node]!.length;
        firstWalk = shortest[node]! < firstWalk ? shortest[node]! : firstWalk;
      }
    }
    const leastWalk = required ? firstWalk + this.spanningWalk(required & ~this.breaks) : 0;
    if (time + requiredTime + leastWalk > dayEnd || day.walk + leastWalk > maxWalk) {
      return 0;
    }
    if (toSpare > 0) {
      return inReach;
    }

    // At best the worth is equalled, so the lower priorities decide.
    const mayEndOnFinale = ((inReach & ~this.breaks || 1 << here) & this.finales) !== 0;
    if (mayEndOnFinale !== best.endsOnFinale) {
      return mayEndOnFinale ? inReach : 0;
    }
    return day.walk + leastWalk > best.walk ? 0 : inReach;
  }

  /** The minimum spanning tree of `nodes`, which no walk through them all can undercut. */
  private spanningWalk(nodes: number): number {
    let total = this.spanningWalks.get(nodes);
    if (total !== undefined) {
      return total;
    }
    const { shortest } = this;
    const outside: number[] = [];
    const links: number[] = [];
    for (let node = 0; nodes >> node !== 0; node++) {
      if (nodes & (1 << node)) {
        outside.push(node);
        links.push(NEVER);
      }
    }
    total = 0;
    let joined = outside[outside.length - 1]!;
    for (let left = outside.length - 1; left > 0; left--) {
      const from = shortest[joined]!;
      let nearest = 0;
      for (let index = 0; index < left; index++) {
        const there = from[outside[index]!]!;
        const back = shortest[outside[index]!]![joined]!;
        const link = there < back ? there : back;
        links[index] = link < links[index]! ? link : links[index]!;
        nearest = links[index]! < links[nearest]! ? index : nearest;
      }
      total += links[nearest]!;
      joined = outside[nearest]!;
      outside[nearest] = outside[left - 1]!;
      links[nearest] = links[left - 1]!;
    }
    this.spanningWalks.set(nodes, total);
    return total;
  }
}
