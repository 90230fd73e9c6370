import type { Offer } from '@tebdila/domain/schemas/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOfferQuery } from '../../../data/api/offers-api';
import { Button } from '../../components/base/Button';
import { Notice } from '../../components/feedback/Notice';
import { CompactQueryContent } from '../deals/CompactQueryContent';
import { OfferTermsView } from './OfferTermsView';

interface PendingOfferSummaryProps {
  offerId: string;
  onOpen: (offer: Offer) => void;
}

/** Replaces the composer while the buyer already has a pending offer on the listing. */
export function PendingOfferSummary({ offerId, onOpen }: PendingOfferSummaryProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetOfferQuery(offerId);
  return (
    <CompactQueryContent query={query}>
      {offer => (
        <>
          <Notice tone="warning" icon="clock" message={t('errors.offer_already_pending')} />
          <OfferTermsView offer={offer} />
          <Button label={t('offers.seeOffer')} onPress={() => onOpen(offer)} />
        </>
      )}
    </CompactQueryContent>
  );
}
