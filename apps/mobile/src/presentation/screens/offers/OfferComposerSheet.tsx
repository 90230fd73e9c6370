import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';
import type { Offer, OfferTerms } from '@tebdila/domain/schemas/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetListingQuery } from '../../../data/api/listings-api';
import { useCreateOfferMutation } from '../../../data/api/offers-api';
import { selectUserId } from '../../../data/session/session-slice';
import { Notice } from '../../components/feedback/Notice';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppSelector } from '../../hooks/use-store';
import { CompactQueryContent } from '../deals/CompactQueryContent';
import type { Negotiation } from './offer-form-types';
import { OfferForm } from './OfferForm';
import { PendingOfferSummary } from './PendingOfferSummary';
import { buildSwapItem } from './use-swap-items';

interface OfferComposerSheetProps {
  listingId: string;
  prefill?: { offeredListingId: string; topUpDzd: number };
  onClose: () => void;
}

interface ComposerContentProps extends Pick<OfferComposerSheetProps, 'prefill'> {
  listing: ListingDetail;
  buyerId: string;
  onOpenOffer: (offer: Offer) => void;
}

function NewOfferForm({ listing, buyerId, prefill, onOpenOffer }: ComposerContentProps): ReactElement {
  const { t } = useTranslation();
  const [createOffer, submission] = useCreateOfferMutation();
  const offeredListingQuery = useGetListingQuery(prefill?.offeredListingId ?? skipToken);

  async function sendOffer(terms: OfferTerms): Promise<void> {
    const { data: offer } = await createOffer({ ...terms, listingId: listing.id });
    if (offer) {
      onOpenOffer(offer);
    }
  }

  const negotiation: Negotiation = {
    listing,
    buyerId,
    role: 'buyer',
    otherMember: listing.seller,
    counteredDzd: null,
  };
  const formProps = { negotiation, submission, submitLabel: t('offerForm.send'), onSubmit: sendOffer };
  if (!prefill) {
    return <OfferForm {...formProps} />;
  }
  return (
    <CompactQueryContent query={offeredListingQuery}>
      {offeredListing => (
        <OfferForm
          {...formProps}
          initialSwap={{ items: [buildSwapItem(offeredListing)], topUpDzd: prefill.topUpDzd }}
        />
      )}
    </CompactQueryContent>
  );
}

function ComposerContent(props: ComposerContentProps): ReactElement {
  const { listing, buyerId, onOpenOffer } = props;
  const { t } = useTranslation();
  // A card in the deck can be older than a sale, or than the sign-in of its own seller.
  if (listing.status === 'sold') {
    return <Notice tone="primary" icon="handshake" message={t('listingDetail.sold')} />;
  }
  if (listing.sellerId === buyerId) {
    return <Notice tone="primary" icon="user" message={t('errors.deal_on_own_listing')} />;
  }
  if (listing.pendingOfferId) {
    return <PendingOfferSummary offerId={listing.pendingOfferId} onOpen={onOpenOffer} />;
  }
  return (
    <>
      {listing.status === 'reserved' && !listing.reservation && (
        <Notice tone="primary" icon="lock" message={t('offerForm.reservedForOther')} />
      )}
      <NewOfferForm {...props} />
    </>
  );
}

/** Opens the chat once the offer is sent. */
export function OfferComposerSheet({
  listingId,
  prefill,
  onClose,
}: OfferComposerSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatExactPrice, joinParts } = useFormatters();
  const buyerId = useAppSelector(selectUserId);
  const query = useGetListingQuery(listingId);
  if (buyerId === null) {
    return null;
  }

  function openOffer({ conversationId }: Offer): void {
    onClose();
    navigation.navigate('Chat', { conversationId });
  }

  const loadedListing = query.currentData;
  return (
    <Sheet
      shouldConfirmDiscard
      title={t('offerForm.title')}
      subtitle={loadedListing && joinParts(formatExactPrice(loadedListing.priceDzd), loadedListing.title)}
      headerStart={loadedListing && <Thumbnail url={loadedListing.photos[0]} />}
      onClose={onClose}
    >
      <CompactQueryContent query={query}>
        {listing => (
          <ComposerContent listing={listing} buyerId={buyerId} prefill={prefill} onOpenOffer={openOffer} />
        )}
      </CompactQueryContent>
    </Sheet>
  );
}
