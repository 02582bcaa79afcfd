import { decodeHTML } from 'entities';

const withoutTags = (html: string): string =>
  html.replace(/<\/?(?:br|p|li|div|td)\b[^<>]*>/gi, ' ').replace(/<\/?[a-z][^<>]*>/gi, '');

/** Text as a card shows it: no tags, entities, bold marks or odd spacing. */
export function plainText(html: string): string {
  // Editors also leave tags that were escaped by mistake.
  return withoutTags(decodeHTML(withoutTags(html)))
    .normalize('NFC')
    .replace(/'{2,}|\[\[|\]\]|\{\{|\}\}|[\u200b\u200e\u200f\u00ad\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/\( ?\)|\[\]/g, '')
    .replace(/ +([,.;](?: |$))/g, '$1')
    .replace(/ {2}/g, ' ')
    .trim();
}

const SENTENCE_END = /(?<!\b(?:St|Sts|Mt|Dr|Mr|Mrs|No|ca|lit|[A-Zc]))[.!?]["”)]?(?= [^a-z]|$)/g;

export function firstSentence(text: string): string {
  const [end] = text.matchAll(SENTENCE_END);
  return end ? text.slice(0, end.index + end[0].length) : text;
}

/** As many whole sentences as fit, or else the first one cut at a word. */
export function shorten(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const lastEnd = [...text.slice(0, maxLength + 2).matchAll(SENTENCE_END)]
    .map(end => end.index + end[0].length)
    .findLast(end => end <= maxLength);
  return lastEnd
    ? text.slice(0, lastEnd)
    : `${text.slice(0, maxLength).replace(/[,;:]? \S*$|.$/, '')}…`;
}
