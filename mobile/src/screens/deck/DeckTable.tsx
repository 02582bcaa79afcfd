import { useNavigation } from '@react-navigation/native';
import {
  cityDate,
  lastUndoable,
  type City,
  type Instant,
  type Place,
  type Verdict,
} from '@walkday/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { DayMeter } from '../../components/DayMeter';
import { Deferred } from '../../components/Deferred';
import { StorySheet } from '../../components/StorySheet';
import { useDayForecast } from '../../hooks/useDayForecast';
import { useDecide } from '../../hooks/useDecide';
import { useLatest } from '../../hooks/useLatest';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLargeText, useTextScale } from '../../hooks/useTextScale';
import { selectDayLeftTo, selectDaySetting } from '../../store/day/daySlice';
import { decideCard, undoDecision } from '../../store/decisions/changeDecisions';
import { selectLog } from '../../store/decisions/decisionsSlice';
import { useAppSelector } from '../../store/hooks';
import { notify } from '../../store/notify';
import { spacing } from '../../theme';
import { CardPile } from './CardPile';
import { DeckButtons, type CardAction } from './DeckButtons';
import { DeckEnd } from './DeckEnd';
import { FilterRow, NO_CHOICES } from './FilterRow';
import { PEEK } from './MovingCard';
import { createPileMotion, pullAt } from './pileMotion';
import { useHand } from './useHand';
import { usePrefetchedPhotos } from './usePrefetchedPhotos';

/** The square points, at the default text size, that hold the wordiest card and some picture. */
const MIN_CARD_AREA = 96_000;

interface DeckTableProps {
  city: City;
  now: Instant;
  places: readonly Place[];
}

/** The meter, the filters, the cards and their buttons. */
export function DeckTable({ city, now, places }: DeckTableProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useDecide();
  const today = cityDate(now, city.timezone);
  const date = useAppSelector(state => selectDaySetting(state, city, now).date);
  const log = useAppSelector(state => selectLog(state, city.id));
  const [choices, setChoices] = useState(NO_CHOICES);
  const [story, setStory] = useState<Place | null>(null);

  const openOn = choices.openThatDay ? date : null;
  const filters = useMemo(() => ({ ...choices, openOn }), [choices, openOn]);
  const { hand, onHeld } = useHand(places, filters, log);
  usePrefetchedPhotos(hand);
  const [top, next] = hand.cards;
  const { setting, wanted, plan, isPlanning, card } = useDayForecast(city, now, top, next);
  const leftTo = useAppSelector(state => top && selectDayLeftTo(state, top, today));
  const cost = useMemo(
    () => (leftTo ? ({ kind: 'planned', date: leftTo } as const) : card?.cost),
    [card, leftTo],
  );
  const canUndo = lastUndoable(log) !== undefined;

  const [pile] = useState(createPileMotion);
  const pull = useDerivedValue(() => pullAt(pile.x.get(), pile.width.get()));
  const [size, onLayout] = useLayoutSize();
  const scrolls = useLargeText();
  const scale = useTextScale();
  const minHeight = size ? (MIN_CARD_AREA * scale) / size.width : 0;

  const latest = useLatest({ hand, log });
  const onSwipe = useCallback(
    (place: Place, verdict: Verdict) => {
      const { cards } = latest.current.hand;
      const following = cards[cards.indexOf(place) + 1];
      const result = t(`deck.decided.${verdict}`, { title: place.title });
      const then = following ? t('deck.next', { title: following.title }) : '';
      change(decideCard(place, verdict), `${result} ${then}`.trim());
    },
    [change, latest, t],
  );
  const onUndo = useCallback(() => {
    const { log: entries } = latest.current;
    const last = lastUndoable(entries);
    if (!last) {
      return;
    }
    const message = t('deck.undone', { title: last.place.title });
    // Taking back a change of mind returns no card, so only a notice can show that it happened.
    const returnsCard = entries.find(({ placeId }) => placeId === last.placeId) === last;
    const outcome = change(undoDecision(last.place), returnsCard ? message : undefined);
    if (outcome === 'changed' && !returnsCard) {
      notify(message);
    }
  }, [change, latest, t]);
  const onAction = useCallback(
    (action: CardAction) => {
      const [place] = latest.current.hand.cards;
      if (action === 'undo') {
        onUndo();
      } else if (action === 'story') {
        setStory(place ?? null);
      } else if (place) {
        onSwipe(place, action);
      }
    },
    [latest, onSwipe, onUndo],
  );
  const onWalks = useCallback(
    () => navigation.navigate('Walks', { cityId: city.id }),
    [city.id, navigation],
  );

  const table = (
    <>
      <Deferred>
        <DayMeter
          setting={setting}
          today={today}
          plan={plan}
          isPlanning={isPlanning}
          planWithCard={cost?.kind === 'fits' ? card?.trip : undefined}
          pull={pull}
        />
      </Deferred>
      <FilterRow
        places={places}
        date={date}
        choices={choices}
        onChange={setChoices}
        onWalks={onWalks}
      />
      <View testID="card-area" onLayout={onLayout} style={[styles.cards, scrolls && { minHeight }]}>
        {!top && (
          <ScrollView contentContainerStyle={styles.grow}>
            <DeckEnd
              cityId={city.id}
              hand={hand}
              log={log}
              wantedCount={wanted.length}
              onClearFilters={() => setChoices(NO_CHOICES)}
            />
          </ScrollView>
        )}
        {size && (
          <CardPile
            hand={hand}
            pile={pile}
            size={size}
            scrolls={scrolls}
            today={today}
            date={date}
            cost={cost}
            canUndo={canUndo}
            onSwipe={onSwipe}
            onTap={setStory}
            onAction={onAction}
            onHeld={onHeld}
          />
        )}
      </View>
    </>
  );

  return (
    <>
      {scrolls ? <ScrollView contentContainerStyle={styles.grow}>{table}</ScrollView> : table}
      <DeckButtons hasCard={top !== undefined} canUndo={canUndo} onAction={onAction} />
      {story && <StorySheet place={story} date={date} onClose={() => setStory(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  cards: {
    flex: 1,
    zIndex: 1,
    marginTop: spacing.xs,
    marginHorizontal: spacing.gutter,
    marginBottom: PEEK + spacing.sm,
  },
});
