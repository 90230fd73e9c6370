import type { NotificationType } from '@tebdila/domain/schemas/notification';
import type { SystemEvent } from '@tebdila/domain/schemas/system-event';

import type { Transaction } from '../../database/transaction';
import { appendServerMessage } from '../chat/server-messages';
import { createNotification } from '../notifications/create-notification';

/** The fields that an offer and a reservation share. */
export interface Deal {
  id: string;
  listingId: string;
  conversationId: string;
  buyerId: string;
  sellerId: string;
}

export interface EventAudience {
  /** The member who acted. Absent for a deadline or for the side effect of another action. */
  actorId?: string;
  recipientIds: string[];
}

interface DealNotification extends EventAudience {
  type: NotificationType;
  offerId?: string;
}

export function getPartyIds(deal: Deal, excludedUserIds: string[] = []): string[] {
  return [deal.buyerId, deal.sellerId].filter(userId => !excludedUserIds.includes(userId));
}

/** The audience of an action by `actorId`: the other party. */
export function getActionAudience(deal: Deal, actorId: string): EventAudience {
  return { actorId, recipientIds: getPartyIds(deal, [actorId]) };
}

export async function notifyParties(
  transaction: Transaction,
  { listingId, conversationId }: Deal,
  { recipientIds, ...notification }: DealNotification,
): Promise<void> {
  for (const userId of recipientIds) {
    await createNotification(transaction, { ...notification, userId, listingId, conversationId });
  }
}

/** Stores the system message of a transition and its notifications. */
export async function recordDealEvent(
  transaction: Transaction,
  deal: Deal,
  payload: SystemEvent,
  notification: DealNotification,
): Promise<void> {
  await appendServerMessage(transaction, {
    conversationId: deal.conversationId,
    senderId: notification.actorId ?? null,
    type: 'system',
    payload,
  });
  await notifyParties(transaction, deal, { ...notification, offerId: payload.offerId });
}

/** The listing changes too for the two parties, because it carries their pending offer. */
export function emitOfferUpdate(transaction: Transaction, deal: Deal, offerId: string): void {
  const partyIds = getPartyIds(deal);
  transaction.runAfterCommit(() => {
    transaction.events.emitToUsers(partyIds, 'offer:update', { offerId });
    transaction.events.emitToUsers(partyIds, 'listing:update', { listingId: deal.listingId });
  });
}
