import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../theme';

interface OptionRowProps {
  icon: IconName;
  label: string;
  isCurrent: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function OptionRow({ icon, label, isCurrent, busy, onPress }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isCurrent}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.current]}>
      <Icon name={icon} color="accent" />
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        isCurrent && <Icon name="check" color="accent" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.accent },
  label: { flex: 1 },
});
