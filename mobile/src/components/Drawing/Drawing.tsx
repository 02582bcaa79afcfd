import type { PlaceKind } from '@walkday/core';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { colors } from '../../theme';

export interface DrawingProps {
  kind: PlaceKind;
  /** The same seed always gives the same picture. */
  seed: string;
}

/** Fills its parent, whatever its shape. */
export function Drawing({ seed }: DrawingProps) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 400 400"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}>
      <Rect width={400} height={400} fill={colors.accentSoft} />
      <Circle cx={100 + seed.length * 8} cy={200} r={70} fill={colors.sun} />
    </Svg>
  );
}
