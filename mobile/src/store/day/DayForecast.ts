import {
  costOfPlace,
  planTrip,
  wishFor,
  type Place,
  type PlaceCost,
  type PlaceWish,
  type Search,
  type Trip,
  type TripRequest,
} from '@walkday/core';
import { t } from '../../i18n';
import type { DaySetting } from './daySlice';

/** Enough for the cards in hand and a run of undos. */
const REMEMBERED = 24;

export const keyOfWishes = (wishes: readonly PlaceWish[]): string =>
  wishes
    .map(({ place, mustSee }) => (mustSee ? `${place.id}!` : place.id))
    .sort()
    .join(' ');

const keyOfCost = (wishes: readonly PlaceWish[], place: Place) =>
  `${keyOfWishes(wishes)} + ${place.id}`;

function remember<T>(memory: Map<string, T>, key: string, value: T) {
  memory.delete(key);
  memory.set(key, value);
  if (memory.size > REMEMBERED) {
    memory.delete(memory.keys().next().value!);
  }
}

export interface CardForecast {
  cost: PlaceCost;
  /** The day once the card is liked. */
  trip: Trip;
}

/** The plans that the likes, and the likes that may come next, make of one day. */
export class DayForecast {
  private plans = new Map<string, Trip>();
  private cards = new Map<string, CardForecast>();

  constructor(private setting: DaySetting) {}

  knownPlan(wishes: readonly PlaceWish[]): Trip | undefined {
    return this.plans.get(keyOfWishes(wishes));
  }

  knownCard(wishes: readonly PlaceWish[], place: Place): CardForecast | undefined {
    return this.cards.get(keyOfCost(wishes, place));
  }

  *plan(wishes: readonly PlaceWish[]): Search<Trip> {
    const trip = this.knownPlan(wishes) ?? (yield* planTrip(this.requestFor(wishes)));
    remember(this.plans, keyOfWishes(wishes), trip);
    return trip;
  }

  *card(wishes: readonly PlaceWish[], place: Place): Search<CardForecast> {
    const current = yield* this.plan(wishes);
    const wish = wishFor(place);
    const card =
      this.knownCard(wishes, place) ?? (yield* costOfPlace(this.requestFor(wishes), current, wish));
    remember(this.cards, keyOfCost(wishes, place), card);
    remember(this.plans, keyOfWishes([...wishes, wish]), card.trip);
    return card;
  }

  /** Costs `next` for both fates of `top`, so that its line is there when it rises. */
  *lookAhead(wishes: readonly PlaceWish[], top: Place, next: Place): Search<void> {
    yield* this.card(wishes, next);
    yield* this.card([...wishes, wishFor(top)], next);
  }

  private requestFor(wishes: readonly PlaceWish[]): TripRequest {
    const name = t('deck.tripName', { city: this.setting.city.name });
    return { ...this.setting, id: 'forecast', name, wishes, now: Date.now() };
  }
}
