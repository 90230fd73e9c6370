import { getOtherPartyId, type DealActor } from '@tebdila/domain/offer-rules';

import { useNow } from '../../hooks/use-now';
import type { DealConversation } from './deal-conversation';

/** The signed-in party of `deal`, at the server's current time. */
export function useDealActor(deal: Omit<DealConversation, 'listingId'>): DealActor {
  return { userId: getOtherPartyId(deal, deal.otherMember.id), nowMs: useNow() };
}
