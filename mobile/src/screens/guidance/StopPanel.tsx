import type { Directions, Guidance, Instant, Trip } from '@walkday/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { markArrived, skipPlace } from '../../store/guidance/walkThunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import { NextStop } from './NextStop';

interface StopPanelProps {
  trip: Trip;
  guidance: Guidance;
  directions: Directions | null;
  now: Instant;
  compass: ReactNode;
  onContinue: () => void;
  onOpenPlan: () => void;
  onEndDay: () => void;
}

/** The next stop, over the buttons that move the walk on by hand. */
export function StopPanel({ guidance, onContinue, onEndDay, ...stopProps }: StopPanelProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { next } = guidance;
  const tripId = stopProps.trip.id;
  const isResting = guidance.phase === 'resting';

  if (!next) {
    return (
      <View style={styles.finished}>
        <Text role="heading" variant="heading">
          {t('guidance.finished.title')}
        </Text>
        <Text color="muted" maxScale={1.5} style={styles.finishedBody}>
          {t('guidance.finished.body')}
        </Text>
        <Button label={t('guidance.endDay')} onPress={onEndDay} />
      </View>
    );
  }
  return (
    <>
      <ScrollView bounces={false} style={styles.stop}>
        <NextStop {...stopProps} next={next} isResting={isResting} />
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          compact={isResting}
          variant="secondary"
          label={t('guidance.endDay')}
          onPress={onEndDay}
          style={styles.button}
        />
        <Button
          compact={isResting}
          variant="secondary"
          label={t('guidance.skip')}
          onPress={() => dispatch(skipPlace(tripId, next.place))}
          style={styles.button}
        />
        <Button
          compact={isResting}
          variant={isResting ? 'secondary' : 'primary'}
          label={t('guidance.imHere')}
          onPress={() => dispatch(markArrived(tripId, next.place.id))}
          style={[styles.button, styles.main]}
        />
        {/* It takes the place of "I'm here", so a double tap can't reach two stops. */}
        {isResting && (
          <Button label={t('guidance.continue')} onPress={onContinue} style={styles.wide} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stop: { flexGrow: 0 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  main: { flexGrow: 3 },
  wide: { width: '100%' },
  finished: { gap: spacing.xs, padding: spacing.gutter, paddingTop: spacing.xl },
  finishedBody: { marginBottom: spacing.md },
});
