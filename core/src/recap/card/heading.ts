import { baselineOf, EMPTY, fittedText, merged, moved, stacked, textLines } from './block';
import type { Block, TextStyle } from './block';
import type { CardContent } from './cardTypes';
import type { Page } from './page';
import { textEms } from './textWidth';

/** The date in small capitals, with the imprint opposite. */
export function dateline({ date, imprint }: CardContent, { measure, type }: Page): Block {
  const style = { face: 'label', size: type.date, leading: 1.4, tracking: type.date / 8 } as const;
  const dateWidth = measure * 0.72;
  const name = textLines([imprint], measure - dateWidth, { ...style, ink: 'soft', align: 'right' });
  return merged(
    textLines([date], dateWidth, { ...style, ink: 'accent' }),
    moved(name, dateWidth, 0),
  );
}

/** The title as large as it can be, with the subtitle on its baseline if there is room. */
export function headline({ title, subtitle }: CardContent, { measure, type }: Page): Block {
  const large: TextStyle = { face: 'headline', size: type.title, ink: 'strong', leading: 1.16 };
  const small: TextStyle = { face: 'italic', size: type.subtitle, ink: 'soft', leading: 1.3 };
  const head = fittedText(title, measure, type.title * 1.45, large);

  const [line, ...more] = head.texts;
  const taken = line ? (textEms(line.text, 'headline') + 0.12) * line.size : measure;
  const fitsBeside = taken + textEms(subtitle, 'italic') * small.size <= measure;
  if (!line || !subtitle || more.length > 0 || !fitsBeside) {
    return stacked(0, head, fittedText(subtitle, measure, small.size * 1.7, small));
  }
  const beside = textLines([subtitle], measure - taken, small);
  return merged(
    { ...head, texts: [{ ...line, frame: { ...line.frame, width: taken } }] },
    moved(beside, taken, baselineOf(line) - baselineOf(beside.texts[0]!)),
  );
}

export function noteBlock({ note }: CardContent, { measure, type }: Page): Block {
  const style: TextStyle = { face: 'italic', size: type.note, ink: 'strong', leading: 1.32 };
  return note ? fittedText(note, measure, type.note * 2.7, style) : EMPTY;
}
