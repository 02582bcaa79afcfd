import {
  changesBetween,
  retimeFromHere,
  timelineOf,
  type Trip,
  type WalkTimes,
} from '@walkday/core';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../i18n';
import { colors, radii, spacing } from '../../theme';

/** Less than this is within the error of any visit's length. */
const LATE_MINUTES = 10;

interface RunningLateCardProps {
  trip: Trip;
  walkTimes: WalkTimes;
  onReplan: () => void;
}

export const RunningLateCard = memo(function Card({
  trip,
  walkTimes,
  onReplan,
}: RunningLateCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { minutes, isAnotherDay, isCrowded } = useMemo(() => {
    const retimed = retimeFromHere(trip, null, { now, walkTimes });
    return {
      minutes: changesBetween(trip, retimed).finishesLaterMinutes,
      isAnotherDay: retimed.date !== trip.date,
      isCrowded: timelineOf(retimed).stops.some(
        ({ stop, warnings }) => !stop.keptAnyway && warnings.length > 0,
      ),
    };
  }, [now, trip, walkTimes]);
  const isLate = !isAnotherDay && minutes >= LATE_MINUTES;
  const needsReplan = isLate || isCrowded;
  return (
    <View style={[styles.card, needsReplan && styles.late]}>
      <View style={styles.words}>
        <Text variant="name" maxScale={1.5}>
          {isLate
            ? t('plan.late.behind', { duration: formatDuration(minutes) })
            : t(isCrowded ? 'plan.late.crowded' : 'plan.late.onTime')}
        </Text>
        <Text variant="detail" color="muted">
          {t(needsReplan ? 'plan.late.behindBody' : 'plan.late.onTimeBody')}
        </Text>
      </View>
      <Button
        compact
        variant={needsReplan ? 'primary' : 'secondary'}
        label={t('plan.late.action')}
        onPress={onReplan}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.sunken,
  },
  late: { backgroundColor: colors.accentSoft },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
