import type { OpeningRule } from '../../model/place';
import { readClauses } from './clauses';
import { isClosedUntilFurtherNotice } from './closure';
import { UncertainHours } from './model';
import { readPhrases } from './phrases';
import { rulesFrom } from './rules';
import { buildSchedule } from './schedule';
import { readStatements } from './statements';
import { keepOwnHours } from './subjects';
import { normalise, tokenize } from './tokenize';

/** Twice the longest real text seen. Anything longer is prose, and its hours are unknown. */
export const MAX_HOURS_TEXT_LENGTH = 600;

export interface ParsedHours {
  /** Empty when the hours can't be read with certainty. */
  rules: OpeningRule[];
  closedUntilFurtherNotice: boolean;
  /** Why a text gave no rules, for whoever extends the reader. */
  doubt?: string;
}

/** Reads opening hours as people write them in English. Wrong hours are worse than none. */
export function parseOpeningHours(text: string): ParsedHours {
  if (text.length > MAX_HOURS_TEXT_LENGTH) {
    return { rules: [], closedUntilFurtherNotice: false, doubt: 'the text is too long' };
  }
  const plainText = normalise(text);
  if (isClosedUntilFurtherNotice(plainText)) {
    return { rules: [], closedUntilFurtherNotice: true };
  }
  try {
    const phrases = readPhrases(keepOwnHours(tokenize(plainText)));
    const rules = rulesFrom(buildSchedule(readStatements(readClauses(phrases))));
    return { rules, closedUntilFurtherNotice: false };
  } catch (error) {
    if (error instanceof UncertainHours) {
      return { rules: [], closedUntilFurtherNotice: false, doubt: error.message };
    }
    throw error;
  }
}
