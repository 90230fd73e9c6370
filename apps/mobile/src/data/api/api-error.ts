import { errorResponseSchema, isErrorCode, type ErrorCode } from '@tebdila/domain/errors';
import type { AxiosResponse } from 'axios';

/** A failed request, as a plain object that the store can hold. */
export interface ApiError {
  /** `offline` means that no response arrived. */
  code: ErrorCode | 'offline';
  /** True when the same request can succeed later. */
  isRecoverable: boolean;
  fields?: Record<string, string>;
  retryAfterSec?: number;
}

export const OFFLINE_ERROR: ApiError = { code: 'offline', isRecoverable: true };

export function parseErrorResponse(response: AxiosResponse<unknown>): ApiError {
  const body = errorResponseSchema.safeParse(response.data).data;
  if (!body) {
    // A proxy or a captive portal answered in place of the server.
    return { code: 'service_unavailable', isRecoverable: true };
  }
  return {
    code: isErrorCode(body.error.code) ? body.error.code : 'internal_error',
    isRecoverable: response.status === 401 || response.status === 429 || response.status >= 500,
    fields: body.error.fields,
    retryAfterSec: Number(response.headers['retry-after']) || undefined,
  };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'isRecoverable' in error;
}

export function getErrorCode(error: unknown): ApiError['code'] {
  return isApiError(error) ? error.code : 'internal_error';
}
