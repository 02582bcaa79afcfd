import { useTextScale } from '../../../hooks/useTextScale';
import { spacing } from '../../../theme';

export const RAIL_WIDTH = 46;
export const COLUMN_GAP = 12;
export const CLOCK_MAX_SCALE = 1.25;
const CLOCK_WIDTH = 49;

/** Rows reach into the gutters by this much, so that a lifted one has a margin. */
export const ROW_INSET = spacing.sm;

export const useClockWidth = (): number => CLOCK_WIDTH * Math.min(useTextScale(), CLOCK_MAX_SCALE);
