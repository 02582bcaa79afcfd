import { findFixes, type Trip, type TripFix, type WalkTimes } from '@walkday/core';
import { useCallback } from 'react';
import { useNow } from '../../hooks/useNow';
import { useSearch } from '../../hooks/useSearch';

const NONE: TripFix[] = [];

/** The one-tap fixes that were planned for this very trip and found to work. */
export function useFixes(trip: Trip, walkTimes: WalkTimes | undefined, paused: boolean): TripFix[] {
  const now = useNow();
  const search = useCallback(
    function* () {
      return { trip, fixes: yield* findFixes(trip, { now, walkTimes }) };
    },
    [trip, now, walkTimes],
  );
  const { result } = useSearch(paused ? null : search);
  return result?.trip === trip ? result.fixes : NONE;
}
