import type { CardDesign, CardSize } from '../../model/recap';
import type { CardContent, CardLayout } from './cardTypes';
import { coverDesign } from './coverDesign';
import { journalDesign } from './journalDesign';
import { pageOf } from './page';
import { routeDesign } from './routeDesign';
import { charactersOf } from './textWidth';
import { tidy } from './wrapText';

const DESIGNS = { cover: coverDesign, journal: journalDesign, route: routeDesign };

const TIGHTNESS = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3];

/** Keeps whole characters, and marks what it leaves out. */
export function shortened(text: string, most: number): string {
  const characters = charactersOf(tidy(text));
  return characters.length > most ? `${characters.slice(0, most - 1).join('')}…` : tidy(text);
}

/** Far beyond any real name. */
const MOST_NAME_CHARACTERS = 120;

/** Places everything on a card of at least one stop. Wordy cards are set in smaller type until they fit. */
export function layoutCard(content: CardContent, design: CardDesign, size: CardSize): CardLayout {
  const tidied: CardContent = {
    ...content,
    title: tidy(content.title),
    subtitle: tidy(content.subtitle),
    note: tidy(content.note),
    stopNames: content.stopNames.map(name => shortened(name, MOST_NAME_CHARACTERS)),
  };
  for (const tightness of TIGHTNESS) {
    const layout = DESIGNS[design](tidied, pageOf(size, tightness));
    if (layout) {
      return layout;
    }
  }
  throw new Error(`The ${design} card has no room for its text`);
}
