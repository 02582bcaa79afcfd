import { useEffect, useReducer } from 'react';
import { onForeground } from '../device/foreground';
import { selectDeckStatus, selectPlaces } from '../store/decks/decksSlice';
import { loadDeck } from '../store/decks/loadDeck';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Loads a city's places and keeps them fresh while the calling screen is mounted. */
export function useDeck(cityId: string) {
  const dispatch = useAppDispatch();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const controller = new AbortController();
    void dispatch(loadDeck(cityId, controller.signal));
    return () => controller.abort();
  }, [attempt, cityId, dispatch]);
  useEffect(() => onForeground(retry), []);
  return {
    places: useAppSelector(state => selectPlaces(state, cityId)),
    status: useAppSelector(state => selectDeckStatus(state, cityId)),
    retry,
  };
}
