import { z } from 'zod';

import { RELIABILITY_LEVELS } from '../reliability';
import { idSchema, languageSchema, timestampSchema } from './common';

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

export const alertSettingsSchema = z.object({
  swapMatches: z.boolean(),
  savedSearches: z.boolean(),
  priceDrops: z.boolean(),
});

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
