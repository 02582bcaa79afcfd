import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { openLocationSettings, type LocationAccess } from '../../device/location';
import { notify, notifyError } from '../../store/notify';
import { MessageCard } from './MessageCard';

interface LocationPromptProps {
  access: Exclude<LocationAccess, 'granted'>;
  onAsk: () => void;
}

export function LocationPrompt({ access, onAsk }: LocationPromptProps) {
  const { t } = useTranslation();
  const openSettings = () =>
    void openLocationSettings().then(
      isOpen => isOpen || notify(t('guidance.location.noSettings')),
      () => notifyError(t('common.unexpected')),
    );
  const isAskable = access === 'askable';
  return (
    <MessageCard
      icon="crosshairs-off"
      title={t('guidance.location.title')}
      body={t(access === 'off' ? 'guidance.location.off' : 'guidance.location.body')}>
      <Button
        compact
        variant={isAskable ? 'soft' : 'primary'}
        label={t('guidance.location.settings')}
        onPress={openSettings}
      />
      <Button
        compact
        variant={isAskable ? 'primary' : 'soft'}
        label={t(isAskable ? 'guidance.location.allow' : 'common.retry')}
        onPress={onAsk}
      />
    </MessageCard>
  );
}
