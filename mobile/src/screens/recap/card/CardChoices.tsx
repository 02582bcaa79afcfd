import { CARD_DESIGNS, CARD_SIZES, type Recap } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useTextScale } from '../../../hooks/useTextScale';
import { spacing } from '../../../theme';

type Choices = Pick<Recap, 'design' | 'size'>;

interface CardChoicesProps extends Choices {
  onChange: (choice: Partial<Choices>) => void;
}

const SEGMENT_WIDTH = 66;

/** Design and size, side by side while their names fit. */
export function CardChoices({ design, size, onChange }: CardChoicesProps) {
  const { t } = useTranslation();
  const segment = SEGMENT_WIDTH * Math.min(useTextScale(), 1.4);
  const widthOf = ({ length }: readonly string[]) => ({
    flexGrow: length,
    flexBasis: length * segment,
  });
  return (
    <View style={styles.row}>
      <View style={widthOf(CARD_DESIGNS)}>
        <SegmentedControl
          label={t('recap.design.label')}
          options={CARD_DESIGNS.map(value => ({ value, label: t(`recap.design.${value}`) }))}
          value={design}
          onChange={value => onChange({ design: value })}
        />
      </View>
      <View style={widthOf(CARD_SIZES)}>
        <SegmentedControl
          label={t('recap.size.label')}
          options={CARD_SIZES.map(value => ({ value, label: t(`recap.size.${value}`) }))}
          value={size}
          onChange={value => onChange({ size: value })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
