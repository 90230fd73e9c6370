import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../data/api/api-error';
import { findCachedListing } from '../../../data/api/cached-listings';
import { useGetListingQuery } from '../../../data/api/listings-api';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAppDispatch } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';
import { DetailContent } from './DetailContent';
import { DetailSkeleton } from './DetailSkeleton';

export function ListingDetailScreen({ route, navigation }: ScreenProps<'ListingDetail'>): ReactElement {
  const { listingId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useGetListingQuery(listingId, { refetchOnMountOrArgChange: true });
  const cachedListing = useMemo(() => dispatch(findCachedListing(listingId)), [dispatch, listingId]);
  const listing = query.currentData ?? cachedListing;
  const errorCode = query.error && getErrorCode(query.error);

  if (errorCode === 'listing_not_found') {
    return (
      <Screen>
        <ScreenHeader />
        <ScrollBody>
          <EmptyState
            icon="package-x"
            ringIcons={['search', 'map-pin']}
            title={t('listingDetail.unavailableTitle')}
            message={t('listingDetail.unavailableMessage')}
            action={{
              label: t('listingDetail.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  if (!listing && query.isError) {
    return (
      <Screen>
        <ScreenHeader />
        <ScrollBody>
          <ErrorState error={query.error} onRetry={query.refetch} />
        </ScrollBody>
      </Screen>
    );
  }

  if (!listing) {
    return (
      <Screen background="canvas">
        <DetailSkeleton />
        <ScreenHeader />
      </Screen>
    );
  }

  const staleNotice = query.isError && (
    <Notice
      tone="warning"
      icon={errorCode === 'offline' ? 'wifi-off' : 'cloud-alert'}
      message={t(errorCode === 'offline' ? 'listingDetail.offlineCopy' : 'listingDetail.staleCopy')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
  return <DetailContent key={listingId} listing={listing} detail={query.currentData} notice={staleNotice} />;
}
