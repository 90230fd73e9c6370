import type { Offer, OfferTerms } from '@tebdila/domain/schemas/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCounterOfferMutation } from '../../../data/api/offers-api';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { Sheet } from '../../components/sheets/Sheet';
import { OfferForm } from './OfferForm';
import { isViewerBuyer, useOfferLabels } from './use-offer-labels';

export function CounterOfferSheet({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatTerms } = useOfferLabels();
  const [counterOffer, submission] = useCounterOfferMutation();
  const { listing, buyerId, otherMember, topUpDzd } = offer;
  const role = isViewerBuyer(offer) ? 'buyer' : 'seller';
  const items = offer.offeredItems.filter(item => item.isAvailable);

  async function sendCounter(terms: OfferTerms): Promise<void> {
    const { data: counter } = await counterOffer({ offerId: offer.id, terms });
    if (counter) {
      onClose();
    }
  }

  return (
    <Sheet
      shouldConfirmDiscard
      title={t('offerForm.counterTitle')}
      subtitle={t('offerForm.counteredTerms', { terms: formatTerms(offer) })}
      headerStart={<Thumbnail url={listing.photo} />}
      onClose={onClose}
    >
      <OfferForm
        negotiation={{ listing, buyerId, role, otherMember, counteredDzd: offer.amountDzd }}
        initialSwap={offer.type === 'swap' ? { items, topUpDzd } : undefined}
        submitLabel={t('offerForm.sendCounter')}
        submission={submission}
        onSubmit={sendCounter}
      />
    </Sheet>
  );
}
