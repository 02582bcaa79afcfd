import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Shown after an unexpected error. The store lives outside the screens, so nothing is lost. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen scroll>
      <EmptyState
        icon="compass-off-outline"
        title={t('common.recovery.title')}
        body={t('common.recovery.body')}>
        <Button label={t('common.recovery.action')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
