import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../data/api/api-error';
import { findCachedListing } from '../../../data/api/cached-listings';
import { useGetListingQuery } from '../../../data/api/listings-api';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAppDispatch } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';
import { RADII, SIZES } from '../../theme/metrics';
import { DetailContent } from './DetailContent';

function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock aspectRatio={1.3} borderRadius={RADII.card} />
      <Card gap="md">
        <SkeletonBlock width={128} height={SIZES.chip} borderRadius={RADII.round} />
        <SkeletonBlock width="80%" height={20} />
        <SkeletonBlock height={40} />
      </Card>
      <SkeletonBlock height={72} borderRadius={RADII.card} />
      <SkeletonBlock height={72} borderRadius={RADII.card} />
    </Skeleton>
  );
}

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

  if (!listing) {
    return (
      <Screen background="canvas">
        <ScreenHeader />
        <ScrollBody>
          {query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <DetailSkeleton />}
        </ScrollBody>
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
