import type { Message } from '@tebdila/domain/schemas/message';
import type { DealConversation } from './deal-conversation';
// SCAFFOLD
export function useDealMessagePreview(_message: Message, _conversation: DealConversation): string {
  return '';
}
