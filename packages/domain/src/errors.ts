import { z } from 'zod';

/** The HTTP status of every error code. The phone translates a code as `errors.<code>`. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  account_suspended: 403,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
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

  // Listings and media
  listing_not_found: 404,
  listing_not_editable: 409,
  listing_not_archivable: 409,
  listing_not_archived: 409,
  media_not_owned: 400,
  photo_corrupt: 400,
  photo_too_large: 413,
  photo_too_many_pixels: 413,
  voice_corrupt: 400,
  voice_too_long: 400,
  voice_too_large: 413,
  voice_not_aac: 415,

  // Offers, reservations and reviews
  offer_not_found: 404,
  offer_already_pending: 409,
  offer_not_pending: 409,
  offer_expired: 409,
  offer_type_not_allowed: 409,
  offered_item_not_owned: 400,
  offered_item_unavailable: 409,
  deal_on_own_listing: 403,
  deal_partner_unavailable: 409,
  listing_reserved: 409,
  listing_not_reserved: 409,
  listing_not_sold: 409,
  listing_closed: 409,
  buyer_not_interested: 409,
  reservation_not_found: 404,
  reservation_closed: 409,
  reservation_agreed: 409,
  reservation_already_held: 409,
  waitlist_full: 409,
  review_exists: 409,
  review_window_closed: 409,

  // Chat and meetings
  conversation_not_found: 404,
  conversation_read_only: 403,
  conversation_with_self: 400,
  meeting_not_found: 404,
  meeting_closed: 409,
  meeting_in_past: 400,

  // Blocks, verifications and reports
  user_blocked: 403,
  self_target: 400,
  block_limit_reached: 409,
  self_review: 403,
  already_decided: 409,
  verification_not_found: 404,
  verification_pending: 409,
  already_verified: 409,
  report_not_found: 404,

  // Saved searches
  saved_search_limit_reached: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(value: string): value is ErrorCode {
  return Object.keys(ERROR_STATUSES).includes(value);
}

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string().describe('For developers. Clients translate code'),
      fields: z
        .record(z.string(), z.string())
        .optional()
        .describe('The cause for each invalid field, by path'),
    }),
  })
  .meta({ id: 'Error' });

interface DomainErrorOptions {
  fields?: Record<string, string>;
  retryAfterSec?: number;
}

/** An expected refusal. The server maps it to an error response or to a `message:error` event. */
export class DomainError extends Error {
  override readonly name = 'DomainError';
  readonly code: ErrorCode;
  readonly fields?: Record<string, string>;
  readonly retryAfterSec?: number;

  constructor(code: ErrorCode, message: string, options: DomainErrorOptions = {}) {
    super(message);
    this.code = code;
    this.fields = options.fields;
    this.retryAfterSec = options.retryAfterSec;
  }
}
