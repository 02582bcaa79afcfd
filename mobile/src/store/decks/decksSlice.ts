import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '@walkday/core';
import type { RootState } from '../types';
import type { Deck } from './deck';

/** Why a city has no places to show. With places, a deck is always `ready`. */
export type DeckStatus = 'loading' | 'building' | 'unreachable' | 'ready';

interface DecksState {
  byCity: Record<string, Deck>;
  status: Record<string, DeckStatus>;
}

const initialState: DecksState = { byCity: {}, status: {} };

export const decksSlice = createSlice({
  name: 'decks',
  initialState,
  reducers: {
    deckArrived(state, { payload }: PayloadAction<{ cityId: string; deck: Deck }>) {
      state.byCity[payload.cityId] = payload.deck;
    },
    deckStatusChanged(state, { payload }: PayloadAction<{ cityId: string; status: DeckStatus }>) {
      state.status[payload.cityId] = payload.status;
    },
  },
});

export const { deckArrived, deckStatusChanged } = decksSlice.actions;

const NO_PLACES: Place[] = [];

export const selectPlaces = (state: RootState, cityId: string): Place[] =>
  state.decks.byCity[cityId]?.places ?? NO_PLACES;

export const selectDeckStatus = (state: RootState, cityId: string): DeckStatus =>
  selectPlaces(state, cityId).length > 0 ? 'ready' : (state.decks.status[cityId] ?? 'loading');
