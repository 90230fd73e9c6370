import { StackActions, useNavigation } from '@react-navigation/native';
import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetListingQuery } from '../../../data/api/listings-api';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { Text } from '../../components/base/Text';
import { Confetti } from '../../components/feedback/Confetti';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RowsSkeleton } from '../../components/feedback/Skeleton';
import { Footer } from '../../components/layout/Footer';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useFormatters } from '../../hooks/use-formatters';
import { SwapMatchesLink } from '../listing-detail/SwapMatchesLink';
import { ItemRow } from '../my-listings/ItemRow';
import { useShareListing } from '../sharing/use-share-listing';

function PublishedListingCard({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatExactPrice } = useFormatters();
  const shareListing = useShareListing();

  return (
    <ItemRow
      title={listing.title}
      photoUri={listing.photos[0]}
      onPress={() => navigation.dispatch(StackActions.replace('ListingDetail', { listingId: listing.id }))}
      endAction={
        <IconButton
          icon="share-2"
          variant="plain"
          label={t('listingDetail.share')}
          onPress={() => shareListing(listing)}
        />
      }
    >
      <Text variant="label" color="primary">
        {formatExactPrice(listing.priceDzd)}
      </Text>
    </ItemRow>
  );
}

export function SubmissionSuccess({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: listing, isLoading } = useGetListingQuery(listingId);

  return (
    <>
      <ScrollBody>
        <EmptyState
          icon="check"
          ringIcons={['party-popper', 'map-pin']}
          title={t('publishing.titles.published')}
          message={t('publishing.messages.published')}
        />
        {isLoading && <RowsSkeleton rowCount={1} />}
        {listing && <PublishedListingCard listing={listing} />}
        {listing && <SwapMatchesLink listing={listing} />}
      </ScrollBody>
      <Footer>
        <Button
          label={t('publishing.openMyListings')}
          onPress={() => navigation.dispatch(StackActions.popTo('MyListings', { status: 'active' }))}
        />
      </Footer>
      <Confetti />
    </>
  );
}
