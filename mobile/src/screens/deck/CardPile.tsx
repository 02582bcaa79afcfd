import { HAND_SIZE, type Place, type Verdict } from '@walkday/core';
import { useCallback, useLayoutEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { Deferred } from '../../components/Deferred';
import { useLatest } from '../../hooks/useLatest';
import { followDeal } from './pileMotion';
import { PileView, type PileViewProps } from './PileView';
import { usePileGesture } from './usePileGesture';

interface CardPileProps extends Omit<PileViewProps, 'gesture'> {
  onSwipe: (place: Place, verdict: Verdict) => void;
  onTap: (place: Place) => void;
  onHeld: (isHeld: boolean) => void;
}

/** Keeps the UI thread's pile and the store's hand in step, in both directions. */
export function CardPile({ onSwipe, onTap, onHeld, ...view }: CardPileProps) {
  const { hand, pile, size, scrolls } = view;
  const { cards, move } = hand;
  const latest = useLatest({ cards, onSwipe, onTap });
  // The pile outlives this component, which mounts anew when large text makes the page scroll.
  const [throwsHeard, setThrowsHeard] = useState(() => pile.throws.get());

  const onThrown = useCallback(
    (placeId: string, side: number) => {
      const place = latest.current.cards.find(({ id }) => id === placeId);
      if (place) {
        latest.current.onSwipe(place, side > 0 ? 'like' : 'dismiss');
      }
      // Whether or not the store took it: a card that it refused is still on top, and so flies back.
      setThrowsHeard(count => count + 1);
    },
    [latest],
  );
  const onTapped = useCallback(
    (placeId: string) => {
      const place = latest.current.cards.find(({ id }) => id === placeId);
      if (place) {
        latest.current.onTap(place);
      }
    },
    [latest],
  );
  const gesture = usePileGesture(
    pile,
    { onThrown, onTapped, onHeld },
    { height: size.height, scrolls },
  );

  useLayoutEffect(() => pile.width.set(size.width), [pile, size.width]);
  useLayoutEffect(() => {
    const order = cards.slice(0, HAND_SIZE).map(card => card.id);
    const side = move?.verdict === 'dismiss' ? -1 : 1;
    const deal = { order, throwsHeard, move: move && { kind: move.kind, id: move.place.id, side } };
    scheduleOnUI(followDeal, pile, deal);
  }, [cards, move, pile, throwsHeard]);

  return (
    <Deferred>
      <PileView {...view} gesture={gesture} />
    </Deferred>
  );
}
