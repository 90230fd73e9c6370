import type { Reservation } from '@tebdila/domain/schemas/reservation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/use-formatters';
import { ReviewSheet } from './ReviewSheet';

/** Offers the review of a completed deal to a member who was away or who closed the prompt. */
export function ReviewReminder({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const [isReviewing, setIsReviewing] = useState(false);
  const question = t('review.question', { name: formatMemberName(reservation.otherMember) });
  return (
    <>
      <Notice
        tone="primary"
        icon="star"
        message={question}
        action={{ label: t('deals.actions.review'), onPress: () => setIsReviewing(true) }}
      />
      {isReviewing && <ReviewSheet reservation={reservation} onClose={() => setIsReviewing(false)} />}
    </>
  );
}
