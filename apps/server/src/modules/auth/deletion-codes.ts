import type { Context } from '../../context';
import { findUserByContact, type UserRow } from '../users/user-queries';
import { createCodeExpiredError, redeemCode } from './code-operations';

/** Returns the account whose owner received `code`. */
export function verifyDeletionCode(
  context: Context,
  { contact, code }: { contact: string; code: string },
): Promise<UserRow> {
  return redeemCode(context, { contact, code, purpose: 'account_deletion' }, async transaction => {
    const user = await findUserByContact(transaction, contact);
    if (!user) {
      throw createCodeExpiredError();
    }
    return user;
  });
}
