import { useNavigation } from '@react-navigation/native';
import { defaultStart, type TripStart } from '@walkday/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatDistance } from '../../../i18n';
import { attempt } from '../../../store/attempt';
import { useAppDispatch } from '../../../store/hooks';
import { locate } from '../../../store/location/locate';
import { spacing } from '../../../theme';
import { nearestPlace } from '../nearestPlace';
import { OptionRow } from './OptionRow';
import type { PlanSheetProps } from './sheetProps';

export function StartSheet({ trip, edits, onClose }: PlanSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isLocating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string>();
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const choose = (start: TripStart) => {
    onClose();
    edits.changeStart(start);
  };
  const fromCentre = () =>
    trip.start.kind === 'centre' ? onClose() : choose(defaultStart(trip.city, []));
  const fromHere = async () => {
    setProblem(undefined);
    setLocating(true);
    const fix = await dispatch(locate({ ask: true }));
    // A fix can take long enough for the traveller to have chosen something else.
    if (!isOpen.current) {
      return;
    }
    const start = defaultStart(trip.city, trip.places, fix);
    const nearest = fix && nearestPlace(trip, fix);
    if (start.kind === 'position') {
      choose(start);
    } else if (nearest) {
      setProblem(t('plan.start.tooFar', { distance: formatDistance(nearest.meters) }));
    } else {
      setProblem(t('plan.start.noFix'));
    }
  };
  const fromMap = () => {
    onClose();
    navigation.navigate('PickStart', { tripId: trip.id });
  };

  return (
    <Sheet title={t('plan.start.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('plan.start.pickTitle')} style={styles.options}>
        <OptionRow
          icon="city-variant-outline"
          label={t('plan.start.centre')}
          isCurrent={trip.start.kind === 'centre'}
          onPress={fromCentre}
        />
        <OptionRow
          icon="crosshairs-gps"
          label={t('plan.start.position')}
          isCurrent={trip.start.kind === 'position'}
          busy={isLocating}
          onPress={() => attempt(fromHere().finally(() => setLocating(false)))}
        />
        <OptionRow
          icon="map-marker-outline"
          label={t('plan.start.chosen')}
          isCurrent={trip.start.kind === 'chosen'}
          onPress={fromMap}
        />
      </View>
      {problem !== undefined && (
        <Text role="alert" variant="detail" color="accent">
          {problem}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
