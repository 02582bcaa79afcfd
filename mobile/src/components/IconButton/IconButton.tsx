import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: 'plain' | 'raised' | 'accent';
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = sizes.target,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...props}>
      <Icon
        name={icon}
        size={Math.round(size / 2)}
        color={color ?? (variant === 'accent' ? 'onAccent' : 'ink')}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: {},
  raised: { backgroundColor: colors.card, ...shadows.floating },
  accent: { backgroundColor: colors.accent, ...shadows.floating },
});
