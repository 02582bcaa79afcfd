import type { QueryReading } from '@walkday/core';
import type { NameMatch } from './nameIndex';
import type { GazetteerRow } from './rows';

// Scores are in powers of ten: one point is worth ten times the population.

const FEATURE_POINTS: Record<string, number> = {
  PPLC: 0.7, // a country's capital
  PPLA: 0.3, // a region's capital
  PPLX: -1.5, // a section of a city
  PPLH: -1.5, // historical
  PPLQ: -1.5, // abandoned
  PPLW: -1.5, // destroyed
};
const SMALLEST_POPULATION = 500;
export const BUILT_IN_POINTS = 1.5;

/** Size alone would put Dayton above Venice, so the number of names it goes by counts too. */
export function fameOf({ population, otherNames, featureCode }: GazetteerRow): number {
  return (
    Math.log10(Math.max(population, SMALLEST_POPULATION)) +
    1.5 * Math.log10(1 + otherNames.length) +
    (FEATURE_POINTS[featureCode] ?? 0)
  );
}

export function matchPoints({ whole, main }: NameMatch, { name, guessed }: QueryReading): number {
  // A few letters begin one of the many other names of nearly every famous city.
  const otherNamePoints = whole ? 0 : Math.min(0, 0.7 * (name.length - 6));
  return (whole ? 3 : 0) + (main ? 1.5 : otherNamePoints) - (guessed ? 3 : 0);
}
