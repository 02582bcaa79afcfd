import type { LatLon } from '@walkday/core';

export interface MapLine {
  points: readonly LatLon[];
  estimated: boolean;
  /** `faint` for a leg that is behind the walker or after the present one. */
  tone: 'strong' | 'faint';
}

export interface MapPin extends LatLon {
  number: number;
  status: 'ahead' | 'reached' | 'skipped';
  isNext: boolean;
}

export interface MapRoute {
  lines: readonly MapLine[];
  pins: readonly MapPin[];
  start: LatLon | null;
}

export interface MapWalker extends LatLon {
  /** Degrees clockwise from north. */
  bearing: number;
}

/** The parts of the map, in points, that controls cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera = { padding: MapPadding; pitch: number; bearing: number } & (
  | { center: [lon: number, lat: number]; zoom: number; bounds?: never }
  | { bounds: [west: number, south: number, east: number, north: number]; center?: never }
);

export interface MapViewProps {
  /** A style or its address. Null draws on a plain background, as does a style that fails. */
  baseStyle: string | object | null;
  route: MapRoute;
  walker: MapWalker | null;
  /** The map moves whenever this changes. Null leaves it where the traveller put it. */
  camera: MapCamera | null;
  cameraMs: number;
  interactive: boolean;
  /** Shows the credits that the style itself carries, this far above the bottom edge. */
  creditsAt: number | null;
  onPress?: (point: LatLon) => void;
  onMovedByHand?: () => void;
  onBaseFailed?: () => void;
}

export const MAX_ZOOM = 18.5;
