import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const INK = { plain: 'ink', good: 'open', warning: 'accentDeep' } as const;

export interface TagProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof INK;
  numberOfLines?: number;
}

/** A fact in a pill. Unlike a Chip, it can't be pressed. */
export function Tag({ label, icon, tone = 'plain', numberOfLines }: TagProps) {
  return (
    <View style={[styles.tag, tone === 'warning' && styles.warning]}>
      {icon && <Icon name={icon} size={15} color={INK[tone]} />}
      <Text variant="caption" color={INK[tone]} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.sunken,
  },
  warning: { backgroundColor: colors.accentSoft },
  label: { flexShrink: 1, fontWeight: '600' },
});
