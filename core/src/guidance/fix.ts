import type { Instant, LatLon } from '../model/primitives';

/** One reading of the phone's position. */
export interface Fix extends LatLon {
  /** The radius, in metres, within which the phone believes it is. */
  accuracy: number;
  at: Instant;
}

const WORST_USABLE_ACCURACY_METERS = 50;

/** Only such a fix can arrive at a stop, move along a line or leave it. */
export const isAccurate = ({ accuracy }: Fix): boolean =>
  accuracy >= 0 && accuracy <= WORST_USABLE_ACCURACY_METERS;
