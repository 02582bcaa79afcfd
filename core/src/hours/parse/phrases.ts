import { certain, shapeOf, type Token } from './model';

export interface Phrase {
  tokens: Token[];
  /** The strongest sign between it and the phrase before. */
  after: 'comma' | 'bracket' | 'stop';
}

function split(tokens: Token[]): Phrase[] {
  const shape = shapeOf(tokens);
  const phrases: Phrase[] = [];
  for (const { index = 0, 0: whole, 1: signs = '', 2: words = '' } of shape.matchAll(
    /([,;()]*)([^,;()]+)/g,
  )) {
    if (!/^[?DS]*~[?~DS]*$/.test(words)) {
      certain(!/[?!~]/.test(words), 'it has words that are not understood, or that cast doubt');
      phrases.push({
        tokens: tokens.slice(index + signs.length, index + whole.length),
        after: signs.includes(';') ? 'stop' : /[()]/.test(signs) ? 'bracket' : 'comma',
      });
    }
  }
  return phrases;
}

/** Days or dates with no time of their own, as in "Tu, Th 10-5" or "10-5 (Apr-Oct)". */
const isLoose = ({ tokens }: Phrase) => /^[DS]+(E[DS]+)?$/.test(shapeOf(tokens));

/** Which neighbour a loose phrase belongs to. */
function sideOf(loose: Phrase, previous: string, next: Phrase | undefined, seasonsLead: boolean) {
  const shape = shapeOf(loose.tokens);
  const kind = shape.includes('D') ? 'D' : 'S';
  const before = loose.after === 'stop' ? '' : previous;
  const nextShape = shapeOf(next?.tokens ?? []);
  // A heading on a line of its own still leads into the next line.
  const isHeading = before === '' && !nextShape.includes(kind);
  const following = next?.after !== 'stop' || isHeading ? nextShape : '';
  const continuesList = loose.after === 'comma' && /[DS]$/.test(before);
  if (continuesList && /[XE][DS]+$/.test(before)) {
    const startsHours = /^S*H/.test(following) && !following.includes('D') && kind === 'D';
    const isHoliday = loose.tokens.every(token => token.kind === 'days' && token.days === 0);
    certain(isHoliday || !/^D+H/.test(following), 'these days may be closed or open');
    return startsHours && !isHoliday && !/^D+E/.test(before) ? 'next' : 'previous';
  }
  if (continuesList && before.endsWith(kind)) {
    certain(!new RegExp(`^${kind}+H`).test(following), 'these may go with either hours');
    return 'previous';
  }
  const fitsPrevious = /[HTB]/.test(before) && !before.includes(kind);
  const fitsNext = following !== '' && !/^[XL]/.test(following);
  if (fitsPrevious && fitsNext && !following.startsWith(kind)) {
    return kind === 'S' && seasonsLead ? 'next' : 'previous';
  }
  if (fitsPrevious && (!fitsNext || loose.after === 'bracket')) {
    return 'previous';
  }
  certain(fitsNext, 'days or dates are named with no hours');
  return 'next';
}

/** Splits at punctuation, then gives each loose phrase to the one that it belongs to. */
export function readPhrases(tokens: Token[]): Phrase[] {
  const seasonsLead = /^[^H]*S/.test(shapeOf(tokens));
  const queue = split(tokens);
  const phrases: Phrase[] = [];
  for (let phrase; (phrase = queue.shift());) {
    const [previous, next] = [phrases.at(-1), queue[0]];
    const side =
      isLoose(phrase) && sideOf(phrase, shapeOf(previous?.tokens ?? []), next, seasonsLead);
    if (!side) {
      phrases.push(phrase);
    } else if (side === 'previous') {
      previous?.tokens.push(...phrase.tokens);
    } else if (next) {
      queue[0] = { tokens: [...phrase.tokens, ...next.tokens], after: phrase.after };
    }
  }
  return phrases;
}
