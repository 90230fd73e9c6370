import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListSavedSearchesQuery } from '../../../data/api/saved-searches-api';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { RowsSkeleton } from '../../components/feedback/Skeleton';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SavedSearchRow } from './SavedSearchRow';

export function SavedSearchList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListSavedSearchesQuery();
  const emptyState = (
    <EmptyState
      icon="bell-ring"
      ringIcons={['search', 'bike']}
      title={t('savedSearches.emptyTitle')}
      message={t('savedSearches.emptyMessage')}
      action={{ label: t('savedSearches.start'), onPress: () => navigation.navigate('Search') }}
    />
  );
  return (
    <ScrollBody>
      <QueryContent query={query} skeleton={<RowsSkeleton />}>
        {({ items }) =>
          items.length === 0
            ? emptyState
            : items.map(search => <SavedSearchRow key={search.id} search={search} />)
        }
      </QueryContent>
    </ScrollBody>
  );
}
