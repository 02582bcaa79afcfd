import { kindsAmong, type DeckFilters, type LocalDate, type Place } from '@walkday/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../i18n';
import { colors, radii, spacing } from '../../theme';

/** The filters as chosen. "Open that day" follows the day being planned. */
export interface FilterChoices extends Omit<DeckFilters, 'openOn'> {
  openThatDay: boolean;
}

export const NO_CHOICES: FilterChoices = { kinds: [], freeEntry: false, openThatDay: false };

interface FilterRowProps {
  places: readonly Place[];
  date: LocalDate;
  choices: FilterChoices;
  onChange: (choices: FilterChoices) => void;
  onWalks: () => void;
}

export const FilterRow = memo(function FilterRowView(props: FilterRowProps) {
  const { places, date, choices, onChange, onWalks } = props;
  const { kinds, freeEntry, openThatDay } = choices;
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      <Touchable aria-label={t('deck.walks')} onPress={onWalks} style={styles.walksTarget}>
        <View style={styles.walks}>
          <Icon name="map-marker-path" size={16} color="accent" />
          <Text variant="label" color="accent">
            {t('deck.walks')}
          </Text>
        </View>
      </Touchable>
      <View role="group" aria-label={t('deck.filters.label')} style={styles.filters}>
        <Chip
          label={t('deck.filters.free')}
          selected={freeEntry}
          onPress={() => onChange({ ...choices, freeEntry: !freeEntry })}
        />
        <Chip
          label={t('deck.filters.openOn', { weekday: formatDate(date, 'weekday') })}
          selected={openThatDay}
          onPress={() => onChange({ ...choices, openThatDay: !openThatDay })}
        />
        {kindsAmong(places).map(kind => (
          <Chip
            key={kind}
            label={t(`common.kind.${kind}`)}
            selected={kinds.includes(kind)}
            onPress={() =>
              onChange({
                ...choices,
                kinds: kinds.includes(kind) ? kinds.filter(one => one !== kind) : [...kinds, kind],
              })
            }
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 6, paddingVertical: spacing.xs, paddingHorizontal: spacing.gutter },
  filters: { flexDirection: 'row', gap: 6 },
  walksTarget: { justifyContent: 'center' },
  walks: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.card,
  },
});
