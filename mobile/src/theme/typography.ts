import type { TextStyle } from 'react-native';
import { fonts } from './fonts';

const headline = (fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: fonts.headline,
  fontSize,
  lineHeight,
  letterSpacing: -fontSize / 80,
});

const body = (fontSize: number, lineHeight: number, fontWeight: '400' | '600'): TextStyle => ({
  fontFamily: fonts.body,
  fontSize,
  lineHeight,
  fontWeight,
});

export const typography = {
  display: headline(32, 38),
  title: headline(26, 31),
  heading: headline(22, 27),
  name: headline(17, 22),
  localName: { fontFamily: fonts.italic, fontSize: 15, lineHeight: 20 },
  body: body(15, 22, '400'),
  strong: body(15, 20, '600'),
  detail: body(14, 19, '400'),
  label: body(14, 19, '600'),
  caption: body(12, 16, '400'),
  eyebrow: { ...body(11, 16, '600'), letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
