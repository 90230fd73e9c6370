import type { ReactElement } from 'react';
import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import type { DealConversation } from './deal-conversation';
// SCAFFOLD
export function DealNextStep(_props: {
  conversation: DealConversation & { listing: ListingSummary };
}): ReactElement | null {
  return null;
}
