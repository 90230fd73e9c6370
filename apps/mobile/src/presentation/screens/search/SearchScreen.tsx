import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { extractSearch, useListSavedSearchesQuery, type Search } from '../../../data/api/saved-searches-api';
import { selectBrowsingLocation, selectFilters } from '../../../data/browsing/browsing-selectors';
import { countActiveFilters, DEFAULT_FILTERS, hasListingFilters } from '../../../data/browsing/filters-slice';
import { IconButton } from '../../components/base/IconButton';
import { ErrorState } from '../../components/feedback/ErrorState';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Row } from '../../components/layout/Stack';
import { useAppSelector } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { FilterButton } from '../filters/FilterButton';
import { FilterSheet } from '../filters/FilterSheet';
import { GridSkeleton } from '../listing-grid/ListingGrid';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';
import { useQueryInput } from './use-query-input';

/** A new search starts in the area of the feed. Its filters and location are its own, and never change the feed. */
function SearchForm({ savedSearch }: { savedSearch?: Search }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = useAppSelector(selectBrowsingLocation);
  const { radius } = useAppSelector(selectFilters);
  const [criteria, setCriteria] = useState<Omit<Search, 'q'>>(
    savedSearch ?? { ...location, ...DEFAULT_FILTERS, radius },
  );
  const input = useQueryInput(savedSearch?.q ?? null);
  const search = extractSearch({ ...criteria, q: input.query });

  function changeCriteria(changes: Partial<Search>): void {
    setCriteria({ ...criteria, ...changes });
  }

  return (
    <>
      <Row gap="sm" style={styles.header}>
        <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
        <SearchField input={input} hasAutoFocus={savedSearch === undefined} />
        <FilterButton
          activeCount={countActiveFilters(search)}
          renderSheet={closeSheet => (
            <FilterSheet filters={search} onApply={changeCriteria} onClose={closeSheet} />
          )}
        />
      </Row>
      <OfflineBanner />
      {search.q !== null || hasListingFilters(search) ? (
        <SearchResults search={search} onChange={changeCriteria} />
      ) : (
        <SearchSuggestions
          onSelectQuery={input.submitText}
          onSelectCategory={category => changeCriteria({ category })}
        />
      )}
    </>
  );
}

/** A notification can name a search that was deleted since. The form then starts empty. */
function SavedSearchForm({ savedSearchId }: { savedSearchId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: savedSearches, error, isFetching, refetch } = useListSavedSearchesQuery();
  if (savedSearches) {
    return <SearchForm savedSearch={savedSearches.items.find(item => item.id === savedSearchId)} />;
  }
  return (
    <>
      <ScreenHeader title={t('search.title')} />
      <ScrollBody>
        {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <GridSkeleton />}
      </ScrollBody>
    </>
  );
}

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const savedSearchId = route.params?.savedSearchId;
  return (
    <Screen>
      {savedSearchId ? <SavedSearchForm key={savedSearchId} savedSearchId={savedSearchId} /> : <SearchForm />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
