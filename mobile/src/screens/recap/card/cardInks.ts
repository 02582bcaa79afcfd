import type { CardInk, CardLayout } from '@walkday/core';
import type { SketchInks } from '../../../components/RouteSketch';
import { colors } from '../../../theme';

export type CardInks = Record<CardInk | 'ground' | 'rule', string> & { sketch?: SketchInks };

const DUSK = '#241A15';
const EMBER = '#F0B660';

export const CARD_INKS: Record<CardLayout['ground'], CardInks> = {
  paper: {
    ground: colors.card,
    strong: colors.ink,
    soft: colors.muted,
    accent: colors.accent,
    rule: colors.hairline,
  },
  dusk: {
    ground: DUSK,
    strong: colors.card,
    soft: '#DCCBB6',
    accent: EMBER,
    rule: '#54443A',
    sketch: { line: EMBER, number: DUSK, rim: DUSK, highlight: colors.card },
  },
};
