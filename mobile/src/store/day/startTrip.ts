import { toTimestamp, type PlaceWish } from '@walkday/core';
import { runInSlices } from '../runInSlices';
import { newTripId, tripDrafted } from '../trips/tripsSlice';
import type { AppThunk } from '../types';
import type { DayForecast } from './DayForecast';

/** Drafts the very plan that the meter shows. Gives the draft's id, or nothing if cancelled. */
export const startTrip =
  (
    forecast: DayForecast,
    wishes: readonly PlaceWish[],
    signal?: AbortSignal,
  ): AppThunk<Promise<string | undefined>> =>
  async dispatch => {
    const plan = await runInSlices(forecast.plan(wishes), signal);
    if (!plan) {
      return undefined;
    }
    const id = newTripId();
    const createdAt = toTimestamp(Date.now());
    dispatch(tripDrafted({ ...plan, id, createdAt, updatedAt: createdAt }));
    return id;
  };
