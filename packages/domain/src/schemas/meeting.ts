import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

export const meetingSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    proposerId: idSchema,
    at: timestampSchema,
    place: z.string(),
    status: z.enum(['proposed', 'accepted', 'declined', 'cancelled']),
  })
  .meta({ id: 'Meeting' });
export type Meeting = z.infer<typeof meetingSchema>;
