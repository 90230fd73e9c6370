import type { DealState } from '@tebdila/domain/schemas/deal-state';

import type { Context } from '../../context';
import type { ListingRow } from '../listings/listing-queries';

// SCAFFOLD
export async function loadDealState(
  _context: Context,
  _listing: ListingRow,
  _viewerId: string | null,
): Promise<DealState> {
  return { reservedFor: null, reservationId: null, waitlist: [], waitlistCount: 0, waitlistPosition: null };
}
export async function countPendingOffers(
  _context: Context,
  _listingIds: string[],
): Promise<Map<string, number>> {
  return new Map();
}
