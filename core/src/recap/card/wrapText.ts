import type { CardFace } from './cardTypes';
import { charactersOf, textEms } from './textWidth';

/** Scripts with no spaces break between characters, though never before closing punctuation. */
const WORD =
  /[\u2E80-\u9FFF\uF900-\uFAFF][\u3001\u3002\u30FC\u300D\u300F\uFF01\uFF09\uFF0C\uFF1F]* ?|[^ \u2E80-\u9FFF\uF900-\uFAFF]+ ?/g;

/** Line breaks and runs of spaces become one space. A no-break space stays. */
export const tidy = (text: string): string => text.replace(/[^\S\u00A0]+/g, ' ').trim();

interface Piece {
  text: string;
  /** With its trailing space, and without. */
  ems: number;
  inkEms: number;
}

const pieceOf = (text: string, face: CardFace): Piece => ({
  text,
  ems: textEms(text, face),
  inkEms: textEms(text.trimEnd(), face),
});

/** Text that is measured once, to be tried at many widths. */
export interface MeasuredText {
  longestWordEms: number;
  /** Lines of at most `ems`. Only a word longer than a line is split. */
  wrap: (ems: number) => string[];
}

export function measureText(text: string, face: CardFace): MeasuredText {
  const words = (text.match(WORD) ?? []).map(word => ({
    ...pieceOf(word, face),
    letters: null as Piece[] | null,
  }));
  const wrap = (ems: number) => {
    const lines: string[] = [];
    let used = Infinity;
    const add = (piece: Piece) => {
      if (piece.text !== ' ' && used + piece.inkEms > ems) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece.text;
      used += piece.ems;
    };
    for (const word of words) {
      if (word.inkEms <= ems) {
        add(word);
      } else {
        word.letters ??= charactersOf(word.text).map(letter => pieceOf(letter, face));
        word.letters.forEach(add);
      }
    }
    return lines.map(line => line.trimEnd());
  };
  return { longestWordEms: Math.max(0, ...words.map(word => word.inkEms)), wrap };
}

/** As few lines as will do, of even length, so that no word is left alone on the last. */
export function wrapEvenly({ wrap, longestWordEms }: MeasuredText, ems: number): string[] {
  let lines = wrap(ems);
  for (let tighter = ems * 0.95; lines.length > 1 && tighter >= longestWordEms; tighter *= 0.95) {
    const tried = wrap(tighter);
    if (tried.length > lines.length) {
      break;
    }
    lines = tried;
  }
  return lines;
}
