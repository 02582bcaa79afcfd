import { findBuiltInCity, loadStarterDeck } from '@walkday/core';
import { fetchPlaces } from '../../api/cities';
import type { AppThunk } from '../types';
import type { Deck } from './deck';
import { deckArrived, deckStatusChanged, selectPlaces } from './decksSlice';

const POLL_MS = 3000;
/** Five minutes: longer than any deck takes to build. */
const MAX_POLLS = 100;

const pause = () => new Promise<void>(resolve => setTimeout(resolve, POLL_MS));

async function starterDeck(cityId: string): Promise<Deck | undefined> {
  return (
    findBuiltInCity(cityId) && {
      source: 'starter',
      etag: null,
      places: await loadStarterDeck(cityId),
    }
  );
}

/** Shows what the device has at once, then follows the backend until its deck is final. */
export const loadDeck =
  (cityId: string, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    dispatch(deckStatusChanged({ cityId, status: 'loading' }));
    if (!getState().decks.byCity[cityId]) {
      const deck = (await storage.read('deck', cityId)) ?? (await starterDeck(cityId));
      if (deck && !getState().decks.byCity[cityId]) {
        dispatch(deckArrived({ cityId, deck }));
      }
    }
    for (let poll = 0; poll < MAX_POLLS; poll++) {
      const answer = await fetchPlaces(cityId, signal);
      if (signal.aborted) {
        return;
      }
      if (answer.error) {
        break;
      }
      const etag = String(answer.headers.etag);
      // An empty answer never replaces places that the traveller already has.
      if (answer.data.length > 0 && etag !== getState().decks.byCity[cityId]?.etag) {
        dispatch(deckArrived({ cityId, deck: { source: 'backend', etag, places: answer.data } }));
      }
      if (!/^(building|refreshing)$/.test(String(answer.headers['x-deck-state']))) {
        dispatch(deckStatusChanged({ cityId, status: 'ready' }));
        return;
      }
      if (selectPlaces(getState(), cityId).length === 0) {
        dispatch(deckStatusChanged({ cityId, status: 'building' }));
      }
      await pause();
    }
    dispatch(deckStatusChanged({ cityId, status: 'unreachable' }));
  };
