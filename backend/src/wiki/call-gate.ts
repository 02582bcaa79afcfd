import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { WikiError } from './wiki-error';

export interface GateLimits {
  callsAtOnce: number;
  callsPerWindow: number;
  windowMs: number;
  /** A call that would have to wait longer than this fails instead. */
  longestWaitMs: number;
}

/** Wikimedia allows an identified client 200 calls a minute, three at once, across all its wikis. */
export const WIKIMEDIA_LIMITS: GateLimits = {
  callsAtOnce: 3,
  callsPerWindow: 180,
  windowMs: 60_000,
  longestWaitMs: 65_000,
};

/** Lets calls out no faster than the wikis allow. */
export class CallGate {
  private readonly slots: pLimit.Limit;
  private readonly recentStarts: number[] = [];
  private pausedUntil = 0;

  constructor(private readonly limits: GateLimits) {
    this.slots = pLimit(limits.callsAtOnce);
  }

  pauseFor(ms: number): void {
    this.pausedUntil = Math.max(this.pausedUntil, Date.now() + ms);
  }

  /** Photos come from a media host: they take a slot, but none of the API's budget. */
  run<T>(cost: 'api' | 'media', signal: AbortSignal, call: () => Promise<T>): Promise<T> {
    return this.slots(async () => {
      for (let wait = this.waitMs(cost); wait > 0; wait = this.waitMs(cost)) {
        if (wait > this.limits.longestWaitMs) {
          throw new WikiError(`The wikis asked for a pause of ${Math.ceil(wait / 1000)} s`);
        }
        await sleep(wait, undefined, { signal });
      }
      signal.throwIfAborted();
      if (cost === 'api' && this.recentStarts.push(Date.now()) > this.limits.callsPerWindow) {
        this.recentStarts.shift();
      }
      return call();
    });
  }

  private waitMs(cost: 'api' | 'media'): number {
    const oldest = cost === 'api' ? this.recentStarts.at(-this.limits.callsPerWindow) : undefined;
    return Math.max(this.pausedUntil, (oldest ?? -Infinity) + this.limits.windowMs) - Date.now();
  }
}
