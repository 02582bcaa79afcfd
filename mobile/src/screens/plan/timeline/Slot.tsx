import { createContext, memo, useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { GLIDE, type DragControls } from './useStopDrag';

interface SlotProps {
  rowKey: string;
  top: number;
  /** False while rows are first being measured, when a new `top` is a correction and not a move. */
  glides: boolean;
  raised: boolean;
  drag: DragControls;
  onHeight: (rowKey: string, height: number) => void;
  children: ReactElement;
}

/** A row's element is made anew at each step of a drag, mostly with the same props. */
const isSameSlot = (
  { children: row, ...slot }: SlotProps,
  { children: newRow, ...newSlot }: SlotProps,
) =>
  shallowEqual(slot, newSlot) && row.type === newRow.type && shallowEqual(row.props, newRow.props);

const RowContext = createContext<ReactElement | null>(null);
const Row = () => useContext(RowContext);

interface FrameProps extends Pick<SlotProps, 'rowKey' | 'raised' | 'drag' | 'onHeight'> {
  restingTop: SharedValue<number>;
}

/** An animated view is costly to render, so its row reaches it by context and its place by value. */
const Frame = memo(function RowFrame({ rowKey, raised, drag, restingTop, onHeight }: FrameProps) {
  const { heldKey, heldTop } = drag;
  // A style that read `heldTop` itself would be written to every row on every frame of a drag.
  const top = useDerivedValue(() => (heldKey.get() === rowKey ? heldTop.get() : restingTop.get()));
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    onHeight(rowKey, nativeEvent.layout.height);
  return (
    <Animated.View
      testID="plan-row"
      onLayout={onLayout}
      style={[styles.slot, raised && styles.raised, position]}>
      <Row />
    </Animated.View>
  );
});

/**
 * Holds one row at `top`. Rows are placed by transform alone, so a drop changes no layout and can't
 * flicker, and every new order glides into place.
 */
export const Slot = memo(function RowSlot({ top, glides, children, ...frame }: SlotProps) {
  const restingTop = useSharedValue(top);
  useEffect(() => {
    restingTop.set(glides ? withTiming(top, GLIDE) : top);
  }, [glides, restingTop, top]);
  return (
    <RowContext value={children}>
      <Frame {...frame} restingTop={restingTop} />
    </RowContext>
  );
}, isSameSlot);

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, left: 0, right: 0 },
  raised: { zIndex: 1 },
});
