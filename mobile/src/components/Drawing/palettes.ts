export type Ink =
  | 'sky'
  | 'haze'
  | 'sun'
  | 'far'
  | 'ground'
  | 'pale'
  | 'wall'
  | 'roof'
  | 'shade'
  | 'leaf'
  | 'forest'
  | 'water';
export type Palette = Record<Ink, string>;

const PEACH: Palette = {
  sky: '#F7D3A6',
  haze: '#FAE2C1',
  sun: '#E2A23E',
  far: '#E7B183',
  ground: '#D9B98C',
  pale: '#FCF0DC',
  wall: '#CF7C50',
  roof: '#B0452A',
  shade: '#7A2F1C',
  leaf: '#93904F',
  forest: '#4F6439',
  water: '#7FA39B',
};

/** Hours of the day, all in the app's own family of colours. */
export const PALETTES: readonly [Palette, ...Palette[]] = [
  PEACH,
  {
    ...PEACH,
    sky: '#EBD6B0',
    haze: '#F2E2C2',
    sun: '#D9683F',
    far: '#D3BF93',
    ground: '#C7A677',
    wall: '#DDA253',
    roof: '#B8642F',
    shade: '#6E3A22',
  },
  {
    ...PEACH,
    sky: '#C9DAD0',
    haze: '#E1E8D8',
    sun: '#F0BE5C',
    far: '#A6C0B2',
    wall: '#DB9468',
    roof: '#B0452A',
    shade: '#6F3323',
    leaf: '#7F9559',
    forest: '#3F5B3E',
    water: '#5F8F8B',
  },
  {
    ...PEACH,
    sky: '#EDB49B',
    haze: '#F5CDB2',
    sun: '#FCEBC5',
    far: '#D9947F',
    wall: '#B85C43',
    roof: '#8C3A2B',
    shade: '#54261F',
    leaf: '#7D7A4A',
    forest: '#434F35',
    water: '#6F8C8E',
  },
  {
    ...PEACH,
    sky: '#F2C56F',
    haze: '#F7D996',
    sun: '#FCF3DC',
    far: '#E0A655',
    wall: '#C5683C',
    roof: '#9A3D24',
    shade: '#612819',
    leaf: '#838543',
    forest: '#465A33',
    water: '#6B978F',
  },
  {
    ...PEACH,
    sky: '#A9C4C6',
    haze: '#CBD9D0',
    sun: '#FBE9BF',
    far: '#8CADAE',
    wall: '#E3B580',
    roof: '#BC5B38',
    shade: '#653626',
    leaf: '#7B9160',
    forest: '#3C5743',
    water: '#4F7F83',
  },
];
