import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';

import type { CachedListing } from '../../../data/api/cached-listings';

export interface ListingDetailProps {
  listing: CachedListing;
  /** Undefined while `listing` is a copy from a deck or a list, which lacks the state of its deal. */
  detail: ListingDetail | undefined;
}
