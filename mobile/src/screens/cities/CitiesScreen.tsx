import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TabHeadline } from '../../components/TabPage';
import { onForeground } from '../../device/foreground';
import { loadCovers } from '../../store/cities/loadCovers';
import { useCitySearch } from '../../store/cities/useCitySearch';
import { selectCovers } from '../../store/cities/citiesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CityGrid } from './CityGrid';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function CitiesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const [search, retry] = useCitySearch(query);
  const hasCovers = useAppSelector(state => selectCovers(state) !== undefined);
  const [coverTries, retryCovers] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const controller = new AbortController();
    void dispatch(loadCovers(controller.signal));
    return () => controller.abort();
  }, [coverTries, dispatch]);
  useEffect(() => (hasCovers ? undefined : onForeground(retryCovers)), [hasCovers]);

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
