import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@tebdila/domain/schemas/listing';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListOwnListingsInfiniteQuery } from '../../../data/api/listings-api';
import { DealLinkCard } from '../deals/DealLinkCard';

/** Only `GET /me/listings` has the count, so its pages are loaded up to the one that holds the listing. */
function usePendingOfferCount({ id, status }: Listing): number {
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } =
    useListOwnListingsInfiniteQuery(status);
  const ownListing = currentData?.pages.flatMap(page => page.items).find(item => item.id === id);
  const shouldLoadNextPage = !ownListing && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldLoadNextPage) {
      void fetchNextPage();
    }
  }, [shouldLoadNextPage, fetchNextPage, currentData]);

  return ownListing?.pendingOfferCount ?? 0;
}

/** Leads the owner of `listing` to its pending offers. Renders nothing when there are none. */
export function PendingOffersLink({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingOfferCount = usePendingOfferCount(listing);
  if (pendingOfferCount === 0) {
    return null;
  }

  return (
    <DealLinkCard
      icon="tag"
      tone="primary"
      title={t('ownListing.pendingOffers', { count: pendingOfferCount })}
      detail={t('ownListing.seeOffers')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Inbox', params: { tab: 'offers' } }, { pop: true })
      }
    />
  );
}
