import type { PlaceKind } from '@walkday/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { chooseScene } from './chooseScene';
import { PALETTES } from './palettes';
import { sky } from './scenery';
import { band } from './shapes';
import { Sketchpad } from './Sketchpad';

export interface DrawingProps {
  kind: PlaceKind;
  /** The same seed always gives the same picture. */
  seed: string;
  /** Picks a scene that suits the place, such as a bridge or a pagoda. */
  title?: string;
}

/** Fills its parent. The scene is twice as wide as tall, so most frames crop only its sides. */
export const Drawing = memo(function DrawingView({ kind, seed, title = '' }: DrawingProps) {
  const pad = new Sketchpad(seed);
  const palette = pad.pick(PALETTES);
  const mirror = pad.pick([1, -1]);
  pad.paint('sky', band(0));
  sky(pad);
  chooseScene(pad, kind, title)(pad);
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-400 0 800 400"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}>
      <G transform={`scale(${mirror} 1)`}>
        {pad.layers.map(
          ({ ink, path }, index) =>
            path !== '' && <Path key={index} d={path} fill={palette[ink]} />,
        )}
      </G>
    </Svg>
  );
});
