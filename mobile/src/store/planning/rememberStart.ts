import { startChosen } from '../day/daySlice';
import { selectTrip, tripChanged } from '../trips/tripsSlice';
import type { Listen } from '../types';

/** A hotel picked for one day is where the city's next days start too, until it is changed or undone. */
export function rememberPickedStart(listen: Listen): void {
  listen({
    actionCreator: tripChanged,
    effect: ({ payload: { id, cityId, state, start } }, { dispatch, getOriginalState }) => {
      const before = selectTrip(getOriginalState(), id)?.start;
      // Go moves the start to wherever the walker is, which says nothing about tomorrow.
      const isChoice = before && before !== start && (state === 'draft' || state === 'saved');
      if (isChoice && (start.kind === 'chosen' || before.kind === 'chosen')) {
        dispatch(startChosen({ cityId, start: start.kind === 'chosen' ? start : null }));
      }
    },
  });
}
