import { getAllowedReservationActions } from '@tebdila/domain/reservation-rules';
import type { Reservation } from '@tebdila/domain/schemas/reservation';

import { useListActionableReservationsQuery } from '../../../data/api/reservations-api';
import { selectUserId } from '../../../data/session/session-slice';
import { useNow } from '../../hooks/use-now';
import { useAppSelector } from '../../hooks/use-store';

/** The latest completed deal that the member can still review. */
export function useReviewableReservation(): Reservation | undefined {
  const userId = useAppSelector(selectUserId);
  const nowMs = useNow();
  const { data: page } = useListActionableReservationsQuery({});
  if (userId === null) {
    return undefined;
  }
  return page?.items.find(item => getAllowedReservationActions(item, { userId, nowMs }).includes('review'));
}
