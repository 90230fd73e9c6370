import { z } from 'zod';

import { idSchema, pageQuerySchema, timestampSchema } from './common';
import { listingSummarySchema } from './listing';
import { messageSchema } from './message';
import { publicUserSchema } from './user';

const READ_ONLY_REASONS = ['member_deleted', 'member_suspended', 'listing_deleted', 'blocked'] as const;
export type ReadOnlyReason = (typeof READ_ONLY_REASONS)[number];

export const CONVERSATION_FILTERS = ['all', 'buying', 'selling', 'unread'] as const;
export type ConversationFilter = (typeof CONVERSATION_FILTERS)[number];

/** A conversation as one of its two members sees it. */
export const conversationSchema = z
  .object({
    id: idSchema,
    listingId: idSchema,
    buyerId: idSchema,
    sellerId: idSchema,
    memberIds: z.array(idSchema).length(2),
    channelUrl: z.string().describe('The Socket.IO room that the join event enters'),
    listing: listingSummarySchema,
    otherMember: publicUserSchema,
    lastMessage: messageSchema.nullable(),
    lastMessageAt: timestampSchema.describe('The creation time while lastMessage is null'),
    unreadCount: z.int(),
    otherReadSequenceNumber: z.int().describe('The highest sequenceNumber that otherMember has read'),
    readOnlyReason: z.enum(READ_ONLY_REASONS).nullable(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

export const newConversationSchema = z.object({ listingId: idSchema });

export const conversationQuerySchema = pageQuerySchema.extend({
  filter: z.enum(CONVERSATION_FILTERS).default('all'),
});
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;

export const unreadMessageCountSchema = z.object({ count: z.int() });
export type UnreadMessageCount = z.infer<typeof unreadMessageCountSchema>;
