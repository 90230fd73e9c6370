import { LISTING_STATUSES } from '@tebdila/domain/schemas/listing';

import type { Transaction } from '../../database/transaction';
import { buildMessage } from '../chat/message-responses';
import { listListingsByIds } from '../listings/listing-queries';
import { takeDownListing } from '../listings/listing-removal';
import { deleteMedia } from '../media/media-deletion';
import { cancelMeetingsWithNotifications } from '../meetings/meeting-cancellation';
import { createNotification } from '../notifications/create-notification';
import { closeDealsOfUser } from '../reservations/deal-effects';
import {
  getMessageById,
  lockListingIdsBySeller,
  markMessageRemoved,
  REMOVED_MESSAGE_COLUMNS,
} from './takedown-queries';

/**
 * A request that was authenticated before a suspension or deletion can commit after it. A job therefore repeats
 * the takedown after this delay, which exceeds the request timeout.
 */
export const TAKEDOWN_REPEAT_DELAY = { minutes: 3 };

export async function removeListing(transaction: Transaction, listingId: string): Promise<void> {
  const [listing] = await listListingsByIds(transaction, [listingId]);
  if (listing && listing.status !== 'deleted') {
    await takeDownListing(transaction, listingId, { status: 'deleted', cause: 'moderation' });
    await createNotification(transaction, { userId: listing.sellerId, type: 'listing_removed', listingId });
  }
}

export async function removeMessage(transaction: Transaction, messageId: string): Promise<void> {
  const row = await getMessageById(transaction, messageId);
  const { buyerId, sellerId } = await markMessageRemoved(transaction, messageId);
  if (row.mediaKey !== null) {
    await deleteMedia(transaction, [row.mediaKey]);
  }
  // A phone replaces the message that has the same id.
  const message = buildMessage(transaction, { ...row, ...REMOVED_MESSAGE_COLUMNS });
  transaction.runAfterCommit(() =>
    transaction.events.emitToUsers([buyerId, sellerId], 'message:new', message),
  );
}

/** Takes down the member's listings and ends their deals and meetings, at no cost to the other side. */
export async function takeDownMember(
  transaction: Transaction,
  userId: string,
  listingStatus: 'archived' | 'deleted',
): Promise<void> {
  // This comes first, because it locks the listings of all the member's deals at once, in id order.
  await closeDealsOfUser(transaction, userId);

  const affectedStatuses =
    listingStatus === 'archived' ? (['active', 'reserved'] as const) : LISTING_STATUSES;
  for (const listingId of await lockListingIdsBySeller(transaction, userId, affectedStatuses)) {
    await takeDownListing(transaction, listingId, { status: listingStatus, cause: 'moderation' });
  }
  await cancelMeetingsWithNotifications(transaction, { userId });
}
