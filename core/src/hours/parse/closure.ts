import { MONTH, WEEKDAY } from './dates';

const WHOLE_PLACE = '(?:(?:the )?(?:museum|building|site|house|gallery|castle|park) )?(?:is )?';
const FOR_NOW = '(?:currently|temporarily|permanently|indefinitely|now)';
const WORKS =
  '(?:renovat|refurbish|restor|repair|re-?construct|construct|redevelop|remodel|rebuild)';
const YEAR = '(?:19|20)\\d\\d\\b(?!-\\d)';

/** At the start of a sentence, so that "tower closed for repairs" isn't taken for the whole place. */
const LASTING_CLOSURE = new RegExp(
  `(?:^|[.;(\\n] ?|, )(?:note: )?${WHOLE_PLACE}(?:` +
    [
      `${FOR_NOW} closed(?! (?:on |at |for lunch|${WEEKDAY}))`,
      `closed ${FOR_NOW}`,
      'closed (?:down|to the public|to visitors)(?=$|[.;)])',
      `closed (?:for|due to|during|because of) [a-z ]*?${WORKS}`,
      `(?:currently )?(?:under|undergoing) [a-z ]*?${WORKS}[a-z ]*(?:,| and) closed(?=$|[.;)])`,
      `closed(?: (?:for|due to|to) [a-z ]+)? until further notice`,
      `closed (?:until|till|since|as of)[a-z\\d -]* ${YEAR}`,
    ].join('|') +
    ')([^.;]*)',
);
const RECURS = new RegExp(
  `\\b(?:every|each|annually|(?:on|in) (?:${WEEKDAY}|${MONTH}(?! \\d{4})))`,
);

/** Whether normalised text says that the place is shut for works, or for good. */
export function isClosedUntilFurtherNotice(text: string): boolean {
  const [match, rest = ''] = LASTING_CLOSURE.exec(text) ?? [];
  return match !== undefined && !RECURS.test(rest);
}
