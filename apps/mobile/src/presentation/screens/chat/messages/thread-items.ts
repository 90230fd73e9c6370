import type { Message } from '@tebdila/domain/schemas/message';
import { calculateDayOffset } from '@tebdila/locales/date-formats';

import { buildMessageContent, type MessageContent } from '../../../../data/outbox/message-delivery';
import type { OutboxMessage } from '../../../../data/outbox/outbox-slice';

type DeliveryStatus = 'pending' | 'failed' | 'sent' | 'read';

/** One row of the thread: a stored message, or one that is still in the outbox. */
export interface ThreadItem {
  /** Stays the same when the message moves from the outbox to the thread. */
  itemKey: string;
  message: Message | MessageContent;
  /** Set for a message in the outbox. */
  outboxMessage?: OutboxMessage;
  /** Set for the user's own messages. */
  deliveryStatus?: DeliveryStatus;
}

interface ThreadSources {
  userId: string;
  thread: Message[];
  outboxMessages: OutboxMessage[];
  otherReadSequenceNumber: number;
  getFileUri: (fileName: string) => string;
}

/** Returns the rows newest first, as an inverted list takes them. */
export function buildThreadItems(sources: ThreadSources): ThreadItem[] {
  const { userId, thread, outboxMessages, otherReadSequenceNumber, getFileUri } = sources;
  const storedItems = thread.map((message): ThreadItem => {
    const item = { itemKey: `id:${message.id}`, message };
    if (message.senderId !== userId) {
      return item;
    }
    const deliveryStatus = message.sequenceNumber <= otherReadSequenceNumber ? 'read' : 'sent';
    return { ...item, itemKey: message.clientId ?? item.itemKey, deliveryStatus };
  });

  // Between `message:new` and its acknowledgement, a message is in both the thread and the outbox.
  const storedKeys = new Set(storedItems.map(item => item.itemKey));
  const outboxItems = outboxMessages
    .filter(({ clientId }) => !storedKeys.has(clientId))
    .map((outboxMessage): ThreadItem => {
      const { clientId, content, errorCode } = outboxMessage;
      const fileUri = content.type === 'text' ? null : getFileUri(content.fileName);
      return {
        itemKey: clientId,
        message: buildMessageContent(outboxMessage, fileUri),
        outboxMessage,
        deliveryStatus: errorCode ? 'failed' : 'pending',
      };
    });
  return [...storedItems, ...outboxItems].reverse();
}

export function isFirstOfDay(item: ThreadItem, olderItem: ThreadItem | undefined): boolean {
  return !olderItem || calculateDayOffset(item.message.sentAt, olderItem.message.sentAt) > 0;
}
