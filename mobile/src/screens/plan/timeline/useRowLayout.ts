import { useCallback, useState } from 'react';
import { useTextScale } from '../../../hooks/useTextScale';

export interface RowSize {
  key: string;
  /** Stands in until the row has been measured. */
  usualHeight: number;
}

/** Stacks rows of any height, in the order given. */
export function useRowLayout(rows: readonly RowSize[]) {
  const scale = useTextScale();
  const [heights, setHeights] = useState<Record<string, number>>({});
  const onHeight = useCallback((key: string, height: number) => {
    // A screen that another covers reports no size at all.
    if (height > 0) {
      setHeights(known => (known[key] === height ? known : { ...known, [key]: height }));
    }
  }, []);

  const boxes = new Map<string, { top: number; height: number }>();
  let bottom = 0;
  for (const { key, usualHeight } of rows) {
    const height = heights[key] ?? usualHeight * scale;
    boxes.set(key, { top: bottom, height });
    bottom += height;
  }
  return { boxes, height: bottom, isMeasured: Object.keys(heights).length > 0, onHeight };
}
