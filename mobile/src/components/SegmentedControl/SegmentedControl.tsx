import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.chosen]}>
          <Text
            variant="label"
            maxScale={1.5}
            color={option.value === value ? 'ink' : 'muted'}
            style={styles.label}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.sheet,
    backgroundColor: colors.sunken,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
  },
  chosen: { backgroundColor: colors.card, ...shadows.low },
  label: { textAlign: 'center' },
});
