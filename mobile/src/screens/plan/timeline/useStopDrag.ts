import { startTransition, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type FrameInfo,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { tick } from '../../../device/haptics';
import { useLatest } from '../../../hooks/useLatest';
import { dismissNotice } from '../../../store/notify';
import { durations, easing } from '../../../theme';
import type { Scroller } from './useAutoScroll';

/** Where a stop that can move lay when the drag began. */
export interface Berth {
  key: string;
  top: number;
  height: number;
}

/** A drag in progress: the row, and how many places down it would move. */
export interface Drag {
  key: string;
  steps: number;
}

interface Grip {
  /** Frozen, so that rows which shift or grow under the finger can't move their own targets. */
  berths: Berth[];
  from: number;
  /** The finger's position on the screen, and the scroll offset, when the drag began. */
  fingerY: number;
  offset: number;
}

export const GLIDE = { duration: durations.tab, easing };

/** Less than a scroll view needs, so the handle always wins. */
const DRAG_SLOP = 2;
/** How far a row can be pulled beyond the first and the last. */
const OVERREACH = 16;
/** How far past either end the view scrolls, to show the rows there. */
const SCROLL_OVERREACH = 110;

function nearestBerth(berths: Berth[], middle: number): number {
  'worklet';
  const distances = berths.map(({ top, height }) => Math.abs(top + height / 2 - middle));
  return distances.indexOf(Math.min(...distances));
}

/** Dragging a stop. The row follows the finger on the UI thread; React hears only of a new position. */
export function useStopDrag(scroller: Scroller, onDrop: (drag: Drag) => void) {
  // Each drop is a new object, so that even a drag too brief to be rendered ends in a landing.
  const [{ drag, dropped }, setState] = useState<{ drag?: Drag; dropped?: { key: string } }>({});
  const latestOnDrop = useLatest(onDrop);
  const berths = useSharedValue<Berth[]>([]);
  const grip = useSharedValue<Grip | null>(null);
  const fingerY = useSharedValue(0);
  const steps = useSharedValue(0);
  const heldKey = useSharedValue<string | null>(null);
  const heldTop = useSharedValue(0);
  const { offset, measure, step, release } = scroller;

  const { controls, onFrame } = useMemo(() => {
    const hover = (key: string, by: number) => {
      tick();
      // As a transition the new times render in slices, so touches and frames don't wait for them.
      startTransition(() => setState({ drag: { key, steps: by } }));
    };
    const lift = (key: string) => {
      dismissNotice();
      tick();
      setState({ drag: { key, steps: 0 } });
    };
    const drop = (key: string, by: number) => {
      setState({ dropped: { key } });
      latestOnDrop.current({ key, steps: by });
    };
    /** Moves the row to the finger, first scrolling for `elapsedMs` if that is near an edge. */
    const follow = (elapsedMs: number) => {
      'worklet';
      const held = grip.get();
      if (!held) {
        return;
      }
      const { key, top, height } = held.berths[held.from]!;
      const last = held.berths[held.berths.length - 1]!;
      const highest = held.berths[0]!.top;
      const lowest = Math.max(last.top, last.top + last.height - height);
      const pull = fingerY.get() - held.fingerY;
      const pulledTo = top + pull - held.offset;
      const before = pulledTo + offset.get();
      // Only the way that it is pulled, so that picking up a row near an edge scrolls nothing.
      step(
        fingerY.get(),
        elapsedMs,
        pull < 0 ? Math.min(0, highest - SCROLL_OVERREACH - before) : 0,
        pull > 0 ? Math.max(0, lowest + SCROLL_OVERREACH - before) : 0,
      );
      const wanted = pulledTo + offset.get();
      heldTop.set(clamp(wanted, highest - OVERREACH, lowest + OVERREACH));
      const by = nearestBerth(held.berths, wanted + height / 2) - held.from;
      if (by !== steps.get()) {
        steps.set(by);
        scheduleOnRN(hover, key, by);
      }
    };
    const gestureFor = (key: string) =>
      Gesture.Pan()
        .withTestId(`drag-${key}`)
        .minDistance(DRAG_SLOP)
        .onBegin(event => {
          if (!grip.get()) {
            fingerY.set(event.absoluteY);
            scheduleOnRN(measure);
          }
        })
        .onStart(() => {
          const from = berths.get().findIndex(berth => berth.key === key);
          if (from >= 0 && !grip.get()) {
            grip.set({ berths: berths.get(), from, fingerY: fingerY.get(), offset: offset.get() });
            steps.set(0);
            heldTop.set(berths.get()[from]!.top);
            heldKey.set(key);
            scheduleOnRN(lift, key);
          }
        })
        .onUpdate(event => {
          if (heldKey.get() === key) {
            fingerY.set(event.absoluteY);
            follow(0);
          }
        })
        .onEnd((_event, completed) => {
          if (grip.get() && heldKey.get() === key) {
            grip.set(null);
            release();
            scheduleOnRN(drop, key, completed ? steps.get() : 0);
          }
        });
    /** Glides the dropped row to `top`, and hands it back to its slot. */
    const land = (top: number) =>
      heldTop.set(
        withTiming(top, GLIDE, landed => {
          if (landed && !grip.get()) {
            heldKey.set(null);
          }
        }),
      );
    return {
      controls: { gestureFor, land, berths, heldKey, heldTop },
      onFrame: (frame: FrameInfo) => {
        'worklet';
        follow(frame.timeSincePreviousFrame ?? 0);
      },
    };
  }, [
    berths,
    fingerY,
    grip,
    heldKey,
    heldTop,
    latestOnDrop,
    measure,
    offset,
    release,
    step,
    steps,
  ]);

  const frames = useFrameCallback(onFrame, false);
  const isDragging = drag !== undefined;
  useEffect(() => frames.setActive(isDragging), [frames, isDragging]);

  return { drag, dropped, controls };
}

export type DragControls = ReturnType<typeof useStopDrag>['controls'];
