import type { ListingMode } from '@tebdila/domain/schemas/listing';

import type { Transaction } from '../../database/transaction';

// SCAFFOLD
export async function closeDealsOfListing(
  _transaction: Transaction,
  _listingId: string,
  _cause: 'owner' | 'moderation',
): Promise<void> {}
export async function declineOffersNotAllowedByMode(
  _transaction: Transaction,
  _listingId: string,
  _mode: ListingMode,
): Promise<void> {}
export async function closeDealsBetweenUsers(
  _transaction: Transaction,
  _userIds: [string, string],
): Promise<void> {}
export async function closeDealsOfUser(_transaction: Transaction, _userId: string): Promise<void> {}
