import { selectTrip, tripChanged } from '../trips/tripsSlice';
import type { Listen } from '../types';
import { shortlistTripSaved } from './daySlice';

/** Asking for another trip's stop holds for one plan, or every later day would repeat it too. */
export function forgetAskedForOnceSaved(listen: Listen): void {
  listen({
    actionCreator: tripChanged,
    effect: ({ payload: trip }, { dispatch, getOriginalState }) => {
      const wasDraft = selectTrip(getOriginalState(), trip.id)?.state === 'draft';
      if (wasDraft && trip.state !== 'draft' && trip.source === 'shortlist') {
        dispatch(shortlistTripSaved(trip.cityId));
      }
    },
  });
}
