import { useNavigation } from '@react-navigation/native';
import { FREE_GUIDED_STOPS, FREE_LIKES_PER_DAY } from '@walkday/core';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { joinFacts } from '../../i18n';
import { attempt } from '../../store/attempt';
import { selectEntitlement, selectIsSubscriber } from '../../store/entitlement/entitlementSlice';
import { restorePurchase } from '../../store/entitlement/subscription';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SettingGroup } from './SettingGroup';
import { SettingRow } from './SettingRow';

export function SubscriptionGroup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const subscribed = useAppSelector(state => selectIsSubscriber(state, now));
  const { plan, expiresAt } = useAppSelector(selectEntitlement) ?? {};
  const date = expiresAt && format(expiresAt, 'd MMMM yyyy');
  return (
    <SettingGroup heading={t('settings.subscription.heading')}>
      {subscribed ? (
        <SettingRow
          icon="check-decagram-outline"
          title={t('settings.subscription.pro')}
          detail={joinFacts(
            plan && t(`paywall.period.${plan}`),
            date && t('settings.subscription.until', { date }),
          )}
        />
      ) : (
        <SettingRow
          icon="walk"
          title={t('settings.subscription.free')}
          detail={
            date
              ? t('settings.subscription.expired', { date })
              : t('settings.subscription.freeDetail', {
                  likes: FREE_LIKES_PER_DAY,
                  stops: FREE_GUIDED_STOPS,
                })
          }
        />
      )}
      {!subscribed && (
        <SettingRow
          icon="star-four-points-outline"
          title={t('settings.subscription.seePlans')}
          leadsTo="screen"
          onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
        />
      )}
      <SettingRow
        icon="restore"
        title={t('settings.subscription.restore')}
        onPress={() => attempt(dispatch(restorePurchase()))}
      />
    </SettingGroup>
  );
}
