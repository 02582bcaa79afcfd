import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { colors } from '../../../theme';
import { COLUMN_GAP, RAIL_WIDTH, ROW_INSET, useClockWidth } from './columns';

export const LEG_HEIGHT = 20;
const DASHES = [0, 1, 2];

interface LegRowProps {
  text: string;
  /** As an estimated leg is on the map. */
  dashed: boolean;
  faint: boolean;
}

const Rail = memo(function Line({ dashed, faint }: Omit<LegRowProps, 'text'>) {
  const marginLeft = useClockWidth();
  return (
    <View style={[styles.rail, { marginLeft }]}>
      {(dashed ? DASHES : [0]).map(dash => (
        <View key={dash} style={[styles.line, faint && styles.faint]} />
      ))}
    </View>
  );
});

/** The stretch of the rail between two rows. */
export const LegRow = memo(function Leg({ text, dashed, faint }: LegRowProps) {
  return (
    <View style={styles.row}>
      <Rail dashed={dashed} faint={faint} />
      <Text testID="plan-leg" variant="caption" color="muted" maxScale={1.6} style={styles.text}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: COLUMN_GAP,
    minHeight: LEG_HEIGHT,
    paddingHorizontal: ROW_INSET,
  },
  rail: { width: RAIL_WIDTH, alignSelf: 'stretch', alignItems: 'center', gap: 3 },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.accent },
  faint: { backgroundColor: colors.outline },
  text: { flex: 1 },
});
