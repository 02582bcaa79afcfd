import { MAX_RECAP_NOTE, MAX_RECAP_TITLE, type Recap, type Trip } from '@walkday/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet, SheetTextInput } from '../../components/Sheet';
import { TextField } from '../../components/TextField';

type Words = Pick<Recap, 'title' | 'note'>;

interface WordsSheetProps {
  trip: Trip;
  onChange: (words: Partial<Words>) => void;
  onClose: () => void;
}

/** Each letter is kept as it is typed, so closing the sheet in any way loses nothing. */
export function WordsSheet({ trip, onChange, onClose }: WordsSheetProps) {
  const { t } = useTranslation();
  // The sheet draws its content a render late, which would make a controlled field's caret jump.
  const [first] = useState(trip.recap);
  return (
    <Sheet
      title={t('recap.words.heading')}
      onClose={onClose}
      actions={<Button label={t('common.done')} onPress={onClose} />}>
      <TextField
        Input={SheetTextInput}
        label={t('recap.words.title')}
        placeholder={trip.city.name}
        defaultValue={first.title}
        maxLength={MAX_RECAP_TITLE}
        onChangeText={text => onChange({ title: text })}
      />
      <TextField
        Input={SheetTextInput}
        label={t('recap.words.note')}
        placeholder={t('recap.words.notePlaceholder')}
        defaultValue={first.note}
        maxLength={MAX_RECAP_NOTE}
        multiline
        submitBehavior="blurAndSubmit"
        onChangeText={text => onChange({ note: text })}
        style={styles.note}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 92, textAlignVertical: 'top' } });
