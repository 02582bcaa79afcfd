import { useTranslation } from 'react-i18next';
import { openLocationSettings, type LocationAccess } from '../../device/location';
import { notify, notifyError } from '../../store/notify';
import { CardButton, MessageCard } from './MessageCard';

interface LocationPromptProps {
  access: Exclude<LocationAccess, 'granted'>;
  onAsk: () => void;
}

export function SettingsButton({ variant }: { variant: 'primary' | 'soft' }) {
  const { t } = useTranslation();
  const openSettings = () =>
    void openLocationSettings().then(
      isOpen => isOpen || notify(t('guidance.location.noSettings')),
      () => notifyError(t('common.unexpected')),
    );
  return (
    <CardButton variant={variant} label={t('guidance.location.settings')} onPress={openSettings} />
  );
}

export function LocationPrompt({ access, onAsk }: LocationPromptProps) {
  const { t } = useTranslation();
  const isAskable = access === 'askable';
  return (
    <MessageCard
      icon="crosshairs-off"
      title={t('guidance.location.title')}
      body={t(access === 'off' ? 'guidance.location.off' : 'guidance.location.body')}>
      <SettingsButton variant={isAskable ? 'soft' : 'primary'} />
      <CardButton
        variant={isAskable ? 'primary' : 'soft'}
        label={t(isAskable ? 'guidance.location.allow' : 'common.retry')}
        onPress={onAsk}
      />
    </MessageCard>
  );
}
