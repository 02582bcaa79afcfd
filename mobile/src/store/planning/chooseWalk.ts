import { toTimestamp, type Trip } from '@walkday/core';
import { newTripId, tripDrafted } from '../trips/tripsSlice';
import type { AppThunk } from '../types';

/** Drafts a ready-made walk as a trip of its own each time, and gives its id. No like is spent. */
export const chooseWalk =
  (walk: Trip): AppThunk<string> =>
  dispatch => {
    const id = newTripId();
    const createdAt = toTimestamp(Date.now());
    dispatch(tripDrafted({ ...walk, id, createdAt, updatedAt: createdAt }));
    return id;
  };
