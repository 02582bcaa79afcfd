import { useIsFocused } from '@react-navigation/native';
import {
  wishesOf,
  type City,
  type Instant,
  type Place,
  type PlaceWish,
  type Trip,
} from '@walkday/core';
import { useEffect, useMemo, useReducer, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { attempt } from '../store/attempt';
import { DayForecast, keyOfWishes } from '../store/day/DayForecast';
import { selectDaySetting, selectWanted, type DaySetting } from '../store/day/daySlice';
import { selectPlaces } from '../store/decks/decksSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { locate } from '../store/location/locate';
import { loadWalkTimes } from '../store/routing/loadWalkTimes';
import { runInSlices } from '../store/runInSlices';
import { useLatest } from './useLatest';

/** Leaves the frame that shows a swipe to the swipe. */
const PLAN_AFTER_MS = 30;
/** Nobody is waiting for the next card's cost, and it shares its frames with a card in flight. */
const LOOK_AHEAD_SLICE_MS = 1.5;
/** A run of likes makes one request to the router, when it ends. */
const ROUTE_AFTER_MS = 1200;

/** Sharpens the plan's inputs in the background: where the traveller is, and real walking times. */
function useFreshInputs({ city, start }: DaySetting, wishes: readonly PlaceWish[]) {
  const dispatch = useAppDispatch();
  const latest = useLatest(wishes);
  const key = keyOfWishes(wishes);
  useEffect(() => {
    attempt(dispatch(locate({ ask: false })));
  }, [dispatch]);
  useEffect(() => {
    const timer = setTimeout(() => {
      const places = latest.current.map(wish => wish.place).sort((a, b) => a.rank - b.rank);
      attempt(dispatch(loadWalkTimes(city.id, places, start)));
    }, ROUTE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [city.id, dispatch, key, latest, start]);
}

/**
 * The day that a city's likes make, and what the `top` card would do to it. Planning runs between
 * frames and is dropped when its inputs change, so nothing ever waits for it.
 */
export function useDayForecast(city: City, now: Instant, top?: Place, next?: Place) {
  const isFocused = useIsFocused();
  // A screen that lies under the guided walk has no use for each new position.
  const setting = useAppSelector(
    state => selectDaySetting(state, city, now),
    (before, after) => !isFocused || shallowEqual(before, after),
  );
  const places = useAppSelector(state => selectPlaces(state, city.id));
  const wanted = useAppSelector(state => selectWanted(state, city, now));
  const wishes = useMemo(() => wishesOf(wanted), [wanted]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a refreshed deck may bring other hours
  const forecast = useMemo(() => new DayForecast(setting), [setting, places]);
  const [, show] = useReducer((count: number) => count + 1, 0);
  useFreshInputs(setting, wishes);

  const plan = forecast.knownPlan(wishes);
  const card = top && forecast.knownCard(wishes, top);
  const shown = useRef<{ plan?: Trip; isComplete: boolean }>({ isComplete: false });
  useEffect(() => {
    shown.current = {
      plan: plan ?? shown.current.plan,
      isComplete: Boolean(plan && (card || !top)),
    };
  });

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const work = async () => {
      if (!shown.current.isComplete) {
        await runInSlices<unknown>(
          top ? forecast.card(wishes, top) : forecast.plan(wishes),
          signal,
        );
        if (!signal.aborted) {
          show();
        }
      }
      if (top && next) {
        await runInSlices(forecast.lookAhead(wishes, top, next), signal, LOOK_AHEAD_SLICE_MS);
      }
    };
    const timer = setTimeout(() => attempt(work()), PLAN_AFTER_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [forecast, isFocused, next, top, wishes]);

  return {
    setting,
    wanted,
    wishes,
    forecast,
    /** The last plan stays up while the next is worked out. */
    plan: plan ?? shown.current.plan,
    isPlanning: !plan,
    card,
  };
}
