export const ACCOUNT_ERROR_STATUSES = {
  code_incorrect: 400,
  code_expired: 400,
  credentials_incorrect: 400,
  email_taken: 409,
  user_not_found: 404,
} as const;
