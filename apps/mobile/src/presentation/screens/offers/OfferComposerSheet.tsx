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
import { PendingOfferLink } from './PendingOfferLink';
import { buildSwapItem } from './use-swap-items';

interface OfferComposerSheetProps {
  listingId: string;
  prefill?: { offeredListingId: string; topUpDzd: number };
  onClose: () => void;
}

interface NewOfferFormProps extends Pick<OfferComposerSheetProps, 'prefill'> {
  listing: ListingDetail;
  buyerId: string;
  onSend: (offer: Offer) => void;
}

function NewOfferForm({ listing, buyerId, prefill, onSend }: NewOfferFormProps): ReactElement {
  const { t } = useTranslation();
  const [createOffer, submission] = useCreateOfferMutation();
  const offeredListingQuery = useGetListingQuery(prefill?.offeredListingId ?? skipToken);

  async function sendOffer(terms: OfferTerms): Promise<void> {
    const { data: offer } = await createOffer({ ...terms, listingId: listing.id });
    if (offer) {
      onSend(offer);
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
        {listing =>
          listing.pendingOfferId ? (
            <PendingOfferLink offerId={listing.pendingOfferId} onOpen={openOffer} />
          ) : (
            <>
              {listing.status === 'reserved' && !listing.reservation && (
                <Notice tone="warning" icon="lock" message={t('offerForm.reservedForOther')} />
              )}
              <NewOfferForm listing={listing} buyerId={buyerId} prefill={prefill} onSend={openOffer} />
            </>
          )
        }
      </CompactQueryContent>
    </Sheet>
  );
}
