import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import { colors } from '../../theme/tokens';
import { IMAGE_DENSITY } from './images';

export const PLAIN_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [{ id: 'plain', type: 'background', paint: { 'background-color': colors.sunken } }],
};

export const ROUTE_SOURCE = 'walk-route';
export const WALKER_SOURCE = 'walk-walker';

const ROUNDED = { 'line-cap': 'round', 'line-join': 'round' } as const;
const ALWAYS_SHOWN = { 'icon-allow-overlap': true, 'icon-ignore-placement': true } as const;

type Line = Extract<LayerSpecification, { type: 'line' }>;

const line = (id: string, shape: string, paint: Line['paint']): Line => ({
  id,
  type: 'line',
  source: ROUTE_SOURCE,
  filter: ['==', ['get', 'shape'], shape],
  layout: { ...ROUNDED, 'line-sort-key': ['case', ['get', 'strong'], 1, 0] },
  paint: {
    'line-color': ['case', ['get', 'strong'], colors.accent, '#D5A08C'],
    ...paint,
  },
});

const widthOf = (far: number, near: number): NonNullable<Line['paint']>['line-width'] => [
  'interpolate',
  ['linear'],
  ['zoom'],
  13,
  far,
  17,
  near,
];

/** Drawn over the whole base map, so that no building hides the way. */
export const ROUTE_LAYERS: LayerSpecification[] = [
  line('walk-casing', 'routed', { 'line-color': colors.card, 'line-width': widthOf(6, 12) }),
  line('walk-routed', 'routed', { 'line-width': widthOf(3.5, 7) }),
  line('walk-estimated', 'estimated', { 'line-width': widthOf(3, 5), 'line-dasharray': [1.2, 2] }),
  {
    id: 'walk-start',
    type: 'circle',
    source: ROUTE_SOURCE,
    filter: ['==', ['get', 'shape'], 'start'],
    paint: {
      'circle-radius': 7,
      'circle-color': colors.ink,
      'circle-stroke-color': colors.card,
      'circle-stroke-width': 3,
    },
  },
  {
    // Discs and digits share one layer, so that a pin on top also covers the number beneath it.
    id: 'walk-pins',
    type: 'symbol',
    source: ROUTE_SOURCE,
    filter: ['==', ['get', 'shape'], 'pin'],
    layout: {
      ...ALWAYS_SHOWN,
      'icon-image': ['get', 'image'],
      'icon-size': ['/', ['get', 'scale'], IMAGE_DENSITY],
      'icon-offset': [
        'match',
        ['get', 'side'],
        'left',
        ['literal', [-4.3 * IMAGE_DENSITY, 0]],
        'right',
        ['literal', [4.3 * IMAGE_DENSITY, 0]],
        ['literal', [0, 0]],
      ],
      'symbol-sort-key': ['get', 'order'],
    },
  },
];

export const WALKER_LAYERS: LayerSpecification[] = [
  {
    id: 'walk-walker-halo',
    type: 'circle',
    source: WALKER_SOURCE,
    paint: {
      'circle-radius': 34,
      'circle-color': colors.ink,
      'circle-opacity': 0.12,
      'circle-pitch-alignment': 'map',
    },
  },
  {
    id: 'walk-walker',
    type: 'symbol',
    source: WALKER_SOURCE,
    layout: {
      ...ALWAYS_SHOWN,
      'icon-image': 'walker',
      'icon-size': 1.25 / IMAGE_DENSITY,
      'icon-rotate': ['get', 'bearing'],
      'icon-rotation-alignment': 'map',
      'icon-pitch-alignment': 'map',
    },
  },
];
