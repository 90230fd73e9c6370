import type { Transaction } from '../../database/transaction';
import { emitMeetingUpdate } from './meeting-events';
import { cancelOpenMeetingRows, type MeetingFilter } from './meeting-queries';

/** Cancels the open meetings that match `filter`, and emits `meeting:update` for each. Creates no notification. */
export async function cancelMeetings(transaction: Transaction, filter: MeetingFilter): Promise<void> {
  for (const row of await cancelOpenMeetingRows(transaction, filter)) {
    emitMeetingUpdate(transaction, row);
  }
}
