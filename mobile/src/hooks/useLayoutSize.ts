import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it is laid out, and the `onLayout` that measures it. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    // A screen that another covers reports no size at all.
    if (width > 0) {
      setSize(known =>
        known?.width === width && known.height === height ? known : { width, height },
      );
    }
  }, []);
  return [size, onLayout] as const;
}
