import { getOtherPartyId } from '@tebdila/domain/offer-rules';
import type { NotificationType } from '@tebdila/domain/schemas/notification';

import type { Transaction } from '../../database/transaction';
import { createNotification } from '../notifications/create-notification';
import type { MeetingRow } from './meeting-queries';
import { buildMeeting } from './meeting-responses';

export function emitMeetingUpdate(transaction: Transaction, row: MeetingRow): void {
  transaction.runAfterCommit(() =>
    transaction.events.emitToUsers([row.buyerId, row.sellerId], 'meeting:update', buildMeeting(row)),
  );
}

/** Notifies the member of the meeting who is not `actorId`. */
export function notifyOtherMember(
  transaction: Transaction,
  row: MeetingRow,
  { type, actorId }: { type: NotificationType; actorId: string },
): Promise<void> {
  const { listingId, conversationId } = row;
  const userId = getOtherPartyId(row, actorId);
  return createNotification(transaction, { userId, type, actorId, listingId, conversationId });
}
