import type { Search } from '@walkday/core';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { runInSlices } from '../store/runInSlices';

/**
 * Runs a search between frames, again whenever `begin` changes, and never while it is null. The
 * last result stays until the next one is found; `isCurrent` tells them apart.
 */
export function useSearch<T>(begin: (() => Search<T>) | null) {
  const [found, setFound] = useState<{ result: T; by: unknown }>();
  const { showBoundary } = useErrorBoundary();
  const isCurrent = found?.by === begin;
  useEffect(() => {
    if (!begin || isCurrent) {
      return;
    }
    const controller = new AbortController();
    // A task of its own lets the screen paint first.
    const timer = setTimeout(() => {
      runInSlices(begin(), controller.signal).then(result => {
        if (result !== undefined && !controller.signal.aborted) {
          setFound({ result, by: begin });
        }
      }, showBoundary);
    }, 0);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [begin, isCurrent, showBoundary]);
  return { result: found?.result, isCurrent };
}
