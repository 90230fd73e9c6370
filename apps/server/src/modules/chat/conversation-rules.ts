import { DomainError } from '@tebdila/domain/errors';

import type { ConversationAccess } from './conversation-queries';

export function getConversationRoom(conversationId: string): string {
  return `conversation:${conversationId}`;
}

export function assertConversationWritable({ id, readOnlyReason }: ConversationAccess): void {
  if (readOnlyReason !== null) {
    throw new DomainError(
      'conversation_read_only',
      `Conversation ${id} has readOnlyReason "${readOnlyReason}"`,
    );
  }
}
