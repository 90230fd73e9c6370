import type { Transaction } from '../../database/transaction';
import { emitMeetingUpdate, notifyOtherMember } from './meeting-events';
import { cancelOpenMeetingRows, type MeetingFilter } from './meeting-queries';

/** Cancels the open meetings that match `filter`, and emits `meeting:update` for each. Creates no notification. */
export async function cancelMeetings(transaction: Transaction, filter: MeetingFilter): Promise<void> {
  for (const row of await cancelOpenMeetingRows(transaction, filter)) {
    emitMeetingUpdate(transaction, row);
  }
}

/** Like `cancelMeetings`, and notifies each member who was still expecting to meet `filter.userId`. */
export async function cancelMeetingsWithNotifications(
  transaction: Transaction,
  filter: MeetingFilter,
): Promise<void> {
  for (const row of await cancelOpenMeetingRows(transaction, filter)) {
    emitMeetingUpdate(transaction, row);
    if (row.at > transaction.now) {
      await notifyOtherMember(transaction, row, { type: 'meeting_cancelled', actorId: filter.userId });
    }
  }
}
