import type { Language } from '@tebdila/domain/languages';
import type { CodeDelivery } from '@tebdila/domain/schemas/auth';

import type { Context } from '../../context';
import { findUserByContact, type UserRow } from '../users/user-queries';
import { createCodeExpiredError, redeemCode, requestCode } from './code-operations';

/** `contact` is an output of `contactSchema`. The result is the same whether or not an account has it. */
export function requestDeletionCode(
  context: Context,
  request: { contact: string; language?: Language; ip: string },
): Promise<CodeDelivery> {
  return requestCode(context, { ...request, purpose: 'account_deletion' });
}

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
