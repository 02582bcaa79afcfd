import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../../components/Icon';
import { sizes } from '../../../theme';
import { RAIL_WIDTH } from './columns';
import type { DragControls } from './useStopDrag';

/** Hidden from screen readers, which get Move up and Move down on the row. */
export const DragHandle = memo(function Handle(props: { rowKey: string; drag: DragControls }) {
  const { rowKey, drag } = props;
  const gesture = useMemo(() => drag.gestureFor(rowKey), [drag, rowKey]);
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon name="drag-horizontal-variant" color="muted" />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  handle: { width: sizes.target, alignItems: 'center', paddingTop: (RAIL_WIDTH - 22) / 2 },
});
