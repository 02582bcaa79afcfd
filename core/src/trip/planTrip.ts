import type { City } from '../model/city';
import type { WalkTheme } from '../model/place';
import { toTimestamp, type LatLon } from '../model/primitives';
import { recapSchema } from '../model/recap';
import type { Trip, TripStart } from '../model/trip';
import { defaultStart, type PlanDay } from '../planner/defaults';
import type { Search } from '../planner/search';
import type { PlaceWish } from '../planner/wishes';
import { agendaOf, tripOf, wishIn, type TripContext } from './agenda';
import { replanned } from './arrange';

export interface TripRequest extends PlanDay, TripContext {
  id: string;
  name: string;
  city: City;
  /** Made with `wishFor(place, { mustSee })`. Their order plays no part. */
  wishes: readonly PlaceWish[];
  /** A start that the traveller chose. Without one, `position` and the 4 km rule decide. */
  start?: TripStart | null;
  position?: LatLon | null;
  /** Set for a ready-made walk. */
  theme?: WalkTheme | null;
}

/** A draft with all of the request's places and none of them planned yet. */
export function unplannedTrip(request: TripRequest): Trip {
  const { id, name, city, date, startTime, now, theme = null } = request;
  const wishes = [...new Map(request.wishes.map(wish => [wish.place.id, wish])).values()];
  const places = wishes.map(wish => wish.place);
  return {
    id,
    cityId: city.id,
    name,
    date,
    source: theme ? 'walk' : 'shortlist',
    theme,
    startTime,
    state: 'draft',
    stops: [],
    wontFit: wishes.map(wish => ({ ...wishIn(wish), placeId: wish.place.id, reason: 'daylight' })),
    start: request.start ?? defaultStart(city, places, request.position),
    resumed: null,
    orderIsTravellers: false,
    guidedStopsUsed: 0,
    city,
    places,
    recap: recapSchema.parse({}),
    startedAt: null,
    endedAt: null,
    createdAt: toTimestamp(now),
    updatedAt: toTimestamp(now),
  };
}

/** The best day for the request, as a draft. The day meter and Start Trip both call this. */
export function* planTrip(request: TripRequest): Search<Trip> {
  const agenda = agendaOf(unplannedTrip(request), request.walkTimes);
  return tripOf(yield* replanned(agenda), request.now);
}
