import { isOfferTypeAllowed } from '@tebdila/domain/offer-rules';

import type { Transaction } from '../../database/transaction';
import { enqueueJob } from '../../jobs/job-queue';
import { isShownInFeed } from '../feed/feed-conditions';
import type { ListingRow } from '../listings/listing-queries';
import { savedSearchMatchingJob } from '../saved-searches/saved-search-jobs';
import { favouriteMatchAlertJob, listingMatchAlertsJob, priceDropAlertsJob } from './matching-jobs';

/** The fields that a saved search filters on, besides the price. */
const SEARCHED_FIELDS = ['status', 'title', 'category', 'mode', 'geohash'] as const;

interface ListingChange {
  listing: ListingRow;
  /** Absent for a new listing. */
  previousListing?: ListingRow;
}

/** Enqueues the jobs that find whom to alert about a published, edited or republished listing. */
export async function handleListingChange(
  transaction: Transaction,
  { listing, previousListing }: ListingChange,
): Promise<void> {
  if (!isShownInFeed(listing)) {
    return;
  }
  const listingId = listing.id;
  if (isOfferTypeAllowed(listing.mode, 'swap')) {
    await enqueueJob(transaction, listingMatchAlertsJob, { listingId });
  }
  // The price of a republished listing can have dropped while it was archived.
  if (previousListing && (listing.priceDzd < previousListing.priceDzd || !isShownInFeed(previousListing))) {
    await enqueueJob(transaction, priceDropAlertsJob, { listingId });
  }

  if (!previousListing || SEARCHED_FIELDS.some(field => listing[field] !== previousListing[field])) {
    await enqueueJob(transaction, savedSearchMatchingJob, { listingId });
  } else if (listing.priceDzd !== previousListing.priceDzd) {
    await enqueueJob(transaction, savedSearchMatchingJob, {
      listingId,
      previousPriceDzd: previousListing.priceDzd,
    });
  }
}

/** Saving a listing makes its match with the member's own listing mutual. */
export async function handleFavouriteSaved(
  transaction: Transaction,
  { userId, listing }: { userId: string; listing: ListingRow },
): Promise<void> {
  if (isOfferTypeAllowed(listing.mode, 'swap')) {
    await enqueueJob(transaction, favouriteMatchAlertJob, { userId, listingId: listing.id });
  }
}
