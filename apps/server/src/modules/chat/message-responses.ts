import type { Message } from '@tebdila/domain/schemas/message';

import type { Context } from '../../context';
import { buildMediaUrl } from '../media/media-urls';
import type { MessageRow } from './message-queries';

export function buildMessage(context: Context, row: MessageRow): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    sequenceNumber: row.sequenceNumber,
    clientId: row.clientId,
    senderId: row.senderId,
    type: row.type,
    body: row.body,
    mediaUrl: row.mediaKey ? buildMediaUrl(context, row.mediaKey) : null,
    durationSec: row.durationSec,
    payload: row.payload,
    isRemoved: row.isRemoved,
    sentAt: row.sentAt.toISOString(),
  };
}
