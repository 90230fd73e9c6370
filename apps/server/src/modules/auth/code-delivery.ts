import { randomInt } from 'node:crypto';

import { hash } from '@node-rs/argon2';
import { DEFAULT_LANGUAGE } from '@tebdila/domain/languages';
import { CODE_LENGTH, CODE_TTL_MINUTES } from '@tebdila/domain/limits';
import { isEmailAddress } from '@tebdila/domain/schemas/auth';
import { idSchema } from '@tebdila/domain/schemas/common';
import { getTranslator } from '@tebdila/locales/translator';
import { z } from 'zod';

import type { Context } from '../../context';
import { defineJob } from '../../jobs/job-queue';
import { findUserByContact } from '../users/user-queries';
import { updateCodeHash } from './code-queries';

export const deliverCodeJob = defineJob('deliver_code', z.object({ codeId: idSchema }));

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Generates the code at the time of sending, so that neither a table nor the job queue holds it in clear text. */
export async function deliverCode(context: Context, { codeId }: { codeId: string }): Promise<void> {
  const code = generateCode();
  // Argon2id, because all six-digit codes can be tried against a fast hash in under a second.
  const row = await updateCodeHash(context, codeId, await hash(code));
  if (!row) {
    return;
  }
  // Decided here and not in the request, whose response must not reveal whether the account exists.
  const user = await findUserByContact(context, row.contact);
  if (!user && row.purpose !== 'sign_in') {
    return;
  }

  const t = getTranslator(row.language ?? user?.language ?? DEFAULT_LANGUAGE);
  const text = t(`codeMessages.texts.${row.purpose}`, { code });
  if (isEmailAddress(row.contact)) {
    await context.mailer.sendMail({
      to: row.contact,
      subject: t(`codeMessages.subjects.${row.purpose}`),
      text: `${text}\n\n${t('codeMessages.mailFooter', { minutes: CODE_TTL_MINUTES })}`,
    });
  } else {
    await context.smsGateway.sendSms({ to: row.contact, text });
  }
}
