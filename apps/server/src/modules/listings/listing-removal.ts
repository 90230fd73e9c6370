import type { Transaction } from '../../database/transaction';
import { deleteMedia, scheduleReferenceCheck } from '../media/media-deletion';
import { cancelMeetingsWithNotifications } from '../meetings/meeting-cancellation';
import { closeDealsOfListing } from '../reservations/deal-effects';
import { lockListingWithDeals } from '../reservations/deal-locks';
import { emitListingUpdate } from './listing-events';
import { updateListing, type ListingRow } from './listing-queries';

interface Removal {
  status: 'archived' | 'deleted';
  cause: 'owner' | 'moderation';
}

/** Returns the keys that the deleted listing keeps: its chats show the cover, unless a reviewer removed it. */
async function releasePhotos(
  transaction: Transaction,
  photoKeys: string[],
  cause: Removal['cause'],
): Promise<string[]> {
  if (cause === 'moderation') {
    await deleteMedia(transaction, photoKeys);
    return [];
  }
  await scheduleReferenceCheck(transaction, photoKeys.slice(1));
  return photoKeys.slice(0, 1);
}

/** Ends the listing's meetings, offers, reservation and waiting list. Throws `listing_not_found` if it is deleted. */
export async function takeDownListing(
  transaction: Transaction,
  listingId: string,
  { status, cause }: Removal,
): Promise<ListingRow> {
  const listing = await lockListingWithDeals(transaction, listingId);
  await emitListingUpdate(transaction, listingId);
  await cancelMeetingsWithNotifications(transaction, { userId: listing.sellerId, listingId });
  await closeDealsOfListing(transaction, listing, cause);
  const photoKeys =
    status === 'deleted' ? await releasePhotos(transaction, listing.photoKeys, cause) : listing.photoKeys;
  return updateListing(transaction, listingId, {
    status,
    photoKeys,
    reservationId: null,
    reservedUntil: null,
  });
}
