import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { findBuiltInCity, type City } from '@walkday/core';
import { storedRecordsLoaded } from '../lifecycle';
import type { RootState } from '../types';

interface CitiesState {
  opened: Record<string, City>;
}

const initialState: CitiesState = { opened: {} };

export const citiesSlice = createSlice({
  name: 'cities',
  initialState,
  reducers: {
    cityOpened(state, { payload: city }: PayloadAction<City>) {
      state.opened[city.id] = city;
    },
  },
  extraReducers: builder =>
    builder.addCase(storedRecordsLoaded, (state, { payload }) => {
      state.opened = payload.city;
    }),
});

export const { cityOpened } = citiesSlice.actions;

export const selectCity = (state: RootState, cityId: string): City | undefined =>
  state.cities.opened[cityId] ?? findBuiltInCity(cityId);

/** The cities that the traveller has opened, latest first. */
export const selectRecentCities = createSelector(
  (state: RootState) => state.cities.opened,
  opened =>
    Object.values(opened).sort(
      (a, b) => Date.parse(b.lastOpened ?? '') - Date.parse(a.lastOpened ?? ''),
    ),
);
