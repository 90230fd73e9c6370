import { getErrorCode, type ApiError } from '../../../data/api/api-error';

const CODE_ERRORS: ApiError['code'][] = ['code_incorrect', 'code_expired', 'code_attempts_exceeded'];

/** True when the server refused the code itself, so that sending it again cannot succeed. */
export function isCodeError(error: unknown): boolean {
  return CODE_ERRORS.includes(getErrorCode(error));
}

/** True when a request for a code failed, but an earlier request, or one whose response was lost, may have sent one. */
export function canCodeHaveArrived(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === 'rate_limited' || errorCode === 'offline';
}
