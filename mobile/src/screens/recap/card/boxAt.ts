import type { Rect } from '@walkday/core';
import type { ViewStyle } from 'react-native';

/** Puts a view where the layout has it. */
export const boxAt = ({ x, y, width, height }: Rect, scale: number) =>
  ({
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  }) satisfies ViewStyle;
