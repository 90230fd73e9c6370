import type { Message } from '@tebdila/domain/schemas/message';

import type { Context } from '../../context';
import { buildMediaUrl } from '../media/media-urls';
import type { MessageRow } from './message-queries';

export function buildMessage(context: Context, { mediaKey, sentAt, ...columns }: MessageRow): Message {
  return {
    ...columns,
    mediaUrl: mediaKey ? buildMediaUrl(context, mediaKey) : null,
    sentAt: sentAt.toISOString(),
  };
}
