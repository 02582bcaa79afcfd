import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { fetchBaseMap, type BaseMap } from '../../api/map';
import { storedRecordsLoaded } from '../lifecycle';
import type { AppThunk, RootState } from '../types';

interface MapState {
  /** Stored, so that tiles which the renderer has cached still show with no signal. */
  stored: Record<string, BaseMap>;
  /** The last try reached the backend, so tiles can be expected too. */
  isOnline: boolean;
}

const initialState: MapState = { stored: {}, isOnline: false };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    baseMapFetched(state, { payload: baseMap }: PayloadAction<BaseMap | undefined>) {
      state.isOnline = baseMap !== undefined;
      // A new object, even an equal one, would make the renderer load the style again.
      if (baseMap && JSON.stringify(baseMap) !== JSON.stringify(state.stored.current)) {
        state.stored.current = baseMap;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(storedRecordsLoaded, (state, { payload }) => {
      state.stored = payload.baseMap;
    }),
});

export const loadBaseMap = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(mapSlice.actions.baseMapFetched((await fetchBaseMap()).data));
};

const PLAIN: BaseMap = { style: null, provider: null };

export const selectBaseMap = (state: RootState): BaseMap => state.map.stored.current ?? PLAIN;

export const selectExpectsTiles = (state: RootState): boolean =>
  state.map.isOnline && selectBaseMap(state).style !== null;
