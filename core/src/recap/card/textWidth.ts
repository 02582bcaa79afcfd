import type { CardFace } from './cardTypes';

// A card is laid out before it is drawn, so text is measured from these tables. They err on the
// wide side, and more so for scripts that fall to whichever font the phone has.

const widths = (...rows: string[]) =>
  rows
    .join(' ')
    .split(' ')
    .map(width => Number(width) / 100);

/** Inter SemiBold, which is wider than the system fonts of both phones. */
const SANS = widths(
  '26 33 53 65 66 101 67 33 38 38 54 68 32 47 32 38 66 43 63 64 67 62 64 58 65 64 32 33',
  '68 68 68 55 100 73 66 74 73 61 59 75 75 28 58 71 57 93 76 77 65 78 66 66 67 74 73 103',
  '72 72 66 38 38 38 49 47 36 58 63 59 63 60 39 63 62 27 27 57 27 91 62 61 63 63 40 55',
  '36 62 59 84 57 59 57 46 36 46 68',
);

/** In ems, from the space to the tilde. */
const ASCII: Record<CardFace, number[]> = {
  headline: widths(
    '22 33 38 67 61 79 77 18 37 37 63 57 29 42 28 50 68 47 62 57 63 59 62 53 62 63 28 29',
    '52 57 52 54 92 74 71 71 80 67 62 77 86 41 52 80 64 93 78 80 70 80 76 61 70 76 72 107',
    '74 70 65 35 50 36 48 50 26 57 62 53 63 54 40 58 65 32 32 62 32 96 65 60 63 62 48 49',
    '39 63 57 84 56 58 50 41 29 41 64',
  ),
  italic: widths(
    '21 32 35 65 58 73 71 17 37 37 63 56 25 39 24 46 65 44 59 54 57 56 60 52 57 60 29 30',
    '52 56 52 49 89 65 67 65 75 63 60 71 79 38 37 71 56 85 71 77 66 77 69 58 59 71 63 96',
    '66 59 61 38 44 38 47 46 23 55 56 46 57 49 32 52 58 32 31 56 32 85 60 53 55 54 47 44',
    '38 59 49 75 59 51 50 40 33 40 63',
  ),
  label: SANS,
  small: SANS,
};

/** The first match wins. */
const OTHER_WIDTHS: [RegExp, number][] = [
  [/^[\u200B\u200E\u200F]$/, 0],
  [/[\u00B7\u2018\u2019\u0131\u02BB]/, 0.34],
  [/[\u00C6\u00E6\u0152\u0153\u2014\u2026ЖМФШЩЫЮ]/, 1.15],
  [/[жмфшщыю]/, 0.95],
  [/[\u00A0-\u052F\u2013\u201C\u201D]/, 0.7],
  [/[\u0590-\u05FF]/, 0.68],
  [/[سشصض]/, 1.15],
  [/[األإآرزدذو]/, 0.5],
  [/[\u0600-\u06FF]/, 0.76],
  [/[\u0E00-\u0EFF]/, 0.76],
  [/[\u2E80-\uD7AF\uF900-\uFAFF\uFF00-\uFFEF]/, 1.02],
];
const CAPITAL_WIDTH = 0.86;
const UNKNOWN_WIDTH = 1.35;
const KERNING_ALLOWANCE = 1.02;

/** What a reader sees as one character: a flag, a joined emoji, or a letter with its marks. */
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

export const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];

function emsOf(character: string, face: CardFace): number {
  const plain = ASCII[face][character.charCodeAt(0) - 32];
  if (plain !== undefined && character.length === 1) {
    return plain;
  }
  if (/[\uFE0F\u20E3]/.test(character)) {
    return UNKNOWN_WIDTH;
  }
  const letter = character.normalize('NFD').charCodeAt(0);
  const accented = ASCII[face][letter - 32];
  if (accented !== undefined) {
    return accented + 0.03;
  }
  const width = OTHER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? UNKNOWN_WIDTH;
  const vowelSigns = character.match(/\p{Mc}/gu)?.length ?? 0;
  const isCapital = character !== character.toLowerCase();
  return (isCapital ? Math.max(width, CAPITAL_WIDTH) : width) + vowelSigns * 0.5;
}

/** At least as wide as `text` will be drawn at a size of 1. */
export const textEms = (text: string, face: CardFace): number =>
  charactersOf(text).reduce((sum, one) => sum + emsOf(one, face), 0) * KERNING_ALLOWANCE;
