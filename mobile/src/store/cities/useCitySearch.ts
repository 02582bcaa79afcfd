import type { City } from '@walkday/core';
import { useEffect, useReducer, useState } from 'react';
import { searchCities } from '../../api/cities';

const MIN_QUERY_LENGTH = 2;
const PAUSE_MS = 300;

type Answer = { status: 'offline' } | { status: 'found'; cities: City[] };
export type CitySearch = { status: 'idle' } | { status: 'searching' } | Answer;

/** Searches after a pause in the typing. A newer query cancels the one before it. */
export function useCitySearch(typed: string): [CitySearch, retry: () => void] {
  const query = typed.trim();
  const active = query.length >= MIN_QUERY_LENGTH;
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [latest, setLatest] = useState<{ query: string; attempt: number; answer: Answer }>();

  useEffect(() => {
    if (!active) {
      return;
    }
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const { data: cities } = await searchCities(query, controller.signal);
      if (!controller.signal.aborted) {
        setLatest({
          query,
          attempt,
          answer: cities ? { status: 'found', cities } : { status: 'offline' },
        });
      }
    }, PAUSE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [active, attempt, query]);

  if (!active) {
    return [{ status: 'idle' }, retry];
  }
  const answered = latest?.query === query && latest.attempt === attempt;
  return [answered ? latest.answer : { status: 'searching' }, retry];
}
