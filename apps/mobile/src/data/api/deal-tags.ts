import type { ApiError } from './api-error';

/** Everything that a step of a deal can change. A refused step invalidates them too, because it means stale data. */
export const DEAL_TAGS = [
  'Offer',
  'Reservation',
  'Waitlists',
  'Listing',
  'OwnListings',
  'Conversation',
] as const;

/** Deal counts, ratings and reviews. */
export const REPUTATION_TAGS = ['Account', 'User', 'Reviews'] as const;

export const OFFER_LIST_TAG = { type: 'Offer', id: 'LIST' } as const;

/**
 * The `invalidatesTags` of a mutation that keeps the cache when it gets no response. Invalidation evicts the
 * entries that no screen shows, which could not be loaded again offline. Reconnecting refreshes the whole cache.
 */
export function invalidateUnlessOffline<const Tag>(
  tags: readonly Tag[],
): (result: unknown, error: ApiError | undefined) => readonly Tag[] {
  return (_result, error) => (error?.code === 'offline' ? [] : tags);
}
