import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS's `inactive`, as under a system prompt, still counts as in front. */
export const useIsInFront = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
