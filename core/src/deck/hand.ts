import type { SwipeDecision } from '../model/decision';
import type { Place } from '../model/place';
import { verdictOf, type Standing, type Verdict } from './decisionLog';
import { matchesFilters, type DeckFilters } from './filters';
import { deckOrder } from './order';

/** The top card and those ready under it. */
export const HAND_SIZE = 3;

export interface DeckTable {
  places: readonly Place[];
  filters: DeckFilters;
  standing: Standing;
}

export interface Hand extends DeckTable {
  /** Every place that passes the filters, decided or not, in the order of dealing. */
  order: readonly Place[];
  /** Undecided places, top first. Undo can pile up more than `HAND_SIZE`. */
  cards: readonly Place[];
  /** How many of the deck's places are decided, and how many it has. */
  seen: number;
  total: number;
  /** What just became of the top card, if anything: it left, or it came back. */
  move: { kind: 'left' | 'returned'; place: Place; verdict: Verdict } | null;
}

function decisionTakenBack(before: Standing, after: Standing): SwipeDecision | undefined {
  return before.size === after.size + 1
    ? [...before.values()].find(({ placeId }) => !after.has(placeId))
    : undefined;
}

/** Several may have gone since the last deal. With none, the one that left before may still be flying. */
function lastToLeave({ cards, move }: Hand, standing: Standing): Hand['move'] {
  const stillHere = cards.findIndex(({ id }) => !standing.has(id));
  const place = cards[(stillHere < 0 ? cards.length : stillHere) - 1];
  if (place) {
    return { kind: 'left', place, verdict: verdictOf(standing.get(place.id)!) };
  }
  return move?.kind === 'left' && standing.has(move.place.id) ? move : null;
}

const latestCopy = (place: Place, places: readonly Place[]): Place =>
  places.find(({ id }) => id === place.id) ?? place;

/** New filters deal afresh. A refreshed deck keeps the top card, which the traveller is reading. */
function cardsKept(previous: Hand | undefined, { places, filters }: DeckTable): readonly Place[] {
  if (previous?.filters !== filters) {
    return [];
  }
  return previous.places === places
    ? previous.cards
    : previous.cards.slice(0, 1).map(card => latestCopy(card, places));
}

/** The cards to show now, given those shown before. One taken back goes on top, whatever the filters. */
export function dealHand(table: DeckTable, previous?: Hand): Hand {
  const { places, filters, standing } = table;
  const order =
    previous?.places === places && previous.filters === filters
      ? previous.order
      : deckOrder(places.filter(place => matchesFilters(place, filters)));
  const cards = cardsKept(previous, table).filter(({ id }) => !standing.has(id));

  let move: Hand['move'] = null;
  const takenBack = previous && decisionTakenBack(previous.standing, standing);
  if (takenBack) {
    const place = latestCopy(takenBack.place, places);
    cards.unshift(place);
    move = { kind: 'returned', place, verdict: verdictOf(takenBack) };
  } else if (previous) {
    move = lastToLeave(previous, standing);
  }

  const held = new Set(cards.map(card => card.id));
  const waiting = order.filter(({ id }) => !standing.has(id));
  const seen = order.length - waiting.length;
  const rest = waiting.filter(({ id }) => !held.has(id));
  const total = seen + cards.length + rest.length;
  cards.push(...rest.slice(0, Math.max(0, HAND_SIZE - cards.length)));
  return { ...table, order, cards, seen, total, move };
}
