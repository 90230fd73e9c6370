import type { Reservation } from '@tebdila/domain/schemas/reservation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/use-formatters';

interface ReviewReminderProps {
  reservation: Reservation;
  onReview: (reservation: Reservation) => void;
}

/** For a member who was away when the deal was completed, or who closed the prompt. */
export function ReviewReminder({ reservation, onReview }: ReviewReminderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  return (
    <Notice
      tone="primary"
      icon="star"
      message={t('review.question', { name: formatMemberName(reservation.otherMember) })}
      action={{ label: t('deals.actions.review'), onPress: () => onReview(reservation) }}
    />
  );
}
