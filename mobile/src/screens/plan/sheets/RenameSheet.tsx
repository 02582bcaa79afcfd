import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet, SheetTextInput } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import type { PlanSheetProps } from './sheetProps';

const MAX_NAME_LENGTH = 60;

export function RenameSheet({ trip, edits, onClose }: PlanSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(trip.name);
  const name = typed.replace(/\s+/g, ' ').trim();

  // Swiping the sheet away keeps what was typed, too; Undo takes it back.
  const close = () => {
    onClose();
    if (name) {
      edits.rename(name);
    }
  };
  return (
    <Sheet
      title={t('plan.rename.action')}
      onClose={close}
      actions={<Button label={t('common.done')} disabled={!name} onPress={close} />}>
      <TextField
        Input={SheetTextInput}
        label={t('plan.rename.label')}
        value={typed}
        error={name ? undefined : t('plan.rename.empty')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setTyped}
        onSubmitEditing={() => name && close()}
      />
    </Sheet>
  );
}
