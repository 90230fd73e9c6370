import { createPageSchema, idParamsSchema } from '@tebdila/domain/schemas/common';
import {
  conversationQuerySchema,
  conversationSchema,
  newConversationSchema,
  unreadMessageCountSchema,
} from '@tebdila/domain/schemas/conversation';
import { messageQuerySchema, messageSchema } from '@tebdila/domain/schemas/message';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { sumUnreadCounts } from './conversation-list-queries';
import { getConversation, listConversations, openConversation } from './conversation-operations';
import { listMessages } from './message-operations';

export function registerConversationRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/conversations',
    {
      config: { access: 'member' },
      schema: {
        summary: "Open the conversation with a listing's seller. Answers 200 when it already exists",
        body: newConversationSchema,
        response: { 200: conversationSchema, 201: conversationSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getViewer(request);
      const { conversation, isCreated } = await openConversation(context, userId, request.body.listingId);
      return reply.code(isCreated ? 201 : 200).send(conversation);
    },
  );

  app.get(
    '/conversations',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List conversations grouped by listing, most recently active first',
        querystring: conversationQuerySchema,
        response: { 200: createPageSchema(conversationSchema) },
      },
    },
    request => listConversations(context, getViewer(request).userId, request.query),
  );

  app.get(
    '/conversations/unread-count',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Count the unread messages of all conversations',
        response: { 200: unreadMessageCountSchema },
      },
    },
    async request => ({ count: await sumUnreadCounts(context, getViewer(request).userId) }),
  );

  app.get(
    '/conversations/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get a conversation',
        params: idParamsSchema,
        response: { 200: conversationSchema },
      },
    },
    request => getConversation(context, getViewer(request).userId, request.params.id),
  );

  app.get(
    '/conversations/:id/messages',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List the latest messages, or those after or before a sequenceNumber, in ascending order',
        params: idParamsSchema,
        querystring: messageQuerySchema,
        response: { 200: createPageSchema(messageSchema) },
      },
    },
    request =>
      listMessages(context, getViewer(request).userId, {
        ...request.query,
        conversationId: request.params.id,
      }),
  );
}
