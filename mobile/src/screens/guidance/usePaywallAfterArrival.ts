import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { walkOn } from '../../store/guidance/walkThunks';
import { useAppDispatch } from '../../store/hooks';

/** Long enough to take the phone out and read the alert. */
const ALERT_MS = 4000;

/**
 * Follows the alert of the last free arrival with the Paywall, and returns the way to open it sooner.
 * The visit ends there, so that a purchase comes back to live guidance.
 */
export function usePaywallAfterArrival(tripId: string, isDue: boolean): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openPaywall = useCallback(() => {
    dispatch(walkOn(tripId));
    navigation.navigate('Paywall', { reason: 'guidance' });
  }, [dispatch, navigation, tripId]);

  useEffect(() => {
    const timer = isDue ? setTimeout(openPaywall, ALERT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isDue, openPaywall]);
  return openPaywall;
}
