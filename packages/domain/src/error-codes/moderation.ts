export const MODERATION_ERROR_STATUSES = {
  user_blocked: 403,
} as const;
