import { DomainError } from '@tebdila/domain/errors';
import { getReliabilityLevel } from '@tebdila/domain/reliability';
import type { Account, PublicUser } from '@tebdila/domain/schemas/user';

import type { Context } from '../../context';
import { createLookup, type Lookup } from '../../database/lookup';
import { listBlockedIds } from '../blocks/block-queries';
import { listPublicUsersByIds, type PublicUserRow, type UserRow } from './user-queries';

const DELETED_USER_NAME = 'Deleted user';

export function buildPublicUser(row: PublicUserRow): PublicUser {
  const isDeleted = row.deletedAt !== null;
  return {
    id: row.id,
    displayName: isDeleted ? DELETED_USER_NAME : row.displayName,
    wilaya: row.wilaya,
    // A pending or rejected verification is private.
    verified: row.verified === 'approved' ? 'approved' : 'none',
    ratingAvg: row.ratingCount === 0 ? 0 : row.ratingSum / row.ratingCount,
    ratingCount: row.ratingCount,
    completedDeals: row.completedDeals,
    cancelledDeals: row.cancelledDeals,
    avgReplyMinutes: row.avgReplyMinutes,
    reliability: getReliabilityLevel(row),
    isDeleted,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function loadPublicUsers(context: Context, userIds: string[]): Promise<Lookup<PublicUser>> {
  const rows = await listPublicUsersByIds(context, userIds);
  return createLookup('users', rows.map(buildPublicUser));
}

export async function buildAccount(context: Context, row: UserRow): Promise<Account> {
  // A request that was authenticated just before the deletion of its account gets here.
  if (row.wilaya === null) {
    throw new DomainError('unauthorized', `User ${row.id} is deleted`);
  }
  return {
    ...buildPublicUser(row),
    wilaya: row.wilaya,
    verified: row.verified,
    phone: row.phone,
    email: row.email,
    isEmailConfirmed: row.emailConfirmedAt !== null,
    language: row.language,
    role: row.role,
    isSuspended: row.suspendedAt !== null,
    blockedIds: await listBlockedIds(context, row.id),
    alerts: {
      swapMatches: row.hasSwapMatchAlerts,
      savedSearches: row.hasSavedSearchAlerts,
      priceDrops: row.hasPriceDropAlerts,
    },
  };
}
