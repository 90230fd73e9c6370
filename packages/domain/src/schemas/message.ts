import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { systemEventSchema } from './system-event';

/** `offer` has `offerId`, `meeting` has `meetingId`, `voice` may have `levels`, `system` has a system event. */
const messagePayloadSchema = systemEventSchema
  .extend({ meetingId: idSchema, levels: z.array(z.number()) })
  .partial();
export type MessagePayload = z.infer<typeof messagePayloadSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    sequenceNumber: z.int(),
    clientId: z.string().nullable(),
    senderId: idSchema
      .nullable()
      .describe('For a system message, the member who caused it, or null for a deadline'),
    type: z.enum(['text', 'photo', 'voice', 'offer', 'meeting', 'system']),
    body: z.string().nullable(),
    mediaUrl: z.string().nullable(),
    durationSec: z.int().nullable(),
    payload: messagePayloadSchema.nullable(),
    isRemoved: z.boolean().describe('True when a reviewer or an account deletion erased the content'),
    sentAt: timestampSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;
