import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { deleteAccount, signOut } from '../../store/account/session';
import { attempt } from '../../store/attempt';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SettingGroup } from './SettingGroup';
import { SettingRow } from './SettingRow';

export function AccountGroup() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.account' });
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const account = useAppSelector(state => state.account);
  const [confirming, setConfirming] = useState(false);
  const openSignIn = () => navigation.navigate('SignIn');

  if (account.mode === 'guest') {
    return (
      <SettingGroup heading={t('heading')}>
        <SettingRow
          icon="account-outline"
          title={t('signIn')}
          detail={t('optional')}
          leadsTo="screen"
          onPress={openSignIn}
        />
      </SettingGroup>
    );
  }
  return (
    <>
      <SettingGroup heading={t('heading')}>
        <SettingRow icon="account-outline" title={account.user.email} detail={t(account.mode)} />
        {account.mode === 'local' && (
          <SettingRow icon="login" title={t('signInAgain')} leadsTo="screen" onPress={openSignIn} />
        )}
        <SettingRow
          icon="logout"
          title={t('signOut')}
          onPress={() => attempt(dispatch(signOut()))}
        />
        {account.mode === 'signedIn' && (
          <SettingRow
            destructive
            icon="account-remove-outline"
            title={t('delete')}
            onPress={() => setConfirming(true)}
          />
        )}
      </SettingGroup>
      {confirming && (
        <ConfirmSheet
          title={t('deleteTitle')}
          body={t('deleteBody', { email: account.user.email })}
          confirmLabel={t('delete')}
          onConfirm={() => attempt(dispatch(deleteAccount()))}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
