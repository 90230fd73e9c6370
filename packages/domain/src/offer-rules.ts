import type { ListingMode } from './schemas/listing';
import type { OfferType } from './schemas/offer';

export function isOfferTypeAllowed(mode: ListingMode, type: OfferType): boolean {
  return mode === 'both' || mode === type;
}
