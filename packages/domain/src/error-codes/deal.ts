export const DEAL_ERROR_STATUSES = {
  offer_not_found: 404,
  listing_reserved: 409,
} as const;
