import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMemberListingsInfiniteQuery } from '../../../data/api/listings-api';
import { ListingGrid } from '../listing-grid/ListingGrid';
import { CompactEmptyState } from './CompactEmptyState';

export function MemberListings({ userId, header }: { userId: string; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const query = useListMemberListingsInfiniteQuery(userId);
  return (
    <ListingGrid
      query={query}
      header={header}
      emptyState={
        <CompactEmptyState
          icon="package-open"
          title={t('profile.noListings')}
          message={t('profile.noListingsMessage')}
        />
      }
    />
  );
}
