import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { toTimestamp, type Trip } from '@walkday/core';
import { storedRecordsLoaded } from '../lifecycle';
import type { AppThunk, RootState } from '../types';

const initialState: Record<string, Trip> = {};

export const tripsSlice = createSlice({
  name: 'trips',
  initialState,
  reducers: {
    /** A city has one draft at a time, and drafts are never stored. */
    tripDrafted(state, { payload: draft }: PayloadAction<Trip>) {
      for (const { id, cityId, state: stage } of Object.values(state)) {
        if (stage === 'draft' && cityId === draft.cityId) {
          delete state[id];
        }
      }
      state[draft.id] = draft;
    },
    tripChanged(state, { payload: trip }: PayloadAction<Trip>) {
      state[trip.id] = trip;
    },
    tripDeleted(state, { payload: tripId }: PayloadAction<string>) {
      delete state[tripId];
    },
  },
  extraReducers: builder =>
    builder.addCase(storedRecordsLoaded, (_state, { payload }) => payload.trip),
});

export const { tripDrafted, tripChanged, tripDeleted } = tripsSlice.actions;

export const newTripId = (): string => nanoid();

export const selectTrip = (state: RootState, tripId: string): Trip | undefined =>
  state.trips[tripId];

/** Applies a change to the trip as it is now. A trip that was deleted meanwhile stays deleted. */
export const changeTrip =
  (tripId: string, change: (trip: Trip) => Trip): AppThunk =>
  (dispatch, getState) => {
    const trip = selectTrip(getState(), tripId);
    const changed = trip && change(trip);
    if (changed && changed !== trip) {
      dispatch(tripChanged({ ...changed, updatedAt: toTimestamp(Date.now()) }));
    }
  };
