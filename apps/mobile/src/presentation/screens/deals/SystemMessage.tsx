import type { ReactElement } from 'react';
import type { Message } from '@tebdila/domain/schemas/message';
import type { DealConversation } from './deal-conversation';
// SCAFFOLD
export function SystemMessage(_props: {
  message: Message;
  conversation: DealConversation;
}): ReactElement | null {
  return null;
}
