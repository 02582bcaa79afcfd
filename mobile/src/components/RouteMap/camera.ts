import type { LatLon } from '@walkday/core';
import { positionNear } from '../../device/map/features';
import type { MapCamera, MapPadding, MapWalker } from '../../device/map/mapTypes';
import type { Size } from '../../hooks/useLayoutSize';

/** The heights at the top and the bottom of a map that controls cover. */
export type Covered = Pick<MapPadding, 'top' | 'bottom'>;

const CLOSE_UP = { zoom: 17, pitch: 60 };
const PIN_MARGIN = 22;
/** Also clears the credits, and the rounded corners of a frame. */
const MARGIN = 38;
/** About 100 m, so that one stop doesn't fill the map. */
const SMALLEST_SPAN_DEGREES = 0.001;
const SMALLEST_VIEW = 60;
/** The walker stands low on the map, to show more of the way ahead than behind. */
const LOOK_AHEAD_SHARE = 0.5;

/** A renderer refuses to move when padding leaves it no room, as large text on a small phone can. */
function paddingWithin({ height }: Size, top: number, bottom: number): MapPadding {
  const share = Math.max(0, Math.min(1, (height - SMALLEST_VIEW) / (top + bottom)));
  return { top: top * share, bottom: bottom * share, left: MARGIN, right: MARGIN };
}

export function overviewOf(points: readonly LatLon[], size: Size, covered: Covered): MapCamera {
  const positions = points.map(point => positionNear(point, points[0] ?? point));
  const span = (axis: 0 | 1) => {
    const values = positions.map(position => position[axis]);
    const least = values.reduce((one, other) => Math.min(one, other));
    const most = values.reduce((one, other) => Math.max(one, other));
    const spare = Math.max(0, SMALLEST_SPAN_DEGREES - (most - least) / 2);
    return [least - spare, most + spare] as const;
  };
  const [west, east] = span(0);
  const [south, north] = span(1);
  return {
    bounds: [west, south, east, north],
    padding: paddingWithin(size, covered.top + PIN_MARGIN, covered.bottom + MARGIN),
    pitch: 0,
    bearing: 0,
  };
}

export function closeUpOf(walker: MapWalker, size: Size, { top, bottom }: Covered): MapCamera {
  const lookAhead = Math.max(0, size.height - top - bottom) * LOOK_AHEAD_SHARE;
  return {
    ...CLOSE_UP,
    center: [walker.lon, walker.lat],
    bearing: walker.bearing,
    padding: paddingWithin(size, top + lookAhead, bottom),
  };
}
