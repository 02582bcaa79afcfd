import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { announce } from '../device/announce';
import { tick } from '../device/haptics';
import type { Outcome } from '../store/decisions/changeDecisions';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';

/** Makes a change to the decisions. It is felt and announced, or the cap's Paywall opens. */
export function useDecide() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    (change: AppThunk<Outcome>, announcement?: string): Outcome => {
      const outcome = dispatch(change);
      if (outcome === 'capped') {
        navigation.navigate('Paywall', { reason: 'likes' });
      } else if (outcome === 'changed') {
        tick();
        if (announcement) {
          announce(announcement);
        }
      }
      return outcome;
    },
    [dispatch, navigation],
  );
}
