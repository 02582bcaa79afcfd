import { MAX_VISIT_MINUTES } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../i18n';
import { colors, sizes, spacing } from '../../../theme';

/** Finer where a few minutes matter, and landing on every kind's usual length. */
const LENGTHS = [5, 10, 15, 20, 30, 40, 45, 60, 75, 90, 105];
for (let minutes = 120; minutes <= MAX_VISIT_MINUTES; minutes += 30) {
  LENGTHS.push(minutes);
}

interface VisitLengthProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function VisitLength({ minutes, onChange }: VisitLengthProps) {
  const { t } = useTranslation();
  const stepper = (icon: 'minus' | 'plus', label: string, to: number | undefined) => (
    <IconButton
      icon={icon}
      label={label}
      size={sizes.field}
      disabled={to === undefined}
      onPress={() => onChange(to ?? minutes)}
      style={styles.step}
    />
  );
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="label">{t('plan.stop.visitLength')}</Text>
        <Text variant="heading" aria-live="polite">
          {formatDuration(minutes)}
        </Text>
      </View>
      {stepper('minus', t('plan.stop.shorter'), LENGTHS.filter(length => length < minutes).at(-1))}
      {stepper(
        'plus',
        t('plan.stop.longer'),
        LENGTHS.find(length => length > minutes),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
  step: { backgroundColor: colors.sunken },
});
