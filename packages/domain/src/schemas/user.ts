import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH, MAX_REVIEW_STARS, MIN_DISPLAY_NAME_LENGTH } from '../limits';
import { RELIABILITY_LEVELS } from '../reliability';
import { idSchema, languageSchema, singleLineTextSchema, timestampSchema, wilayaSchema } from './common';

/** What any member or visitor may see of a member. */
export const publicUserSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    wilaya: z.int().nullable(),
    verified: z.enum(['none', 'approved']),
    ratingAvg: z.number(),
    ratingCount: z.int(),
    completedDeals: z.int(),
    cancelledDeals: z.int(),
    avgReplyMinutes: z.number().nullable(),
    reliability: z.enum(RELIABILITY_LEVELS),
    isDeleted: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PublicUser' });
export type PublicUser = z.infer<typeof publicUserSchema>;

export const memberProfileSchema = publicUserSchema
  .extend({
    starCounts: z.array(z.int()).length(MAX_REVIEW_STARS).describe('Review counts, from 1 star to 5 stars'),
  })
  .meta({ id: 'MemberProfile' });
export type MemberProfile = z.infer<typeof memberProfileSchema>;

const alertSettingsSchema = z.object({
  swapMatches: z.boolean(),
  savedSearches: z.boolean(),
  priceDrops: z.boolean(),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

/** The signed-in member's own account. */
export const accountSchema = publicUserSchema
  .extend({
    wilaya: z.int(),
    verified: z.enum(['none', 'pending', 'approved', 'rejected']),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    isEmailConfirmed: z.boolean(),
    language: languageSchema,
    role: z.enum(['member', 'reviewer']),
    isSuspended: z.boolean(),
    blockedIds: z.array(idSchema),
    alerts: alertSettingsSchema,
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), user: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

/** Bidi controls are removed, because they could reorder a sentence that holds the name. */
const displayNameSchema = singleLineTextSchema
  .overwrite(name => name.replace(/[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu, '').trim())
  .min(MIN_DISPLAY_NAME_LENGTH, 'name_too_short')
  .max(MAX_DISPLAY_NAME_LENGTH, 'name_too_long')
  .refine(name => !/[\u2611\u2705\u2713\u2714]/.test(name), 'name_imitates_badge');

export const profileFieldsSchema = z.object({ displayName: displayNameSchema, wilaya: wilayaSchema });
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const accountChangesSchema = profileFieldsSchema
  .extend({ language: languageSchema, alerts: alertSettingsSchema.partial() })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export const supportContactSchema = z.object({ email: z.string() });
export type SupportContact = z.infer<typeof supportContactSchema>;

/** A pending submission is lost too, because a reviewer may already be comparing it with the previous name. */
export function isVerificationLostByRename(
  account: Pick<Account, 'displayName' | 'verified'>,
  displayName: string,
): boolean {
  return (
    displayName !== account.displayName && (account.verified === 'approved' || account.verified === 'pending')
  );
}
