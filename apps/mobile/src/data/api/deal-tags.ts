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
