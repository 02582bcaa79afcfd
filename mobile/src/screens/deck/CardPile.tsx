import {
  HAND_SIZE,
  type Hand,
  type LocalDate,
  type Place,
  type PlaceCost,
  type Verdict,
} from '@walkday/core';
import { startTransition, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { useLatest } from '../../hooks/useLatest';
import type { Size } from '../../hooks/useLayoutSize';
import { CardFace, describeCard, type CardFaceProps } from './CardFace';
import type { CardAction } from './DeckButtons';
import { MovingCard } from './MovingCard';
import { FLIGHT, followDeal, type PileMotion } from './pileMotion';
import { usePileGesture } from './usePileGesture';

interface CardPileProps {
  hand: Hand;
  pile: PileMotion;
  size: Size;
  scrolls: boolean;
  today: LocalDate;
  date: LocalDate;
  /** What the top card would do to the day. */
  cost?: PlaceCost;
  canUndo: boolean;
  onSwipe: (place: Place, verdict: Verdict) => void;
  onTap: (place: Place) => void;
  onAction: (action: CardAction) => void;
  onHeld: (isHeld: boolean) => void;
}

/** The card that was just decided, for as long as it is in the air. */
function useLeavingCard(move: Hand['move']) {
  const [landed, setLanded] = useState<Hand['move']>(null);
  useEffect(() => {
    if (move?.kind !== 'left') {
      return;
    }
    // What follows a landing is a new card at the bottom, which can be built a little at a time.
    const timer = setTimeout(() => startTransition(() => setLanded(move)), FLIGHT.duration);
    return () => clearTimeout(timer);
  }, [move]);
  return move?.kind === 'left' && move !== landed ? move : null;
}

/** At most three cards: the top one, the next, and either the one leaving or the one after. */
export function CardPile(props: CardPileProps) {
  const { hand, pile, size, scrolls, today, date, cost, canUndo, onAction, onHeld } = props;
  const { cards, move, seen, total } = hand;
  const { t } = useTranslation();
  const latest = useLatest(props);
  const leaving = useLeavingCard(move);
  const [throwsHeard, setThrowsHeard] = useState(0);

  const onThrown = useCallback(
    (placeId: string, side: number) => {
      const place = latest.current.hand.cards.find(({ id }) => id === placeId);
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
      const place = latest.current.hand.cards.find(({ id }) => id === placeId);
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

  const faces = cards
    .slice(0, leaving ? HAND_SIZE - 1 : HAND_SIZE)
    .map((place, depth): CardFaceProps => ({
      place,
      today,
      date,
      total,
      width: size.width,
      position: seen + depth + 1,
      cost: depth === 0 ? (cost ?? 'pending') : undefined,
    }));
  const [top] = faces;
  // A card leaves looking as it did on top.
  const lastFaces = useRef<CardFaceProps[]>([]);
  const leavingFace = lastFaces.current.find(face => face.place.id === leaving?.place.id);
  const shown = leavingFace ? [leavingFace, ...faces] : faces;
  useLayoutEffect(() => {
    lastFaces.current = shown;
  });

  const actions = [
    { name: 'activate', label: t('deck.story') },
    { name: 'like', label: t('deck.like') },
    { name: 'dismiss', label: t('deck.dismiss') },
    { name: 'mustSee', label: t('deck.mustSee') },
    ...(canUndo ? [{ name: 'undo', label: t('common.undo') }] : []),
  ];

  return (
    <GestureDetector gesture={gesture} touchAction={scrolls ? 'pan-y' : 'none'}>
      <View
        testID="card-pile"
        accessible={top !== undefined}
        role={top && 'img'}
        aria-label={top && describeCard(top)}
        accessibilityHint={t('deck.card.hint')}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onAction(actionName === 'activate' ? 'story' : (actionName as CardAction))
        }
        style={[styles.pile, !top && styles.spent]}>
        {[...shown].reverse().map(face => (
          <MovingCard
            key={face.place.id}
            id={face.place.id}
            pile={pile}
            height={size.height}
            isStarred={face.place.id === move?.place.id && leaving?.verdict === 'mustSee'}>
            <CardFace {...face} />
          </MovingCard>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pile: { ...StyleSheet.absoluteFill },
  spent: { pointerEvents: 'none' },
});
