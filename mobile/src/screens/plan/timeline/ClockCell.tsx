import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme';
import { CLOCK_MAX_SCALE, useClockWidth } from './columns';

/** The timeline's first column. */
export function ClockCell({ clock, color }: { clock: string; color?: ColorName }) {
  const width = useClockWidth();
  return (
    <Text
      variant="label"
      color={color}
      maxScale={CLOCK_MAX_SCALE}
      style={[styles.clock, { width }]}>
      {clock}
    </Text>
  );
}

const styles = StyleSheet.create({ clock: { fontVariant: ['tabular-nums'] } });
