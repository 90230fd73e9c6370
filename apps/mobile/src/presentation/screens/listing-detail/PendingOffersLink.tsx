import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListOwnListingsInfiniteQuery } from '../../../data/api/listings-api';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';

/** Leads the owner to the offers that My listings counts for `listing`. Renders nothing when there are none. */
export function PendingOffersLink({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData } = useListOwnListingsInfiniteQuery(listing.status);
  const ownListing = currentData?.pages.flatMap(page => page.items).find(item => item.id === listing.id);
  if (!ownListing || ownListing.pendingOfferCount === 0) {
    return null;
  }

  return (
    <ListCard>
      <ListRow
        icon="tag"
        label={t('ownListing.pendingOffers', { count: ownListing.pendingOfferCount })}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Inbox', params: { tab: 'offers' } }, { pop: true })
        }
      />
    </ListCard>
  );
}
