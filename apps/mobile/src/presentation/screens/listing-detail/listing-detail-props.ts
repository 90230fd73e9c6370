import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';

export interface ListingDetailProps {
  listing: Listing;
  /** Undefined while `listing` is a copy from a deck or a list, which lacks the viewer's fields. */
  detail: ListingDetail | undefined;
}
