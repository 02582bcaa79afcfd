import { searchBuiltInCities } from '@walkday/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { tabContent } from '../../components/TabPage';
import type { CitySearch } from '../../store/cities/useCitySearch';
import { colors } from '../../theme';
import { CityRow } from './CityRow';

interface SearchResultsProps {
  query: string;
  search: CitySearch;
  onRetry: () => void;
}

/** Built-in matches show at once, and stay when the backend can't be reached. */
export function SearchResults({ query, search, onRetry }: SearchResultsProps) {
  const { t } = useTranslation();
  const cities = search.status === 'found' ? search.cities : searchBuiltInCities(query);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={tabContent}>
      {cities.map(city => (
        <CityRow key={city.id} city={city} />
      ))}
      {search.status === 'searching' && (
        <ActivityIndicator aria-label={t('cities.searching')} color={colors.accent} />
      )}
      {search.status === 'found' && cities.length === 0 && (
        <EmptyState
          icon="map-search-outline"
          title={t('cities.noResults')}
          body={t('cities.noResultsBody')}
        />
      )}
      {search.status === 'offline' && (
        <EmptyState icon="wifi-off" title={t('cities.offline')} body={t('cities.offlineBody')}>
          <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </ScrollView>
  );
}
