import { useNavigation } from '@react-navigation/native';
import { cityDate, type City, type Place, type WantedPlace } from '@walkday/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DayMeter } from '../../components/DayMeter';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { RoutePreview } from '../../components/RouteMap';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StorySheet } from '../../components/StorySheet';
import { useCapCounter } from '../../hooks/useCapCounter';
import { useDayForecast } from '../../hooks/useDayForecast';
import { useDeck } from '../../hooks/useDeck';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { selectCity } from '../../store/cities/citiesSlice';
import { selectDismissed } from '../../store/decisions/decisionsSlice';
import { useAppSelector } from '../../store/hooks';
import { colors, radii, spacing } from '../../theme';
import { DismissedRow } from './DismissedRow';
import { OnYourWay } from './OnYourWay';
import { StartTripBar } from './StartTripBar';
import { WantedRow } from './WantedRow';

type List = 'wanted' | 'dismissed';

const placeOf = (item: WantedPlace | Place): Place => ('place' in item ? item.place : item);

function EmptyList({ list, cityId }: { list: List; cityId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Shortlist'>['navigation']>();
  return list === 'wanted' ? (
    <EmptyState
      icon="heart-outline"
      title={t('deck.shortlist.noneWanted')}
      body={t('deck.shortlist.noneWantedBody')}>
      <Button
        variant="secondary"
        label={t('deck.shortlist.backToDeck')}
        onPress={() => navigation.popTo('Deck', { cityId })}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="cards-outline"
      title={t('deck.shortlist.noneDismissed')}
      body={t('deck.shortlist.noneDismissedBody')}
    />
  );
}

function Shortlist({ city }: { city: City }) {
  const { t } = useTranslation();
  const now = useNow();
  useDeck(city.id);
  const { setting, wanted, wishes, forecast, plan, isPlanning } = useDayForecast(city, now);
  const dismissed = useAppSelector(state => selectDismissed(state, city.id));
  const counter = useCapCounter(city, now);
  const [list, setList] = useState<List>('wanted');
  const [story, setStory] = useState<Place | null>(null);
  const { date } = setting;
  const route = list === 'wanted' && plan?.stops.length ? plan : null;

  const renderRow = ({ item }: { item: WantedPlace | Place }) => {
    if (!('place' in item)) {
      return <DismissedRow place={item} date={date} onOpen={setStory} />;
    }
    const isThis = ({ placeId }: { placeId: string | null }) => placeId === item.place.id;
    const stop = plan?.stops.find(isThis);
    return (
      <WantedRow
        {...item}
        date={date}
        onOpen={setStory}
        pin={stop && stop.order + 1}
        leftOut={plan?.wontFit.find(isThis)?.reason}
      />
    );
  };

  const top = (
    <View style={styles.top}>
      <View style={styles.meter}>
        <DayMeter
          setting={setting}
          today={cityDate(now, city.timezone)}
          plan={plan}
          isPlanning={isPlanning}
        />
      </View>
      <SegmentedControl
        label={t('deck.shortlist.lists')}
        value={list}
        onChange={setList}
        options={[
          { value: 'wanted', label: t('deck.shortlist.wanted', { count: wanted.length }) },
          { value: 'dismissed', label: t('deck.shortlist.dismissed', { count: dismissed.length }) },
        ]}
      />
      {list === 'wanted' && (route || (!plan && wishes.length > 0)) && (
        <View role="group" aria-label={t('deck.shortlist.map')} style={styles.map}>
          {route && <RoutePreview trip={route} />}
        </View>
      )}
    </View>
  );

  return (
    <Screen
      header={<Header title={t('deck.shortlist.title', { city: city.name })} subtitle={counter} />}
      actions={
        <StartTripBar
          forecast={forecast}
          wishes={wishes}
          hasPlannedLikes={wanted.length > wishes.length}
        />
      }>
      <FlatList<WantedPlace | Place>
        data={list === 'wanted' ? wanted : dismissed}
        keyExtractor={item => `${list} ${placeOf(item).id}`}
        renderItem={renderRow}
        ListHeaderComponent={top}
        ListEmptyComponent={<EmptyList list={list} cityId={city.id} />}
        ListFooterComponent={
          route && <OnYourWay plan={route} walkTimes={setting.walkTimes} onOpen={setStory} />
        }
        contentContainerStyle={styles.content}
      />
      {story && <StorySheet place={story} date={date} onClose={() => setStory(null)} />}
    </Screen>
  );
}

export function ShortlistScreen({ route }: ScreenProps<'Shortlist'>) {
  const city = useAppSelector(state => selectCity(state, route.params.cityId));
  return city ? <Shortlist city={city} /> : null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  top: { gap: spacing.md, paddingBottom: spacing.xs },
  meter: { marginHorizontal: -spacing.gutter },
  map: {
    height: 150,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.sunken,
  },
});
