import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { canRestorePlan, type Trip } from '@walkday/core';
import { selectTrip, tripDeleted } from '../trips/tripsSlice';
import type { RootState } from '../types';

const MAX_UNDO_STEPS = 100;

interface PlanningState {
  /** Each open plan as it was before each edit, oldest first. */
  versions: Record<string, Trip[]>;
}

const initialState: PlanningState = { versions: {} };

const forget = (state: PlanningState, { payload: tripId }: PayloadAction<string>) => {
  delete state.versions[tripId];
};

export const planningSlice = createSlice({
  name: 'planning',
  initialState,
  reducers: {
    versionKept(state, { payload: trip }: PayloadAction<Trip>) {
      const versions = (state.versions[trip.id] ??= []);
      if (versions.push(trip) > MAX_UNDO_STEPS) {
        versions.shift();
      }
    },
    versionTaken(state, { payload: tripId }: PayloadAction<string>) {
      state.versions[tripId]?.pop();
    },
    planClosed: forget,
  },
  extraReducers: builder => builder.addCase(tripDeleted, forget),
});

export const { versionKept, versionTaken, planClosed } = planningSlice.actions;

/** The version that Undo would bring back. */
export function selectEarlierVersion(state: RootState, tripId: string): Trip | undefined {
  const trip = selectTrip(state, tripId);
  const earlier = state.planning.versions[tripId]?.at(-1);
  return trip && earlier && canRestorePlan(trip, earlier) ? earlier : undefined;
}
