import { hasBreak, type Trip } from '@walkday/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { spacing } from '../../theme';
import type { PlanEdits } from './usePlanEdits';

const Tool = (props: ButtonProps) => (
  <Button compact variant="soft" style={styles.tool} {...props} />
);

interface PlanToolsProps {
  trip: Trip;
  edits: PlanEdits;
  /** Absent once the walk has begun. */
  onDay?: () => void;
}

export const PlanTools = memo(function Tools({ trip, edits, onDay }: PlanToolsProps) {
  const { t } = useTranslation();
  const hasStops = trip.stops.length > 0;
  return (
    <View style={styles.tools}>
      {onDay && <Tool icon="calendar-clock" label={t('plan.tools.day')} onPress={onDay} />}
      {hasStops && !hasBreak(trip) && (
        <Tool
          icon="plus"
          label={t('plan.tools.lunch')}
          aria-label={t('plan.tools.addLunch')}
          onPress={edits.addLunch}
        />
      )}
      {hasStops && onDay && (
        <Tool
          icon="auto-fix"
          variant={trip.orderIsTravellers ? 'primary' : 'soft'}
          label={t('plan.tools.bestOrder')}
          onPress={edits.bestOrder}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tool: { flexGrow: 1, maxWidth: '100%', gap: spacing.xs, paddingHorizontal: spacing.sm },
});
