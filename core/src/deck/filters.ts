import { hoursOn } from '../hours/openStatus';
import { PLACE_KINDS, type Place, type PlaceKind } from '../model/place';
import type { LocalDate } from '../model/primitives';

export interface DeckFilters {
  /** Any of these; none means every kind. */
  kinds: readonly PlaceKind[];
  freeEntry: boolean;
  /** Leaves out what is known to be closed that day. Unknown hours pass, as they do in the planner. */
  openOn: LocalDate | null;
}

export function isClosedOn(place: Place, date: LocalDate): boolean {
  const { kind } = hoursOn(place, date);
  return kind === 'closed' || kind === 'closedUntilFurtherNotice';
}

export const matchesFilters = (place: Place, { kinds, freeEntry, openOn }: DeckFilters): boolean =>
  (kinds.length === 0 || kinds.includes(place.kind)) &&
  (!freeEntry || place.entry === 'free') &&
  (openOn === null || !isClosedOn(place, openOn));

/** The kinds that are worth a chip. */
export const kindsAmong = (places: readonly Place[]): PlaceKind[] =>
  PLACE_KINDS.filter(kind => places.some(place => place.kind === kind));
