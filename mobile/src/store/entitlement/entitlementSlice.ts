import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEntitled, type Entitlement, type Instant } from '@walkday/core';
import { storedRecordsLoaded } from '../lifecycle';
import type { RootState } from '../types';

const initialState: Record<string, Entitlement> = {};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChecked: (state, { payload }: PayloadAction<Entitlement>) => ({
      ...state,
      current: payload,
    }),
    receiptIssued: (state, { payload }: PayloadAction<Entitlement>) => ({
      ...state,
      receipt: payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(storedRecordsLoaded, (_state, { payload }) => payload.entitlement),
});

export const { entitlementChecked, receiptIssued } = entitlementSlice.actions;

export const selectEntitlement = (state: RootState): Entitlement | undefined =>
  state.entitlement.current;

export function selectIsSubscriber(state: RootState, now: Instant): boolean {
  const entitlement = selectEntitlement(state);
  return entitlement !== undefined && isEntitled(entitlement, now);
}
