export const MATCHING_ERROR_STATUSES = {
  saved_search_limit_reached: 409,
} as const;
