import type { Trip } from '@walkday/core';
import type { PlanEdits } from '../usePlanEdits';

export interface PlanSheetProps {
  trip: Trip;
  edits: PlanEdits;
  onClose: () => void;
}
