import { useIsFocused } from '@react-navigation/native';
import { isGuidanceLocked, type Trip } from '@walkday/core';
import { useEffect, useReducer, useRef } from 'react';
import { keepAwake } from '../../device/keepAwake';
import { useIsInFront } from '../../device/useIsInFront';
import { useNow } from '../../hooks/useNow';
import { attempt } from '../../store/attempt';
import { selectIsSubscriber } from '../../store/entitlement/entitlementSlice';
import { watchWalk } from '../../store/guidance/followWalk';
import { selectGuidance } from '../../store/guidance/guidanceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLocationAccess } from '../../store/location/locationSlice';

/** Watches the position only while this screen is in front and has a stop to guide to. */
export function useLiveGuidance(trip: Trip) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const isSubscriber = useAppSelector(state => selectIsSubscriber(state, now));
  const guidance = useAppSelector(state => selectGuidance(state, trip, isSubscriber));
  const access = useAppSelector(selectLocationAccess);
  const isLocked = isGuidanceLocked(trip, isSubscriber);
  const isFocused = useIsFocused();
  const isShown = useIsInFront() && isFocused;
  const isWatching = isShown && !isLocked && guidance.phase !== 'finished';

  const [tries, retry] = useReducer((count: number) => count + 1, 0);
  const triesAsked = useRef(0);
  useEffect(() => {
    if (!isWatching) {
      return;
    }
    const controller = new AbortController();
    attempt(dispatch(watchWalk(trip.id, controller.signal, tries !== triesAsked.current)));
    triesAsked.current = tries;
    return () => controller.abort();
  }, [dispatch, isWatching, tries, trip.id]);

  const isBetweenStops = guidance.phase === 'walking' || guidance.phase === 'unplaced';
  const isWalking = isShown && isBetweenStops && access === 'granted';
  useEffect(() => (isWalking ? keepAwake() : undefined), [isWalking]);

  return { guidance, access, isLocked, isShown, now, askForLocation: retry };
}
