import { MINUTE_MS, type Instant } from '@walkday/core';
import { useEffect, useState } from 'react';
import { onForeground } from '../device/foreground';

const CHECK_MS = 1000;

const currentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The current minute. It is polled, so that it also follows a clock that was set or slept. */
export function useNow(): Instant {
  const [now, setNow] = useState(currentMinute);
  useEffect(() => {
    const update = () => {
      if (currentMinute() !== now) {
        setNow(currentMinute());
      }
    };
    const timer = setInterval(update, CHECK_MS);
    const stopListening = onForeground(update);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [now]);
  return now;
}
