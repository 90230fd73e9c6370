import { DomainError } from '@tebdila/domain/errors';
import type { BaseLogger } from 'pino';

import { isDatabaseUnavailableError } from './database/database-errors';

/** Maps any failure to the error that a client may see. Unexpected failures are logged and their text is withheld. */
export function mapToDomainError(error: unknown, logger: Pick<BaseLogger, 'error'>): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  logger.error({ err: error }, 'Operation failed');
  if (isDatabaseUnavailableError(error)) {
    return new DomainError('service_unavailable', 'The database is unavailable');
  }
  return new DomainError('internal_error', 'Unexpected server error');
}
