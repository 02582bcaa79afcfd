import { useCallback, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import Animated, {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

/** A finger this near the top or the bottom scrolls, the faster the nearer. */
const EDGE = 72;
const TOP_SPEED_PER_MS = 0.7;
const LONGEST_FRAME_MS = 50;

/** A scroll view that a drag inside it can move. Its frame goes in a View with `frameRef`. */
export function useAutoScroll() {
  const frameRef = useRef<View>(null);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const frame = useSharedValue({ top: 0, height: 0 });
  const isDriven = useSharedValue(false);

  // Scroll events trail the frames that caused them, and would make the held row shake.
  const onScroll = useAnimatedScrollHandler(event => {
    if (!isDriven.get()) {
      offset.set(event.contentOffset.y);
    }
  });
  const onContentSizeChange = useCallback(
    (_width: number, height: number) => contentHeight.set(height),
    [contentHeight],
  );

  const scroller = useMemo(
    () => ({
      offset,
      measure: () =>
        frameRef.current?.measureInWindow((_x, top, _width, height) => frame.set({ top, height })),
      /** Scrolls for one frame with a finger at `fingerY`, by no more than `least` to `most`. */
      step: (fingerY: number, elapsedMs: number, least: number, most: number) => {
        'worklet';
        const { top, height } = frame.get();
        const depth =
          clamp((fingerY - (top + height - EDGE)) / EDGE, 0, 1) -
          clamp((top + EDGE - fingerY) / EDGE, 0, 1);
        const distance = depth * TOP_SPEED_PER_MS * Math.min(elapsedMs, LONGEST_FRAME_MS);
        const end = Math.max(0, contentHeight.get() - height);
        const next = clamp(offset.get() + clamp(distance, least, most), 0, end);
        isDriven.set(height > 0 && depth !== 0);
        if (isDriven.get() && next !== offset.get()) {
          offset.set(next);
          scrollTo(scrollRef, 0, next, false);
        }
      },
      release: () => {
        'worklet';
        isDriven.set(false);
      },
    }),
    [contentHeight, frame, isDriven, offset, scrollRef],
  );

  return { frameRef, scroller, scrollProps: { ref: scrollRef, onScroll, onContentSizeChange } };
}

export type Scroller = ReturnType<typeof useAutoScroll>['scroller'];
