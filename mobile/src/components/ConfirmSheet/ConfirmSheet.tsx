import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that can't be undone. */
export function ConfirmSheet({ title, body, confirmLabel, onConfirm, onClose }: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button label={confirmLabel} onPress={confirm} />
        </>
      }>
      <Text color="muted">{body}</Text>
    </Sheet>
  );
}
