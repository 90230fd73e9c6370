export const ACCOUNT_ERROR_STATUSES = {
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exceeded: 429,
  sms_unavailable: 429,
  registration_expired: 400,
  credentials_incorrect: 400,
  contact_banned: 403,
  email_taken: 409,
  email_not_confirmable: 409,
  user_not_found: 404,
} as const;
