import { z } from 'zod';

import { CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { parseMobileNumber } from '../phone-numbers';
import { normalizeTypedInput } from '../text';
import { languageSchema } from './common';
import { profileFieldsSchema, sessionSchema } from './user';

export const REGISTRATION_TOKEN_TTL_MINUTES = 30;

/** The longest address that SMTP can carry (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 100;

const phoneSchema = z.string('phone_invalid').transform((text, context) => {
  const parsed = parseMobileNumber(text);
  if (!parsed.isValid) {
    context.addIssue(parsed.errorCode);
    return z.NEVER;
  }
  return parsed.phone;
});

const emailSchema = z
  .string('email_invalid')
  .overwrite(text => normalizeTypedInput(text).toLowerCase())
  .max(MAX_EMAIL_LENGTH, 'email_invalid')
  .pipe(z.email('email_invalid'));

export function isEmailAddress(contact: string): boolean {
  return contact.includes('@');
}

/** A mobile number or an e-mail address, normalised as the `users` table stores it. */
export const contactSchema = z.string('phone_invalid').transform((text, context) => {
  const result = (isEmailAddress(text) ? emailSchema : phoneSchema).safeParse(text);
  if (!result.success) {
    result.error.issues.forEach(issue => context.addIssue(issue.message));
    return z.NEVER;
  }
  return result.data;
});

export const codeSchema = z
  .string('code_invalid')
  .overwrite(text => normalizeTypedInput(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'code_invalid');

/** NFKC, because keyboards encode one accented letter in different ways. Spaces are significant. */
const passwordSchema = z
  .string('password_required')
  .normalize('NFKC')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'password_too_short');

const newAccountSchema = profileFieldsSchema.extend({ language: languageSchema });

export const smsCodeRequestSchema = z.object({ phone: phoneSchema, language: languageSchema.optional() });
export type SmsCodeRequest = z.infer<typeof smsCodeRequestSchema>;

export const codeDeliverySchema = z.object({
  expiresInSec: z.int(),
  resendAfterSec: z.int().describe('The earliest time at which another code can be requested'),
});
export type CodeDelivery = z.infer<typeof codeDeliverySchema>;

export const smsVerificationSchema = z.object({ phone: phoneSchema, code: codeSchema });
export type SmsVerification = z.infer<typeof smsVerificationSchema>;

export const smsVerificationResultSchema = z.union([
  sessionSchema,
  z.object({ registrationToken: z.string() }),
]);
export type SmsVerificationResult = z.infer<typeof smsVerificationResultSchema>;

export const smsRegistrationSchema = newAccountSchema.extend({
  registrationToken: z.string().max(MAX_TOKEN_LENGTH),
});
export type SmsRegistration = z.infer<typeof smsRegistrationSchema>;

export const emailRegistrationSchema = newAccountSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});
export type EmailRegistration = z.infer<typeof emailRegistrationSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'password_required'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const emailCodeRequestSchema = z.object({ email: emailSchema });
export type EmailCodeRequest = z.infer<typeof emailCodeRequestSchema>;

export const codeEntrySchema = z.object({ code: codeSchema });
export type CodeEntry = z.infer<typeof codeEntrySchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;
