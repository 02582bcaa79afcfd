import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

const INK = {
  primary: 'onAccent',
  secondary: 'ink',
  soft: 'accentDeep',
  quiet: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof INK;
  compact?: boolean;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  compact,
  icon,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const ink = INK[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={19} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: 15,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { paddingVertical: 9, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderColor: colors.hairline },
  soft: { backgroundColor: colors.sunken },
  quiet: {},
  label: { flexShrink: 1, textAlign: 'center' },
});
