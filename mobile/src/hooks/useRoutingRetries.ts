import { useEffect } from 'react';
import { onForeground } from '../device/foreground';
import { useAppDispatch } from '../store/hooks';
import { routeTrips } from '../store/routing/routeTrip';

const RETRY_MS = 15_000;

/** Routes estimated legs once a connection is back, which only trying can tell. */
export function useRoutingRetries(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const retry = () => void dispatch(routeTrips('waiting'));
    const timer = setInterval(retry, RETRY_MS);
    const stopListening = onForeground(retry);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [dispatch]);
}
