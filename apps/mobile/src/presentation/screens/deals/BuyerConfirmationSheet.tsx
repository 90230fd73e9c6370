import { RESERVATION_TTL_HOURS } from '@tebdila/domain/limits';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';
import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCloseReservationMutation,
  useCreateReservationMutation,
} from '../../../data/api/reservations-api';
import { Avatar } from '../../components/member/Avatar';
import { ConfirmationSheet, type Consequence } from '../../components/sheets/ConfirmationSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { SIZES } from '../../theme/metrics';
import { useSaleConsequences } from './use-sale-consequences';

export interface BuyerSheetProps {
  listing: ListingDetail;
  purpose: 'reserve' | 'complete';
  onClose: () => void;
}

export function BuyerConfirmationSheet({
  listing,
  purpose,
  buyer,
  onClose,
}: BuyerSheetProps & { buyer: PublicUser }): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const [createReservation, { data: createdReservation }] = useCreateReservationMutation();
  const [closeReservation] = useCloseReservationMutation();
  const consequences: Record<typeof purpose, Consequence[]> = {
    complete: useSaleConsequences(buyer, 'cash'),
    reserve: [
      {
        icon: 'lock',
        text: t('deals.reserve.duration', { name: formatMemberName(buyer), hours: RESERVATION_TTL_HOURS }),
      },
      { icon: 'users', text: t('deals.reserve.othersWait') },
      { icon: 'shield-alert', text: t('deals.reserve.commitment') },
    ],
  };

  // A retry reuses the reservation of the first attempt. After a lost response, only `listing` has it.
  const existingReservation =
    listing.reservation?.buyerId === buyer.id ? listing.reservation : createdReservation;

  async function submitBuyer(): Promise<void> {
    const reservation =
      existingReservation ?? (await createReservation({ listingId: listing.id, buyerId: buyer.id }).unwrap());
    if (purpose === 'complete') {
      await closeReservation({ reservationId: reservation.id, action: 'complete' }).unwrap();
    }
  }

  return (
    <ConfirmationSheet
      title={t(`deals.${purpose}.title`)}
      subtitle={listing.title}
      headerStart={<Avatar member={buyer} size={SIZES.touchTarget} />}
      consequences={consequences[purpose]}
      confirmLabel={t(`deals.${purpose}.confirm`)}
      onConfirm={submitBuyer}
      onClose={onClose}
    />
  );
}
