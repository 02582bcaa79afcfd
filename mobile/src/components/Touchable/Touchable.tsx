import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PRESSED_SCALE, sizes } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and a pressed look. */
export function Touchable({ style, role = 'button', disabled, ...props }: TouchableProps) {
  const reducedMotion = useReducedMotion();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !reducedMotion && styles.shrunk,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.82 },
  shrunk: { transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: 0.42 },
});
