import { z } from 'zod';

import { MAX_MESSAGE_LENGTH, MAX_VOICE_DURATION_SEC } from '../limits';
import { clientIdSchema, idSchema, timestampSchema, uploadUrlSchema, userTextSchema } from './common';
import { systemEventSchema } from './system-event';

const MAX_VOICE_LEVEL_COUNT = 64;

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

export const sequenceNumberSchema = z.int32().min(0);

const captionSchema = userTextSchema.max(MAX_MESSAGE_LENGTH);
export const messageBodySchema = captionSchema.min(1);

const outgoingFieldsSchema = z.object({ conversationId: idSchema.nullish(), clientId: clientIdSchema });

/** The payload of `message:send`. The other message types are written by the server only. */
export const outgoingMessageSchema = z.discriminatedUnion('type', [
  outgoingFieldsSchema.extend({ type: z.literal('text'), body: messageBodySchema }),
  outgoingFieldsSchema.extend({
    type: z.literal('photo'),
    mediaUrl: uploadUrlSchema,
    body: captionSchema.nullish(),
  }),
  outgoingFieldsSchema.extend({
    type: z.literal('voice'),
    mediaUrl: uploadUrlSchema,
    // The server stores the duration that it measured in the upload.
    durationSec: z.number().min(0).max(MAX_VOICE_DURATION_SEC).nullish(),
    payload: z
      .object({ levels: z.array(z.number().min(0).max(1)).max(MAX_VOICE_LEVEL_COUNT).optional() })
      .nullish(),
  }),
]);
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

const sequenceNumberParameterSchema = z.coerce.number().pipe(sequenceNumberSchema);

export const messageQuerySchema = z
  .object({
    after: sequenceNumberParameterSchema.optional(),
    before: sequenceNumberParameterSchema.optional(),
    cursor: z
      .string()
      .regex(/^(after|before)_\d{1,9}$/, 'Expected a nextCursor of this list')
      .optional()
      .describe('Continues in the direction of the previous request, and overrides after and before'),
  })
  .refine(query => query.after === undefined || query.before === undefined, {
    path: ['before'],
    message: 'Expected after or before, not both',
  });
export type MessageQuery = z.infer<typeof messageQuerySchema>;
