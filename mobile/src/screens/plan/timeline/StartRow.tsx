import type { Clock, TripStart } from '@walkday/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../theme';
import { ClockCell } from './ClockCell';
import { COLUMN_GAP, RAIL_WIDTH, ROW_INSET } from './columns';

interface StartRowProps {
  clock: Clock;
  kind: TripStart['kind'];
  /** Absent once the walk has begun. */
  onPress?: () => void;
}

export const StartRow = memo(function Start({ clock, kind, onPress }: StartRowProps) {
  const { t } = useTranslation();
  const name = t(`plan.timeline.start.${kind === 'position' && !onPress ? 'chosen' : kind}`);
  const content = (
    <>
      <ClockCell clock={clock} />
      <View style={styles.rail}>
        <View style={styles.dot}>
          <Icon name="walk" size={17} color="onAccent" />
        </View>
      </View>
      <View style={styles.words}>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        {onPress && (
          <Text variant="label" color="accent">
            {t('plan.timeline.changeStart')}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={`${t('plan.timeline.changeStart')}: ${name}, ${clock}`}
      onPress={onPress}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    paddingHorizontal: ROW_INSET,
  },
  rail: { width: RAIL_WIDTH, marginRight: COLUMN_GAP, alignItems: 'center' },
  dot: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
