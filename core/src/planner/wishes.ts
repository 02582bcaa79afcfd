import { VISIT_MINUTES, type Place } from '../model/place';
import type { VisitWish } from '../model/trip';

/** All that the planner needs to know of a place. */
export type PlannablePlace = Pick<
  Place,
  'id' | 'kind' | 'lat' | 'lon' | 'rank' | 'hours' | 'closedUntilFurtherNotice'
>;

/** A place, and what the traveller asks of the visit. */
export interface PlaceWish<P extends PlannablePlace = Place> extends VisitWish {
  place: P;
}

/** A visit to a place, or a break, which has none. */
export interface Wish<P extends PlannablePlace = Place> extends VisitWish {
  place: P | null;
}

export const MAX_VISIT_MINUTES = 720;
export const LUNCH_MINUTES = 60;
/** When a lunch break may begin. */
export const LUNCH_STARTS = { from: '12:00', to: '14:00' } as const;

/** The usual visit for the place's kind, with any changes: `wishFor(place, { mustSee: true })`. */
export function wishFor<P extends PlannablePlace>(
  place: P,
  { visitMinutes, mustSee = false, bookedTime = null }: Partial<VisitWish> = {},
): PlaceWish<P> {
  return { place, visitMinutes: visitMinutes ?? VISIT_MINUTES[place.kind], mustSee, bookedTime };
}

export const isMustSee = (wish: VisitWish): boolean => wish.mustSee || wish.bookedTime !== null;

/**
 * What a visit is worth: minutes^¾ ÷ √rank, scaled to a whole number so that sums compare exactly.
 * A two-hour museum outweighs any two half-hour stops ranked below it, yet length alone doesn't win.
 * Square roots are the only powers that every JavaScript engine rounds alike.
 */
export const worthOf = (rank: number, visitMinutes: number): number =>
  Math.ceil(1e5 * Math.sqrt((visitMinutes * Math.sqrt(visitMinutes)) / rank));
