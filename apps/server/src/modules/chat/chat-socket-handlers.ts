import { DomainError } from '@tebdila/domain/errors';
import { clientIdSchema } from '@tebdila/domain/schemas/common';
import { outgoingMessageSchema } from '@tebdila/domain/schemas/message';
import { joinEventSchema, readMarkerSchema, type ServerEventPayloads } from '@tebdila/domain/socket-events';
import { z } from 'zod';

import type { Context } from '../../context';
import { mapToDomainError } from '../../error-mapping';
import type { UserSocket } from '../../socket/socket-server';
import { getOwnConversation } from './conversation-queries';
import { getConversationRoom } from './conversation-rules';
import { markMessagesRead } from './message-operations';
import { getMessageWriter } from './message-writer';

const identifiedPayloadSchema = z.object({ clientId: clientIdSchema });

function parsePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  const result = schema.safeParse(payload);
  if (!result.success) {
    throw new DomainError('invalid_request', z.prettifyError(result.error));
  }
  return result.data;
}

export function registerChatSocketHandlers(socket: UserSocket, context: Context): void {
  const { userId } = socket.data;
  let defaultConversationId: string | undefined;

  /** Answers any failure of `handleEvent` with `message:error`. */
  function registerHandler(eventName: string, handleEvent: (payload: unknown) => Promise<void>): void {
    socket.on(eventName, payload => {
      handleEvent(payload).catch((error: unknown) => {
        socket.emit('message:error', {
          clientId: identifiedPayloadSchema.safeParse(payload).data?.clientId ?? null,
          code: mapToDomainError(error, context.logger).code,
        } satisfies ServerEventPayloads['message:error']);
      });
    });
  }

  registerHandler('join', async payload => {
    const { conversationId } = parsePayload(joinEventSchema, payload);
    // Set before the query, because the next event may be a message. Sending checks membership too.
    defaultConversationId = conversationId;
    await getOwnConversation(context, userId, conversationId);
    await socket.join(getConversationRoom(conversationId));
  });

  registerHandler('message:send', async payload => {
    const { conversationId: explicitId, ...content } = parsePayload(outgoingMessageSchema, payload);
    const conversationId = explicitId ?? defaultConversationId;
    if (conversationId === undefined) {
      throw new DomainError('invalid_request', 'message:send needs a conversationId or an earlier join');
    }
    // This counter is in memory, so awaiting it cannot reorder the messages of a socket.
    await context.rateLimiter.consumeQuota('messages', userId);
    const acknowledgement = await getMessageWriter(context, conversationId).writeMessage({
      conversationId,
      senderId: userId,
      ...content,
    });
    socket.emit('message:ack', acknowledgement);
  });

  registerHandler('read', async payload => {
    await markMessagesRead(context, userId, parsePayload(readMarkerSchema, payload));
  });
}
