import type { ExpressionSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

// MapLibre can't resolve mapbox:// addresses, so the style names Mapbox's https ones.
const MAPBOX = 'https://api.mapbox.com';

const ATTRIBUTION = [
  '<a href="https://www.mapbox.com/about/maps/">© Mapbox</a>',
  '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap</a>',
  '<a href="https://apps.mapbox.com/feedback/">Improve this map</a>',
].join(' ');

const COLOURS = {
  land: '#FAF4E8',
  green: '#DDE2C2',
  water: '#C6D8D6',
  street: '#FFFCF6',
  streetEdge: '#E2D4BB',
  path: '#C9B797',
  building: '#EFE4D0',
  label: '#6B5B50',
};

const GREEN = ['park', 'grass', 'wood', 'scrub', 'cemetery', 'pitch'];
const MAIN_ROADS = ['motorway', 'trunk', 'primary', 'secondary'];
const STREETS = [
  ...MAIN_ROADS,
  ...MAIN_ROADS.map(name => `${name}_link`),
  ...['tertiary', 'tertiary_link', 'street', 'street_limited', 'pedestrian', 'service'],
];
const PATHS = ['path', 'track'];

const classIn = (classes: string[]): ExpressionSpecification => [
  'in',
  ['get', 'class'],
  ['literal', classes],
];

const surfaceLines = (classes: string[]): ExpressionSpecification => [
  'all',
  classIn(classes),
  ['==', ['geometry-type'], 'LineString'],
  ['!=', ['get', 'structure'], 'tunnel'],
];

const streetWidth = (edge: number): ExpressionSpecification => [
  'interpolate',
  ['exponential', 1.6],
  ['zoom'],
  12,
  ['case', classIn(MAIN_ROADS), 2 + edge, 0.5 + edge],
  18,
  ['case', classIn(MAIN_ROADS), 28 + edge, 14 + edge],
];

const from = (layer: string) => ({ source: 'streets', 'source-layer': layer });
const ROUNDED = { 'line-cap': 'round', 'line-join': 'round' } as const;
const LABEL_FONT = ['DIN Pro Regular', 'Arial Unicode MS Regular'];
const LABEL_PAINT = {
  'text-color': COLOURS.label,
  'text-halo-color': COLOURS.land,
  'text-halo-width': 1.5,
};

/** Our own look over the layers of the Mapbox Streets v8 tiles. */
export const creamStyle = (publicToken: string): StyleSpecification => ({
  version: 8,
  name: 'Cream',
  glyphs: `${MAPBOX}/fonts/v1/mapbox/{fontstack}/{range}.pbf?access_token=${publicToken}`,
  light: { color: '#FFFFFF', intensity: 0.2 },
  sources: {
    streets: {
      type: 'vector',
      tiles: [`${MAPBOX}/v4/mapbox.mapbox-streets-v8/{z}/{x}/{y}.mvt?access_token=${publicToken}`],
      maxzoom: 16,
      attribution: ATTRIBUTION,
    },
  },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': COLOURS.land } },
    {
      id: 'green',
      type: 'fill',
      ...from('landuse'),
      filter: classIn(GREEN),
      paint: { 'fill-color': COLOURS.green },
    },
    { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': COLOURS.water } },
    {
      id: 'waterways',
      type: 'line',
      ...from('waterway'),
      paint: { 'line-color': COLOURS.water, 'line-width': 2 },
    },
    {
      id: 'street-edges',
      type: 'line',
      ...from('road'),
      filter: surfaceLines(STREETS),
      layout: ROUNDED,
      paint: { 'line-color': COLOURS.streetEdge, 'line-width': streetWidth(2) },
    },
    {
      id: 'streets',
      type: 'line',
      ...from('road'),
      filter: surfaceLines(STREETS),
      layout: ROUNDED,
      paint: { 'line-color': COLOURS.street, 'line-width': streetWidth(0) },
    },
    {
      id: 'paths',
      type: 'line',
      ...from('road'),
      minzoom: 14,
      filter: surfaceLines(PATHS),
      paint: { 'line-color': COLOURS.path, 'line-width': 1.2, 'line-dasharray': [2, 2] },
    },
    {
      id: 'buildings',
      type: 'fill-extrusion',
      ...from('building'),
      minzoom: 15,
      filter: ['==', ['get', 'extrude'], 'true'],
      paint: {
        'fill-extrusion-color': COLOURS.building,
        'fill-extrusion-height': ['get', 'height'],
        'fill-extrusion-base': ['get', 'min_height'],
        'fill-extrusion-opacity': 0.85,
      },
    },
    {
      id: 'street-names',
      type: 'symbol',
      ...from('road'),
      minzoom: 14,
      filter: surfaceLines([...STREETS, ...PATHS]),
      layout: {
        'symbol-placement': 'line',
        // The local name is the one on the street sign.
        'text-field': ['get', 'name'],
        'text-font': LABEL_FONT,
        'text-size': 12,
      },
      paint: LABEL_PAINT,
    },
    {
      id: 'district-names',
      type: 'symbol',
      ...from('place_label'),
      maxzoom: 16,
      filter: classIn(['settlement', 'settlement_subdivision']),
      layout: {
        'text-field': ['coalesce', ['get', 'name_en'], ['get', 'name']],
        'text-font': LABEL_FONT,
        'text-size': 12,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
      },
      paint: LABEL_PAINT,
    },
  ],
});
