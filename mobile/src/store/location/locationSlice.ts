import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fix } from '@walkday/core';
import type { LocationAccess, LocationFailure } from '../../device/location';
import type { RootState } from '../types';

/** In memory only, and never more than one position. */
interface LocationState {
  /** Null until it has been checked. */
  access: LocationAccess | null;
  lastFix: Fix | null;
}

const initialState: LocationState = { access: null, lastFix: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    accessChecked(state, { payload: access }: PayloadAction<LocationAccess>) {
      // Android's check can't tell a refusal that is final from one that isn't.
      if (access !== 'askable' || state.access !== 'blocked') {
        state.access = access;
      }
      if (access !== 'granted') {
        state.lastFix = null;
      }
    },
    fixArrived: (_state, { payload }: PayloadAction<Fix>) => ({
      access: 'granted' as const,
      lastFix: payload,
    }),
    fixExpired(state) {
      state.lastFix = null;
    },
    fixFailed: (state, { payload: failure }: PayloadAction<LocationFailure>) =>
      failure === 'noSignal' ? state : { access: failure, lastFix: null },
  },
});

export const { accessChecked, fixArrived, fixExpired, fixFailed } = locationSlice.actions;

export const selectLastFix = (state: RootState): Fix | null => state.location.lastFix;

export const selectLocationAccess = (state: RootState): LocationAccess | null =>
  state.location.access;
