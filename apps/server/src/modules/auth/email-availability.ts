import { DomainError } from '@tebdila/domain/errors';
import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction';
import { findUserByContact } from '../users/user-queries';
import { assertContactNotBanned } from './banned-contacts';

/** Throws unless `email` is available, and keeps other transactions from taking it until this one ends. */
export async function lockAvailableEmail(transaction: Transaction, email: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction.database);
  if (await findUserByContact(transaction, email)) {
    throw new DomainError('email_taken', 'email belongs to another account');
  }
  await assertContactNotBanned(transaction, email);
}
