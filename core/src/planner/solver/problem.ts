/** A span in which a visit may start. */
export interface StartWindow {
  earliest: number;
  latest: number;
}

export interface Visit {
  length: number;
  /** In order and apart. */
  windows: readonly StartWindow[];
  /** A positive whole number. Higher priorities are worths that outweigh all lower ones together. */
  worth: number;
  /** A day that ends here is preferred. */
  isFinale: boolean;
  /** Taken wherever the walker is. A problem has at most one. */
  isBreak: boolean;
}

/**
 * A day in plain whole numbers, with time counted from setting out. A node is an index into
 * `visits`, and the node after the last is the starting point.
 */
export interface Problem {
  visits: readonly Visit[];
  /** Zero from a node to itself. Nothing else is assumed: a detour may even be quicker. */
  walk: (from: number, to: number) => number;
  /** When everything must be over. */
  dayEnd: number;
  maxWalk: number;
  returnsToStart: boolean;
}

export type Order = readonly number[];

/** Later than any day ends. Unlike Infinity it is a small integer, which engines don't allocate. */
export const NEVER = 1 << 28;

/** The soonest that a walker who is there at `arrival` can begin, or NEVER. */
export function startAfter(windows: readonly StartWindow[], arrival: number): number {
  for (let index = 0; index < windows.length; index++) {
    const window = windows[index]!;
    if (arrival <= window.latest) {
      return arrival < window.earliest ? window.earliest : arrival;
    }
  }
  return NEVER;
}

/** The last start that is no later than `limit`, or -NEVER. */
export function startBefore(windows: readonly StartWindow[], limit: number): number {
  for (let index = windows.length - 1; index >= 0; index--) {
    const window = windows[index]!;
    if (limit >= window.earliest) {
      return limit > window.latest ? window.latest : limit;
    }
  }
  return -NEVER;
}
