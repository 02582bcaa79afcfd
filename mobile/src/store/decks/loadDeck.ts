import { findBuiltInCity, loadStarterDeck } from '@walkday/core';
import { fetchPlaces } from '../../api/cities';
import { followContent } from '../../api/followContent';
import type { AppThunk } from '../types';
import type { Deck } from './deck';
import { deckArrived, deckStatusChanged } from './decksSlice';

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
    const current = () => getState().decks.byCity[cityId];
    dispatch(deckStatusChanged({ cityId, status: 'loading' }));
    if (!current()) {
      const deck = (await storage.read('deck', cityId)) ?? (await starterDeck(cityId));
      if (deck && !current()) {
        dispatch(deckArrived({ cityId, deck }));
      }
    }
    const finished = await followContent(
      () => fetchPlaces(cityId, signal),
      signal,
      ({ data: places, etag, final }) => {
        // An empty answer never replaces places that the traveller already has.
        if (places.length > 0 && etag !== current()?.etag) {
          dispatch(deckArrived({ cityId, deck: { source: 'backend', etag, places } }));
        }
        dispatch(deckStatusChanged({ cityId, status: final ? 'ready' : 'building' }));
      },
    );
    if (!finished && !signal.aborted) {
      dispatch(deckStatusChanged({ cityId, status: 'unreachable' }));
    }
  };
