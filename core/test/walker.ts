import { followFix, guidanceOf, NEW_GUIDE } from '../src';
import { NINE } from './walks';

/** Feeds a walk one fix a second and keeps what came of each. */
export class Walker {
  now = NINE;
  arrivals = [];
  reroutes = [];

  constructor(trip, { guide = NEW_GUIDE, isSubscriber = true } = {}) {
    Object.assign(this, { trip, guide, isSubscriber });
  }

  get guidance() {
    return guidanceOf(this, this.isSubscriber);
  }

  /** Gives the directions after the fix, if there are any. */
  moveTo({ lat, lon, accuracy = 8, at = this.now + 1000 }) {
    this.now = at;
    const walk = { trip: this.trip, guide: this.guide };
    const step = followFix(walk, { lat, lon, accuracy, at }, at, this.isSubscriber);
    Object.assign(this, { trip: step.trip, guide: step.guide });
    this.arrivals.push(...(step.arrival ? [step.arrival.number] : []));
    this.reroutes.push(...(step.reroute ? [step.reroute] : []));
    return this.guidance.directions;
  }

  walk(points) {
    return points.map(point => this.moveTo(point));
  }
}
