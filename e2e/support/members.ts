/** Overrides of `createUser` for a verified member with a high rating and high reliability. */
export const TRUSTED_SELLER = {
  verified: 'approved',
  ratingSum: 132,
  ratingCount: 27,
  completedDeals: 31,
  avgReplyMinutes: 18,
} as const;
