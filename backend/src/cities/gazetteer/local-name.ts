import { foldName } from '@walkday/core';
import { distance } from 'fastest-levenshtein';
import { transliterate } from 'transliteration';
import { localeOf } from './areas';
import { simplified } from './han';
import type { GazetteerRow } from './rows';

/** The letters of a language, where its script alone would let its neighbours' names in. */
const ALPHABETS: Record<string, string> = {
  ru: 'а-яё',
  uk: 'а-щьюяєіїґ’',
  bg: 'а-ъьюя',
  sr: 'а-ик-шђјљњћџ',
  ar: '\\u0621-\\u064a',
  ja: '\\p{Script=Han}ヶ',
  ko: '\\p{Script=Hangul}',
  zh: '\\p{Script=Han}',
  yue: '\\p{Script=Han}',
};

/** Without these, the Russian spelling of a Ukrainian city would sound as close as its own. */
const UKRAINIAN_SOUNDS = { и: 'y', ї: 'i', г: 'h', Г: 'H' };

/**
 * The gazetteer marks no languages, so this is the name in the country's own letters that sounds
 * most like the main one. Where those letters are Latin, the main name is the best there is.
 */
export function guessLocalName({ name, otherNames, countryCode }: GazetteerRow): string {
  const { language, script = 'Latn' } = localeOf(countryCode);
  if (script === 'Latn') {
    return name;
  }
  const letters = new RegExp(`^[${ALPHABETS[language] ?? `\\p{Script=${script}}`} -]+$`, 'iu');
  const candidates = otherNames.filter(other => letters.test(other));
  const replace = language === 'uk' ? UKRAINIAN_SOUNDS : {};
  const soundOf = (text: string) => foldName(transliterate(text, { replace }));
  const sound = foldName(name);
  const inOwnCharacters = (other: string) =>
    Number((simplified(other) === other) === (script === 'Hans'));
  const [closest] = candidates
    .map(other => ({ other, gap: candidates.length > 1 ? distance(sound, soundOf(other)) : 0 }))
    .sort((a, b) => a.gap - b.gap || inOwnCharacters(b.other) - inOwnCharacters(a.other));
  return closest && script === 'Hans' ? simplified(closest.other) : (closest?.other ?? name);
}
