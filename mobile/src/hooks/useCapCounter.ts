import { FREE_LIKES_PER_DAY, type City, type Instant } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import { selectLikesToday } from '../store/decisions/decisionsSlice';
import { selectIsSubscriber } from '../store/entitlement/entitlementSlice';
import { useAppSelector } from '../store/hooks';

/** "7/10 today". */
export function useCapCounter(city: City, now: Instant): string {
  const { t } = useTranslation();
  const likes = useAppSelector(state => selectLikesToday(state, city, now));
  const isSubscriber = useAppSelector(state => selectIsSubscriber(state, now));
  return isSubscriber
    ? t('deck.subscriberCounter', { likes })
    : t('deck.capCounter', { likes, cap: FREE_LIKES_PER_DAY });
}
