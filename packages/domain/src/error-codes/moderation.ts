export const MODERATION_ERROR_STATUSES = {
  user_blocked: 403,
  self_target: 400,
  block_limit_reached: 409,
  self_review: 403,
  already_decided: 409,
  verification_not_found: 404,
  verification_pending: 409,
  already_verified: 409,
  report_not_found: 404,
} as const;
