import { getOtherPartyId } from '@tebdila/domain/offer-rules';
import type { Conversation } from '@tebdila/domain/schemas/conversation';

import type { Context } from '../../context';
import { createLookup } from '../../database/lookup';
import { loadListingSummaries } from '../listings/listing-responses';
import { loadPublicUsers } from '../users/user-responses';
import type { ConversationState } from './conversation-queries';
import { getConversationRoom } from './conversation-rules';
import { listLastMessages } from './message-queries';
import { buildMessage } from './message-responses';

export async function buildConversations(
  context: Context,
  viewerId: string,
  rows: ConversationState[],
): Promise<Conversation[]> {
  const otherMemberIds = rows.map(row => getOtherPartyId(row, viewerId));
  const listingIds = rows.map(row => row.listingId);
  const conversationIds = rows.map(row => row.id);
  const getUser = await loadPublicUsers(context, otherMemberIds);
  const getListing = await loadListingSummaries(context, listingIds);
  const lastMessages = await listLastMessages(context, conversationIds);

  return rows.map(row => {
    const isBuyer = row.buyerId === viewerId;
    const lastMessage = lastMessages.find(message => message.conversationId === row.id);
    return {
      id: row.id,
      listingId: row.listingId,
      buyerId: row.buyerId,
      sellerId: row.sellerId,
      memberIds: [row.buyerId, row.sellerId],
      channelUrl: getConversationRoom(row.id),
      listing: getListing(row.listingId),
      otherMember: getUser(getOtherPartyId(row, viewerId)),
      lastMessage: lastMessage ? buildMessage(context, lastMessage) : null,
      lastMessageAt: row.lastMessageAt.toISOString(),
      unreadCount: isBuyer ? row.buyerUnreadCount : row.sellerUnreadCount,
      otherReadSequenceNumber: isBuyer ? row.sellerReadSequenceNumber : row.buyerReadSequenceNumber,
      readOnlyReason: row.readOnlyReason,
    };
  });
}

export async function buildConversation(
  context: Context,
  viewerId: string,
  row: ConversationState,
): Promise<Conversation> {
  const getConversation = createLookup('conversations', await buildConversations(context, viewerId, [row]));
  return getConversation(row.id);
}
