import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TabHeadline } from '../../components/TabPage';
import { loadCovers } from '../../store/cities/loadCovers';
import { useCitySearch } from '../../store/cities/useCitySearch';
import { useAppDispatch } from '../../store/hooks';
import { CityGrid } from './CityGrid';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function CitiesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const [search, retry] = useCitySearch(query);

  useEffect(() => {
    const controller = new AbortController();
    void dispatch(loadCovers(controller.signal));
    return () => controller.abort();
  }, [dispatch]);

  return (
    <Screen header={<TabHeadline eyebrow={t('cities.eyebrow')} title={t('cities.title')} />}>
      <SearchField value={query} onChange={setQuery} />
      {search.status === 'idle' ? (
        <CityGrid />
      ) : (
        <SearchResults query={query} search={search} onRetry={retry} />
      )}
    </Screen>
  );
}
