import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  makeMutable,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, spring } from '../../theme';
import { COMMIT_SHARE, DRAG_SLOP, sideOfThrow } from './throwRules';

/** Card widths to travel before even a tilted card's corner has left the screen. */
const OFF_SCREEN = 1.6;
const FLIGHT = { duration: durations.tab, easing: Easing.out(Easing.quad) };
/** How much of its vertical speed a thrown card keeps, in seconds of travel. */
const DRIFT_SECONDS = 0.12;

/**
 * The pile as the UI thread has it. That thread moves on to the next card the moment one is thrown,
 * without waiting for React, which is why the next card can be grabbed at once.
 */
export interface PileMotion {
  width: SharedValue<number>;
  /** Place ids, top first. */
  order: SharedValue<string[]>;
  /** The top card's offset. */
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** 1 for a card held by its upper half and -1 by its lower, so that it swings from the finger. */
  pivot: SharedValue<number>;
  /** How much of a step the pile has yet to rise after a throw. */
  lag: SharedValue<number>;
  /** The card on its way out, and its offset. */
  flying: SharedValue<{ id: string; pivot: number } | null>;
  flyX: SharedValue<number>;
  flyY: SharedValue<number>;
  /** The card under the finger, and where it was when it was caught. */
  grip: SharedValue<{ id: string; x: number; y: number } | null>;
  /** How many cards gestures have thrown. React's word counts only once it has heard of them all. */
  throws: SharedValue<number>;
}

export const createPileMotion = (): PileMotion => ({
  width: makeMutable(1),
  order: makeMutable<string[]>([]),
  x: makeMutable(0),
  y: makeMutable(0),
  pivot: makeMutable(1),
  lag: makeMutable(0),
  flying: makeMutable<{ id: string; pivot: number } | null>(null),
  flyX: makeMutable(0),
  flyY: makeMutable(0),
  grip: makeMutable<{ id: string; x: number; y: number } | null>(null),
  throws: makeMutable(0),
});

/** From -1 to 1: how near a card at `x` is to being decided, and which way. */
export function pullAt(x: number, width: number): number {
  'worklet';
  return Math.max(-1, Math.min(1, x / (width * COMMIT_SHARE)));
}

function throwTop(pile: PileMotion, side: number, velocityY: number, onLanded: () => void) {
  'worklet';
  const [id, ...rest] = pile.order.get();
  const x = pile.x.get();
  const y = pile.y.get();
  pile.flying.set({ id: id!, pivot: pile.pivot.get() });
  pile.flyX.set(x);
  pile.flyY.set(y);
  pile.flyY.set(withTiming(y + velocityY * DRIFT_SECONDS, FLIGHT));
  pile.flyX.set(
    withTiming(side * pile.width.get() * OFF_SCREEN, FLIGHT, finished => {
      if (finished) {
        scheduleOnRN(onLanded);
      }
    }),
  );
  pile.lag.set(1 - Math.abs(pullAt(x, pile.width.get())));
  pile.lag.set(withTiming(0, FLIGHT));
  pile.order.set(rest);
  pile.grip.set(null);
  pile.pivot.set(1);
  pile.x.set(0);
  pile.y.set(0);
}

function springHome(pile: PileMotion, velocityX = 0, velocityY = 0) {
  'worklet';
  pile.x.set(withSpring(0, { ...spring, velocity: velocityX }));
  pile.y.set(withSpring(0, { ...spring, velocity: velocityY }));
}

/** React's view of the pile. */
export interface Deal {
  order: string[];
  throwsHeard: number;
  move: { kind: 'left' | 'returned'; id: string; side: number } | null;
}

/** Brings the pile into line with the store: a decided card flies out, and an undecided one back. */
export function followDeal(pile: PileMotion, deal: Deal, onLanded: () => void) {
  'worklet';
  const { order, throwsHeard, move } = deal;
  if (throwsHeard !== pile.throws.get()) {
    return;
  }
  const top = pile.order.get()[0];
  const flying = pile.flying.get();
  if (move?.kind === 'left' && move.id === top) {
    throwTop(pile, move.side, 0, onLanded);
  } else if (order[0] !== top) {
    pile.grip.set(null);
    if (flying && flying.id === order[0]) {
      pile.pivot.set(flying.pivot);
      pile.x.set(pile.flyX.get());
      pile.y.set(pile.flyY.get());
    } else {
      pile.x.set(move?.kind === 'returned' ? move.side * pile.width.get() * OFF_SCREEN : 0);
      pile.y.set(0);
    }
    pile.flying.set(null);
    pile.lag.set(0);
    springHome(pile);
  }
  pile.order.set(order);
}

export interface PileHandlers {
  onThrown: (placeId: string, side: number) => void;
  onLanded: () => void;
  onTapped: (placeId: string) => void;
  onHeld: (isHeld: boolean) => void;
}

/** The drag and the tap, both on the UI thread. Inside a scrolling page, a vertical drag scrolls. */
export function usePileGesture(
  pile: PileMotion,
  { onThrown, onLanded, onTapped, onHeld }: PileHandlers,
  { height, scrolls }: { height: number; scrolls: boolean },
) {
  return useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('card-drag')
      .maxPointers(1)
      .onBegin(({ y }) => {
        const id = pile.order.get()[0];
        if (id !== undefined) {
          cancelAnimation(pile.x);
          cancelAnimation(pile.y);
          pile.grip.set({ id, x: pile.x.get(), y: pile.y.get() });
          if (Math.abs(pile.x.get()) < 1) {
            pile.pivot.set(y > height * 0.6 ? -1 : 1);
          }
          scheduleOnRN(onHeld, true);
        }
      })
      .onUpdate(({ translationX, translationY }) => {
        const grip = pile.grip.get();
        if (grip) {
          pile.x.set(grip.x + translationX);
          pile.y.set(grip.y + translationY);
        }
      })
      .onEnd((release, isReleased) => {
        const grip = pile.grip.get();
        if (!grip) {
          return;
        }
        const x = grip.x + release.translationX;
        const side = isReleased ? sideOfThrow({ ...release, x }, pile.width.get()) : 0;
        if (side === 0) {
          pile.grip.set(null);
          springHome(pile, release.velocityX, release.velocityY);
        } else {
          pile.throws.set(pile.throws.get() + 1);
          throwTop(pile, side, release.velocityY, onLanded);
          scheduleOnRN(onThrown, grip.id, side);
        }
      })
      .onFinalize(() => {
        // Still gripped: the touch stopped the card but never became a drag.
        if (pile.grip.get()) {
          pile.grip.set(null);
          springHome(pile);
        }
        scheduleOnRN(onHeld, false);
      });
    if (scrolls) {
      drag.activeOffsetX([-DRAG_SLOP, DRAG_SLOP]).failOffsetY([-DRAG_SLOP, DRAG_SLOP]);
    } else {
      drag.minDistance(DRAG_SLOP);
    }
    const tap = Gesture.Tap()
      .withTestId('card-tap')
      .maxDistance(DRAG_SLOP)
      .onEnd((_tap, isTap) => {
        const id = pile.order.get()[0];
        if (isTap && id !== undefined) {
          scheduleOnRN(onTapped, id);
        }
      });
    return Gesture.Race(drag, tap);
  }, [height, onHeld, onLanded, onTapped, onThrown, pile, scrolls]);
}
