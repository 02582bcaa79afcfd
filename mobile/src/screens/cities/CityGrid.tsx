import { BUILT_IN_CITIES, type City } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { tabContent } from '../../components/TabPage';
import { Text } from '../../components/Text';
import { selectRecentCities } from '../../store/cities/citiesSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { CityRow } from './CityRow';
import { CityTile } from './CityTile';
import { ResumeBanner } from './ResumeBanner';

const renderTile: ListRenderItem<City> = ({ item }) => <CityTile city={item} />;
const renderRecent: ListRenderItem<City> = ({ item }) => <CityRow city={item} />;

function GridHeader() {
  const { t } = useTranslation();
  const recent = useAppSelector(selectRecentCities);
  return (
    <View style={styles.header}>
      <ResumeBanner />
      {recent.length > 0 && (
        <>
          <Text role="heading" variant="eyebrow" color="muted">
            {t('cities.recent')}
          </Text>
          <FlatList
            horizontal
            data={recent}
            renderItem={renderRecent}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.bleed}
            contentContainerStyle={styles.recent}
          />
        </>
      )}
      <Text role="heading" variant="eyebrow" color="muted">
        {t('cities.builtIn', { count: BUILT_IN_CITIES.length })}
      </Text>
    </View>
  );
}

export function CityGrid() {
  return (
    <FlatList
      data={BUILT_IN_CITIES}
      renderItem={renderTile}
      numColumns={2}
      initialNumToRender={3}
      windowSize={7}
      ListHeaderComponent={GridHeader}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={styles.columns}
      contentContainerStyle={tabContent}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  bleed: { marginHorizontal: -spacing.gutter, marginBottom: spacing.xs },
  recent: { gap: spacing.xl, paddingHorizontal: spacing.gutter },
  columns: { gap: spacing.md },
});
