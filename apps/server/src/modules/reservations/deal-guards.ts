import { DomainError } from '@tebdila/domain/errors';
import { findReservationRefusal, type ReservationAction } from '@tebdila/domain/reservation-rules';

import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { hasBlockBetween } from '../blocks/block-queries';
import type { ListingRow } from '../listings/listing-queries';
import { hasInactiveUser } from './deal-queries';
import type { ReservationRow } from './reservation-queries';
import { buildReservation } from './reservation-responses';

/** Returns the error that refuses a new deal between the two users, or undefined when one is allowed. */
export async function findDealRefusal(
  context: Context,
  userIds: [string, string],
): Promise<DomainError | undefined> {
  if (await hasBlockBetween(context, userIds)) {
    return new DomainError('user_blocked', `There is a block between users ${userIds.join(' and ')}`);
  }
  if (await hasInactiveUser(context, userIds)) {
    return new DomainError(
      'deal_partner_unavailable',
      `User ${userIds.join(' or ')} is suspended or deleted`,
    );
  }
  return undefined;
}

/** Throws unless `buyerId` can offer on, wait for or hold `listing`. */
export async function assertBuyerCanDeal(
  context: Context,
  listing: Pick<ListingRow, 'id' | 'sellerId' | 'status'>,
  buyerId: string,
): Promise<void> {
  if (listing.sellerId === buyerId) {
    throw new DomainError('deal_on_own_listing', `User ${buyerId} is the seller of listing ${listing.id}`);
  }
  const refusal = await findDealRefusal(context, [buyerId, listing.sellerId]);
  if (refusal) {
    throw refusal;
  }
  if (listing.status !== 'active' && listing.status !== 'reserved') {
    throw new DomainError(
      'listing_closed',
      `Listing ${listing.id} has status "${listing.status}", expected "active" or "reserved"`,
    );
  }
}

export async function assertReservationActionAllowed(
  transaction: Transaction,
  row: ReservationRow,
  { userId, action }: { userId: string; action: ReservationAction },
): Promise<void> {
  const reservation = await buildReservation(transaction, userId, row);
  const errorCode = findReservationRefusal(reservation, action, { userId, nowMs: transaction.now.getTime() });
  if (errorCode) {
    const state = `source "${row.source}", outcome ${JSON.stringify(row.outcome)}`;
    throw new DomainError(
      errorCode,
      `User ${userId} cannot ${action} reservation ${row.id} (${state}): ${errorCode}`,
    );
  }
}
