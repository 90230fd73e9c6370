import { z } from 'zod';

import { MAX_REASON_LENGTH } from '../limits';
import { userTextSchema } from './common';

/** The choice of a reason form that requires the user's own words. */
export const OTHER_REASON = 'other';

export const reasonDetailsSchema = userTextSchema.max(MAX_REASON_LENGTH, 'reason_too_long');

/** Free text, or the code of a preset, which the phone translates for each reader. */
export const reasonSchema = reasonDetailsSchema.min(1, 'reason_required');

export const reasonFormSchema = z
  .object({ reason: reasonSchema, details: reasonDetailsSchema })
  .refine(({ reason, details }) => reason !== OTHER_REASON || details !== '', {
    path: ['details'],
    message: 'reason_details_required',
  });
export type ReasonFormValues = z.infer<typeof reasonFormSchema>;
