import { RESERVATION_TTL_HOURS } from '@tebdila/domain/limits';
import type { OfferAction } from '@tebdila/domain/offer-rules';
import type { Offer } from '@tebdila/domain/schemas/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseOfferMutation } from '../../../data/api/offers-api';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { ConfirmationSheet, type Consequence } from '../../components/sheets/ConfirmationSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { CounterOfferSheet } from './CounterOfferSheet';
import { useOfferLabels } from './use-offer-labels';

export interface OfferSelection {
  offer: Offer;
  action: OfferAction;
}

interface OfferActionSheetProps extends OfferSelection {
  onClose: () => void;
}

export function OfferActionSheet({ offer, action, onClose }: OfferActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const { formatHeadline, formatTopUp } = useOfferLabels();
  const [closeOffer] = useCloseOfferMutation();
  if (action === 'counter') {
    return <CounterOfferSheet offer={offer} onClose={onClose} />;
  }

  const name = formatMemberName(offer.otherMember);
  const topUpLabel = formatTopUp(offer);
  const topUpConsequences: Consequence[] = topUpLabel ? [{ icon: 'banknote', text: topUpLabel }] : [];
  const consequences: Record<typeof action, Consequence[]> = {
    accept: [
      ...topUpConsequences,
      { icon: 'lock', text: t(`offers.accept.reserves.${offer.type}`, { hours: RESERVATION_TTL_HOURS }) },
      { icon: 'calendar-check', text: t('offers.accept.meet', { name }) },
      { icon: 'shield-alert', text: t('offers.accept.commitment') },
    ],
    decline: [
      { icon: 'bell', text: t('deals.otherIsTold', { name }) },
      { icon: 'message-circle', text: t('offers.negotiationStaysOpen') },
    ],
    withdraw: [
      { icon: 'undo-2', text: t('offers.withdraw.closes', { name }) },
      { icon: 'message-circle', text: t('offers.negotiationStaysOpen') },
    ],
  };
  return (
    <ConfirmationSheet
      title={t(`offers.${action}.title`)}
      subtitle={t('offers.termsForItem', { terms: formatHeadline(offer), title: offer.targetItem.title })}
      headerStart={<Thumbnail url={offer.targetItem.photo} />}
      consequences={consequences[action]}
      confirmLabel={t(`offers.${action}.confirm`)}
      confirmVariant={action === 'accept' ? 'accept' : 'danger'}
      cancelLabel={action === 'withdraw' ? t('offers.withdraw.keep') : undefined}
      onConfirm={() => closeOffer({ offerId: offer.id, action }).unwrap()}
      onClose={onClose}
    />
  );
}
