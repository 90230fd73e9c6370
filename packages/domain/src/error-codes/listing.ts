export const LISTING_ERROR_STATUSES = {
  listing_not_found: 404,
  media_not_owned: 400,
} as const;
