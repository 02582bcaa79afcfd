import { WALK_THEMES, type Place, type WalkTheme } from '../model/place';
import type { Trip } from '../model/trip';
import { dayOf } from '../planner/day';
import { defaultStart } from '../planner/defaults';
import { planDay } from '../planner/planDay';
import type { Search } from '../planner/search';
import { estimatedWalkTimes } from '../planner/walkTimes';
import { wishFor } from '../planner/wishes';
import { agendaOf, tripOf } from '../trip/agenda';
import { unplannedTrip, type TripRequest } from '../trip/planTrip';

export interface WalksRequest extends Omit<TripRequest, 'id' | 'name' | 'wishes' | 'theme'> {
  /** The city's whole deck. */
  places: readonly Place[];
  /** The id and name of a theme's trip. */
  identify: (theme: WalkTheme) => { id: string; name: string };
}

export type ReadyMadeWalk = { theme: WalkTheme } & (
  | { trip: Trip }
  /** `tooFewPlaces`: the city has under two of the theme. `notThatDay`: under two are open and fit. */
  | { trip: null; reason: 'tooFewPlaces' | 'notThatDay' }
);

const MIN_STOPS = 2;
const MAX_CANDIDATES = 12;
/** 135 minutes is 10.8 km, which leaves room under 12 km for streets longer than estimated. */
const LIMITS = { maxMinutes: 8 * 60, maxWalkMinutes: 135 };

function* walkOf(
  request: WalksRequest,
  theme: WalkTheme,
  taken: Set<string | null>,
): Search<ReadyMadeWalk> {
  const themed = request.places
    .filter(place => place.themes.includes(theme) && !place.closedUntilFurtherNotice)
    .filter(place => !taken.has(place.id))
    .sort((one, other) => one.rank - other.rank)
    .slice(0, MAX_CANDIDATES);
  if (themed.length < MIN_STOPS) {
    return { theme, trip: null, reason: 'tooFewPlaces' };
  }
  const start = request.start ?? defaultStart(request.city, themed, request.position);
  const day = dayOf({ ...request, start }, request.walkTimes ?? estimatedWalkTimes);
  const { stops } = yield* planDay(
    day,
    themed.map(place => wishFor(place)),
    LIMITS,
  );
  if (stops.length < MIN_STOPS) {
    return { theme, trip: null, reason: 'notThatDay' };
  }
  const wishes = stops.map(stop => stop.wish);
  const draft = unplannedTrip({ ...request, ...request.identify(theme), theme, start, wishes });
  const ahead = wishes.map(wish => ({ ...wish, keptAnyway: false }));
  const agenda = { ...agendaOf(draft, request.walkTimes), ahead, leftOut: [] };
  return { theme, trip: tripOf(agenda, request.now) };
}

/** The six ready-made walks as drafts, in the order of `WALK_THEMES`. */
export function* planWalks(request: WalksRequest): Search<ReadyMadeWalk[]> {
  const walks: ReadyMadeWalk[] = [];
  for (const theme of WALK_THEMES) {
    const essentials = theme === 'beyond' ? walks.find(walk => walk.theme === 'essentials') : null;
    const taken = new Set(essentials?.trip?.stops.map(stop => stop.placeId));
    walks.push(yield* walkOf(request, theme, taken));
  }
  return walks;
}
