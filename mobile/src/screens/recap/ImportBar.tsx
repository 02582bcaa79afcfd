import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { ImportProgress } from '../../store/recap/photos';
import { colors, radii, shadows, spacing } from '../../theme';

/** Floats over the foot of the screen while photos are added. */
export function ImportBar({ position, count }: ImportProgress) {
  const { t } = useTranslation();
  const label = t('recap.adding.progress', { position, count });
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={position - 1}
      style={styles.bar}>
      <Text variant="label">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${((position - 0.5) / count) * 100}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.sm,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.sunken },
  done: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
});
