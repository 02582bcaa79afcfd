import { foldName } from '@walkday/core';
import { distance } from 'fastest-levenshtein';
import { transliterate } from 'transliteration';
import { localeOf } from './areas';
import type { GazetteerRow } from './rows';

/** The letters of a language, where its script alone would let its neighbours' names in. */
const ALPHABETS: Record<string, string> = {
  ru: 'а-яё',
  uk: 'а-щьюяєіїґ’',
  bg: 'а-ъьюя',
  sr: 'а-ик-шђјљњћџ',
  ar: '\\u0621-\\u064a',
  ja: '\\p{Script=Han}\\p{Script=Hiragana}ヶ',
  ko: '\\p{Script=Hangul}',
  zh: '\\p{Script=Han}',
  yue: '\\p{Script=Han}',
};

const soundOf = (name: string) => foldName(transliterate(name));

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
  const sound = soundOf(name);
  const [closest] = otherNames
    .filter(other => letters.test(other))
    .map(other => ({ other, gap: distance(sound, soundOf(other)) }))
    .sort((a, b) => a.gap - b.gap);
  return closest?.other ?? name;
}
