import { z } from 'zod';

import { ACCOUNT_ERROR_STATUSES } from './error-codes/account';
import { CHAT_ERROR_STATUSES } from './error-codes/chat';
import { DEAL_ERROR_STATUSES } from './error-codes/deal';
import { LISTING_ERROR_STATUSES } from './error-codes/listing';
import { MATCHING_ERROR_STATUSES } from './error-codes/matching';
import { MODERATION_ERROR_STATUSES } from './error-codes/moderation';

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
  ...ACCOUNT_ERROR_STATUSES,
  ...LISTING_ERROR_STATUSES,
  ...DEAL_ERROR_STATUSES,
  ...CHAT_ERROR_STATUSES,
  ...MODERATION_ERROR_STATUSES,
  ...MATCHING_ERROR_STATUSES,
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
