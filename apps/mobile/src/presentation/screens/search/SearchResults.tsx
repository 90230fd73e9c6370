import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchListingsInfiniteQuery } from '../../../data/api/feed-api';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Footer } from '../../components/layout/Footer';
import { useWidenAction } from '../filters/use-widen-action';
import { ListingGrid } from '../listing-grid/ListingGrid';
import { SaveSearchButton } from './SaveSearchButton';
import { SearchChips, type SearchProps } from './SearchChips';

export function SearchResults({ search, onChange }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const query = useSearchListingsInfiniteQuery(search);
  const widenAction = useWidenAction(search.radius, onChange);
  return (
    <>
      <SearchChips search={search} onChange={onChange} />
      <ListingGrid
        // The results of another search start at the top.
        key={JSON.stringify(search)}
        query={query}
        emptyState={
          <EmptyState
            icon="search"
            ringIcons={['smartphone', 'shirt']}
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
            action={widenAction}
          />
        }
      />
      <Footer>
        <SaveSearchButton search={search} />
      </Footer>
    </>
  );
}
