import { DomainError } from '@tebdila/domain/errors';

import type { Transaction } from '../../database/transaction';
import { hashText } from '../../hashing';
import type { UserRow } from '../users/user-queries';
import { deleteCodeByContact } from './code-queries';
import { deleteRegistrationTokenByPhone } from './registration-token-queries';

function listContacts({ phone, email }: UserRow): string[] {
  return [phone, email].filter(contact => contact !== null);
}

/** Keeps a hash of the user's number and address, so that neither can register again. */
export async function banContacts({ database }: Transaction, user: UserRow): Promise<void> {
  await database
    .insertInto('bannedContacts')
    .values(listContacts(user).map(contact => ({ contactHash: hashText(contact) })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function assertContactNotBanned({ database }: Transaction, contact: string): Promise<void> {
  const row = await database
    .selectFrom('bannedContacts')
    .selectAll()
    .where('contactHash', '=', hashText(contact))
    .executeTakeFirst();
  if (row) {
    throw new DomainError(
      'contact_banned',
      'The phone number or e-mail address belonged to a suspended account',
    );
  }
}

/** Deletes the codes and registration tokens that hold the user's number or address. */
export async function eraseAuthRecords(transaction: Transaction, user: UserRow): Promise<void> {
  for (const contact of listContacts(user)) {
    await deleteCodeByContact(transaction, contact);
  }
  if (user.phone !== null) {
    await deleteRegistrationTokenByPhone(transaction, user.phone);
  }
}
