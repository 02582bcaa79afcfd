import { useNavigation } from '@react-navigation/native';
import { spentDismissals, type DecisionLog, type Hand } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { dealAgain } from '../../store/decisions/changeDecisions';
import { useAppDispatch } from '../../store/hooks';

interface DeckEndProps {
  cityId: string;
  hand: Hand;
  log: DecisionLog;
  wantedCount: number;
  onClearFilters: () => void;
}

/** What lies under the last card. */
export function DeckEnd({ cityId, hand, log, wantedCount, onClearFilters }: DeckEndProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const unseen = hand.places.filter(({ id }) => !hand.standing.has(id)).length;
  if (unseen > 0) {
    return (
      <EmptyState
        icon="filter-variant"
        title={t('deck.states.noMatch')}
        body={t('deck.states.noMatchBody', { count: unseen })}>
        <Button label={t('deck.filters.clear')} onPress={onClearFilters} />
      </EmptyState>
    );
  }
  const inDeck = new Set(hand.places.map(place => place.id));
  const spent = spentDismissals(log)
    .map(dismissal => dismissal.placeId)
    .filter(id => inDeck.has(id));
  return (
    <EmptyState
      icon="cards-outline"
      title={t('deck.states.seenAll')}
      body={t('deck.states.seenAllBody', { count: wantedCount })}>
      <Button
        label={t('deck.states.reviewLikes')}
        onPress={() => navigation.navigate('Shortlist', { cityId })}
      />
      <Button
        variant="secondary"
        label={t('deck.walks')}
        onPress={() => navigation.navigate('Walks', { cityId })}
      />
      {spent.length > 0 && (
        <Button
          variant="quiet"
          label={t('deck.states.dealAgain', { count: spent.length })}
          onPress={() => {
            onClearFilters();
            dispatch(dealAgain(cityId, spent));
          }}
        />
      )}
    </EmptyState>
  );
}
