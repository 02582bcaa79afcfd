import { MAX_ROUTE_POINTS, type LatLon, type TripStart } from '@walkday/core';
import { fetchMatrix } from '../../api/route';
import { selectCity } from '../cities/citiesSlice';
import type { AppThunk } from '../types';
import { matrixArrived, selectMatrices } from './routingSlice';

const keyOf = ({ lat, lon }: LatLon) => `${lat},${lon}`;

/** Fetches every pair of `wanted`, unless a matrix on hand has them all. */
export const loadMatrix =
  (cityId: string, wanted: readonly LatLon[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const distinct = new Map(wanted.map(({ lat, lon }) => [keyOf({ lat, lon }), { lat, lon }]));
    const points = [...distinct.values()].slice(0, MAX_ROUTE_POINTS);
    const isOnHand = () =>
      selectMatrices(getState(), cityId).some(known => {
        const keys = new Set(known.points.map(keyOf));
        return points.every(point => keys.has(keyOf(point)));
      });
    if (points.length < 2 || isOnHand()) {
      return;
    }
    // Without an answer the estimates stand, and are labelled as such.
    const { data: matrix } = await fetchMatrix(points);
    const hasRoutedPair = matrix?.estimated.some((row, from) =>
      row.some((estimated, to) => !estimated && from !== to),
    );
    if (matrix && hasRoutedPair && !isOnHand()) {
      dispatch(matrixArrived({ cityId, points, matrix }));
    }
  };

/**
 * Brings routed times for a city's chosen places into `selectWalkTimes`. Past 49 places the first
 * ones count. A start at the traveller's own position is never sent.
 */
export const loadWalkTimes =
  (cityId: string, places: readonly LatLon[], start?: TripStart | null): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const from = start && start.kind !== 'position' ? start : selectCity(getState(), cityId);
    return dispatch(loadMatrix(cityId, from ? [from, ...places] : places));
  };
