import { DatabaseError } from 'pg';

const DEADLOCK_DETECTED = '40P01';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

const NETWORK_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
]);

/** pg raises its own connection errors without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDeadlockError(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === DEADLOCK_DETECTED;
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const hasNetworkCode = 'code' in error && NETWORK_ERROR_CODES.has(String(error.code));
  return hasNetworkCode || CONNECTION_ERROR_MESSAGE.test(error.message);
}
