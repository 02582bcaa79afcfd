import { carryOn, completeTrip, setOut } from '@walkday/core';
import { selectWalkTimes } from '../routing/routingSlice';
import { changeTrip } from '../trips/tripsSlice';
import type { AppThunk } from '../types';

/** Go: puts the trip under way and re-times it, at once. Open the Navigation screen next. */
export const startWalk =
  (tripId: string): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      changeTrip(tripId, trip => {
        const context = { now: Date.now(), walkTimes: selectWalkTimes(getState(), trip.cityId) };
        return (trip.state === 'active' ? carryOn : setOut)(trip, null, context);
      }),
    );

export const endDay = (tripId: string): AppThunk =>
  changeTrip(tripId, trip => completeTrip(trip, Date.now()));
