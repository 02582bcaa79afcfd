import { useLayoutEffect, useRef } from 'react';

/** The value of the latest render, for callbacks that must stay the same function. */
export function useLatest<T>(value: T): { readonly current: T } {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
