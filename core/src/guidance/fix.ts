import type { Instant, LatLon } from '../model/primitives';

/** One reading of the phone's position. */
export interface Fix extends LatLon {
  /** The radius, in metres, within which the phone believes it is. */
  accuracy: number;
  at: Instant;
}

const WORST_USABLE_ACCURACY_METERS = 50;
const APPROXIMATE_METERS = 1000;

/** Only such a fix can arrive at a stop, move along a line or leave it. */
export const isAccurate = ({ accuracy }: Fix): boolean =>
  accuracy >= 0 && accuracy <= WORST_USABLE_ACCURACY_METERS;

/** What a phone gives when its precise location is withheld: too rough even for a bearing. */
export const isApproximate = ({ accuracy }: Fix): boolean => accuracy >= APPROXIMATE_METERS;
