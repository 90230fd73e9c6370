import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { listingSummarySchema } from './listing';
import { publicUserSchema } from './user';

export const waitlistPositionSchema = z.object({ position: z.int().describe('From 1') });
export type WaitlistPosition = z.infer<typeof waitlistPositionSchema>;

export const waitlistEntryParamsSchema = z.object({ id: idSchema, userId: idSchema });

/** An entry as the seller of the listing sees it. */
export const waitlistEntrySchema = waitlistPositionSchema.extend({
  id: idSchema,
  member: publicUserSchema,
  createdAt: timestampSchema,
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

/** An entry as the waiting member sees it. */
export const ownWaitlistEntrySchema = waitlistPositionSchema.extend({
  id: idSchema,
  listing: listingSummarySchema,
  reservedUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type OwnWaitlistEntry = z.infer<typeof ownWaitlistEntrySchema>;
