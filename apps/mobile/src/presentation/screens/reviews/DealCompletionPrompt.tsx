import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { useGetReservationQuery } from '../../../data/api/reservations-api';
import { closeReviewPrompt, selectPromptedReservationId } from '../../../data/deals/deals-slice';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { ReviewSheet } from './ReviewSheet';

/** Opens the review sheet over any screen, for both parties, when a deal is completed. */
export function DealCompletionPrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const reservationId = useAppSelector(selectPromptedReservationId);
  const { currentData: reservation } = useGetReservationQuery(reservationId ?? skipToken);
  if (!reservation) {
    return null;
  }
  return (
    <ReviewSheet reservation={reservation} isNewlyCompleted onClose={() => dispatch(closeReviewPrompt())} />
  );
}
