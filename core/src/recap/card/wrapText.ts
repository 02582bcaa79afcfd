import type { CardFace } from './cardTypes';
import { charactersOf, textEms } from './textWidth';

/** Scripts with no spaces break between characters, though never before closing punctuation. */
const WORD =
  /[\u2E80-\u9FFF\uF900-\uFAFF][\u3001\u3002\u30FC\u300D\u300F\uFF01\uFF09\uFF0C\uFF1F]* ?|[^ \u2E80-\u9FFF\uF900-\uFAFF]+ ?/g;

/** Line breaks and runs of spaces become one space. A no-break space stays. */
export const tidy = (text: string): string => text.replace(/[^\S\u00A0]+/g, ' ').trim();

const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

export const longestWordEms = (text: string, face: CardFace): number =>
  Math.max(0, ...wordsOf(text).map(word => textEms(word.trimEnd(), face)));

/** Breaks text into lines of at most `ems`. Only a word longer than a line is split. */
export function wrapText(text: string, face: CardFace, ems: number): string[] {
  const pieces = wordsOf(text).flatMap(word =>
    textEms(word.trimEnd(), face) > ems ? charactersOf(word) : [word],
  );
  const lines: string[] = [];
  let used = Infinity;
  for (const piece of pieces) {
    if (piece !== ' ' && used + textEms(piece.trimEnd(), face) > ems) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += textEms(piece, face);
  }
  return lines.map(line => line.trimEnd());
}

/** As few lines as `wrapText` gives, of even length, so that no word is left alone on the last. */
export function wrapEvenly(text: string, face: CardFace, ems: number): string[] {
  let lines = wrapText(text, face, ems);
  const longestWord = longestWordEms(text, face);
  for (let tighter = ems * 0.95; lines.length > 1 && tighter >= longestWord; tighter *= 0.95) {
    const tried = wrapText(text, face, tighter);
    if (tried.length > lines.length) {
      break;
    }
    lines = tried;
  }
  return lines;
}
