import type { Transaction } from '../../database/transaction';

// SCAFFOLD
export async function cancelMeetings(
  _transaction: Transaction,
  _members: { userId: string; otherUserId?: string },
): Promise<void> {}
