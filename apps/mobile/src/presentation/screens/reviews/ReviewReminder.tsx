import { getAllowedReservationActions } from '@tebdila/domain/reservation-rules';
import type { Reservation } from '@tebdila/domain/schemas/reservation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListActionableReservationsQuery } from '../../../data/api/reservations-api';
import { selectUserId } from '../../../data/session/session-slice';
import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { useAppSelector } from '../../hooks/use-store';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { ReviewSheet } from './ReviewSheet';

/** Offers the review of the latest completed deal to a member who was away or who closed the prompt. */
export function ReviewReminder(): ReactElement | null {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const userId = useAppSelector(selectUserId);
  const nowMs = useNow();
  const { data: page } = useListActionableReservationsQuery({});
  const [reservationToReview, setReservationToReview] = useState<Reservation | null>(null);
  if (userId === null) {
    return null;
  }

  const reservation = page?.items.find(item =>
    getAllowedReservationActions(item, { userId, nowMs }).includes('review'),
  );
  return (
    <>
      {reservation && (
        <Notice
          tone="primary"
          icon="star"
          message={t('review.question', { name: formatMemberName(reservation.otherMember) })}
          action={{ label: t('deals.actions.review'), onPress: () => setReservationToReview(reservation) }}
          style={styles.notice}
        />
      )}
      {reservationToReview && (
        <ReviewSheet reservation={reservationToReview} onClose={() => setReservationToReview(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.xs } });
