export const colors = {
  page: '#FAF4E8',
  card: '#FFFCF6',
  sunken: '#EFE4D0',
  hairline: '#E6D9C2',
  ink: '#2B211B',
  muted: '#6B5B50',
  /** Outlines of controls, at 3:1 against the page. Too faint for text. */
  outline: '#968574',
  accent: '#B0452A',
  accentDeep: '#8C351F',
  accentSoft: '#F6E1D5',
  onAccent: '#FFFCF6',
  /** Never for text. */
  sun: '#DE9B32',
  open: '#4F6439',
  scrim: 'rgba(43, 33, 27, 0.45)',
} as const;
export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 18 } as const;

export const radii = { sm: 12, md: 16, card: 22, sheet: 30, pill: 999 } as const;

export const sizes = { target: 44, field: 52, thumbnail: 54, tabBar: 56 } as const;

export const shadows = {
  low: { boxShadow: '0 2px 6px rgba(43, 33, 27, 0.06)' },
  raised: { boxShadow: '0 8px 20px rgba(43, 33, 27, 0.07)' },
  floating: { boxShadow: '0 10px 30px rgba(43, 33, 27, 0.13)' },
} as const;
