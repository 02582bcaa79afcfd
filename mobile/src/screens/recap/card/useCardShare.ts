import type { RecapDay, Trip } from '@walkday/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View } from 'react-native';
import { captureCard, fontsReady } from '../../../device/cardCapture';
import { shareCard } from '../../../device/cardShare';
import { isOutOfSpace } from '../../../device/files';
import { t } from '../../../i18n';
import { notify, notifyError } from '../../../store/notify';
import { reasonOf } from '../../../store/recap/importNotice';
import { shareWordsOf } from './cardWords';
import type { Card } from './useCard';

export const PICTURE_WAIT_MS = 6000;

async function fontsInTime(): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const limit = new Promise<void>(resolve => (timer = setTimeout(resolve, PICTURE_WAIT_MS)));
  await Promise.race([fontsReady(), limit]);
  clearTimeout(timer);
}

/** Waits for the card's pictures, captures the view at `cardView`, and hands it to the system. */
export function useCardShare(trip: Trip, day: RecapDay, card: Card) {
  const [step, setStep] = useState<'waiting' | 'making' | null>(null);
  const cardView = useRef<View>(null);

  const make = useEffectEvent(async () => {
    setStep('making');
    try {
      await fontsInTime();
      if (cardView.current && card.layout) {
        const uri = await captureCard(cardView.current, card.layout);
        if ((await shareCard({ uri, ...shareWordsOf(trip, day, card.shown) })) === 'saved') {
          notify(t('recap.sharing.saved'));
        }
      }
    } catch (failure) {
      notifyError(
        (await isOutOfSpace(failure))
          ? t('recap.sharing.noSpace')
          : t('recap.sharing.failed', { reason: reasonOf(failure) }),
      );
    } finally {
      card.resumeWaiting();
      setStep(null);
    }
  });
  const stopWaiting = useEffectEvent(() => card.stopWaiting());

  useEffect(() => {
    if (step !== 'waiting') {
      return;
    }
    if (card.isComplete) {
      void make();
      return;
    }
    // It repeats, since the photos that move up into the gaps have to be drawn in their turn.
    const timer = setInterval(() => stopWaiting(), PICTURE_WAIT_MS);
    return () => clearInterval(timer);
  }, [step, card.isComplete]);

  return { step, cardView, share: () => setStep('waiting') };
}
