import type { CardMap, Rect } from '@walkday/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../theme';
import { boxAt } from './boxAt';

const GRID_STEP = 78;
const CORNER_RADIUS = 14;

function gridOver({ x, y, width, height }: Rect): string {
  const marks = (length: number) =>
    Array.from(
      { length: Math.ceil(length / GRID_STEP) },
      (_, index) => (length % GRID_STEP || GRID_STEP) / 2 + index * GRID_STEP,
    );
  return [
    ...marks(width).map(across => `M${x + across} ${y}v${height}`),
    ...marks(height).map(down => `M${x} ${y + down}h${width}`),
  ].join('');
}

const bracket = ({ x, y, width, height }: Rect) => `M${x} ${y}v${height}h${width}v${-height}`;

const needle = ({ x, y, width, height }: Rect) =>
  `M${x + width / 2} ${y}l${width / 2} ${height}l${-width / 2} ${-height / 4}l${-width / 2} ${height / 4}z`;

/** The paper of the route design's map: its grid, scale and north, and the threads to its pictures. */
export function MapGround({ map, scale }: { map: CardMap; scale: number }) {
  const { panel, leaders, scaleBar, northArrow } = map;
  if (!panel) {
    return null;
  }
  const { x, y, width, height } = panel;
  const threads = leaders.map(({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`).join('');
  return (
    <View style={[styles.ground, boxAt(panel, scale), { borderRadius: CORNER_RADIUS * scale }]}>
      <Svg width={width * scale} height={height * scale} viewBox={`${x} ${y} ${width} ${height}`}>
        <Path d={gridOver(panel)} stroke={colors.outline} strokeOpacity={0.16} strokeWidth={1.5} />
        {threads !== '' && <Path d={threads} stroke={colors.muted} strokeWidth={3} />}
        {scaleBar && (
          <Path d={bracket(scaleBar)} fill="none" stroke={colors.muted} strokeWidth={2.5} />
        )}
        {northArrow && <Path d={needle(northArrow)} fill={colors.muted} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { overflow: 'hidden', backgroundColor: colors.sunken },
});
