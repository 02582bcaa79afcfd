import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` where only one of a group can be chosen. */
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, selected, onPress, icon, role = 'checkbox' }: ChipProps) {
  const ink = selected ? 'onAccent' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 9,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.sunken,
  },
  selected: { backgroundColor: colors.ink },
  label: { flexShrink: 1 },
});
