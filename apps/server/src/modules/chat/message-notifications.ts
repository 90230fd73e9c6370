import { getOtherPartyId } from '@tebdila/domain/offer-rules';

import type { Lookup } from '../../database/lookup';
import type { Transaction } from '../../database/transaction';
import { createNotifications } from '../notifications/create-notification';
import type { NewNotification } from '../notifications/notification-queries';
import type { ConversationAccess } from './conversation-queries';

/** Requests one notification for each recipient and conversation, however many messages they have in `messages`. */
export async function notifyMessageRecipients(
  transaction: Transaction,
  messages: { conversationId: string; senderId: string }[],
  getConversation: Lookup<ConversationAccess>,
): Promise<void> {
  const notificationsByRecipient = new Map<string, NewNotification>();
  for (const { conversationId, senderId } of messages) {
    const conversation = getConversation(conversationId);
    const userId = getOtherPartyId(conversation, senderId);
    notificationsByRecipient.set(`${conversationId}:${userId}`, {
      userId,
      type: 'message',
      actorId: senderId,
      listingId: conversation.listingId,
      conversationId,
    });
  }
  await createNotifications(transaction, [...notificationsByRecipient.values()]);
}
