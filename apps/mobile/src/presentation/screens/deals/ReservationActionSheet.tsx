import type { ReservationAction } from '@tebdila/domain/reservation-rules';
import type { Reservation } from '@tebdila/domain/schemas/reservation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseReservationMutation } from '../../../data/api/reservations-api';
import { Notice } from '../../components/feedback/Notice';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { ConfirmationSheet, type Consequence } from '../../components/sheets/ConfirmationSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { ReviewSheet } from '../reviews/ReviewSheet';
import { useSaleConsequences } from './use-sale-consequences';

interface ReservationActionSheetProps {
  reservation: Reservation;
  action: ReservationAction;
  onClose: () => void;
}

export type ReservationSelection = Omit<ReservationActionSheetProps, 'onClose'>;

/** The Mark sold confirmation also leads to Release, the seller's other way to end a reservation. */
export function ReservationActionSheet({
  reservation,
  action: initialAction,
  onClose,
}: ReservationActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const [closeReservation] = useCloseReservationMutation();
  const [action, setAction] = useState(initialAction);
  const type = reservation.isSwap ? 'swap' : 'cash';
  const saleConsequences = useSaleConsequences(reservation.otherMember, type);
  if (action === 'review') {
    return <ReviewSheet reservation={reservation} onClose={onClose} />;
  }

  const handOverConsequences: Consequence[] = [
    { icon: 'users', text: t(`deals.handOver.${type}`) },
    { icon: 'bell', text: t('deals.otherIsTold', { name: formatMemberName(reservation.otherMember) }) },
  ];
  const consequences: Record<typeof action, Consequence[]> = {
    complete: saleConsequences,
    release: [{ icon: 'shield-alert', text: t('deals.release.penalty') }, ...handOverConsequences],
    decline: [{ icon: 'shield-check', text: t('deals.decline.noPenalty') }, ...handOverConsequences],
  };
  return (
    <ConfirmationSheet
      title={t(`deals.${action}.title`)}
      subtitle={reservation.listing.title}
      headerStart={<Thumbnail url={reservation.listing.photo} />}
      consequences={consequences[action]}
      confirmLabel={t(`deals.${action}.confirm`)}
      confirmVariant={action === 'release' ? 'danger' : 'primary'}
      cancelLabel={action === 'complete' ? undefined : t('deals.keepReservation')}
      onConfirm={() => closeReservation({ reservationId: reservation.id, action }).unwrap()}
      onClose={onClose}
    >
      {action === 'complete' && (
        <Notice
          tone="neutral"
          icon="lock-open"
          message={t('deals.complete.fellThrough')}
          action={{ label: t('deals.actions.release'), onPress: () => setAction('release') }}
        />
      )}
    </ConfirmationSheet>
  );
}
