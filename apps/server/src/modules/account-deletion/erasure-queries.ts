import { OTHER_REASON } from '@tebdila/domain/schemas/reason';
import { REPORT_REASONS } from '@tebdila/domain/schemas/report';
import type { Updateable } from 'kysely';

import type { Context } from '../../context';
import type { Listings } from '../../database/generated-types';
import { MEMBER_MESSAGE_TYPES, REMOVED_MESSAGE_COLUMNS } from '../reports/takedown-queries';

/** Tables whose rows concern only the user in `userId`. */
const PRIVATE_TABLES = ['favourites', 'hides', 'notifications', 'savedSearches', 'swapMatchAlerts'] as const;

export async function deletePrivateRows({ database }: Context, userId: string): Promise<void> {
  for (const table of PRIVATE_TABLES) {
    await database.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await database
    .deleteFrom('blocks')
    .where(builder => builder.or({ blockerId: userId, blockedId: userId }))
    .execute();
}

/** Also erases the copies that offers hold. `replacements` hold the new location and search index columns. */
export async function eraseListingContent(
  { database }: Context,
  sellerId: string,
  replacements: Updateable<Listings>,
): Promise<void> {
  await database
    .updateTable('listings')
    .set({ ...replacements, title: '', description: '', swapWishes: null, wishCategories: [], photoKeys: [] })
    .where('sellerId', '=', sellerId)
    .execute();
  await database
    .updateTable('offerItems')
    .set({ title: '', photoKey: null })
    .where('listingId', 'in', database.selectFrom('listings').select('id').where('sellerId', '=', sellerId))
    .execute();
}

export async function eraseChatContent({ database }: Context, userId: string): Promise<void> {
  await database
    .updateTable('messages')
    .set(REMOVED_MESSAGE_COLUMNS)
    .where('senderId', '=', userId)
    .where('type', 'in', MEMBER_MESSAGE_TYPES)
    .execute();

  // A place that the other side proposed can be the user's address too.
  const conversationIds = database
    .selectFrom('conversations')
    .select('id')
    .where(builder => builder.or({ buyerId: userId, sellerId: userId }));
  await database
    .updateTable('meetings')
    .set({ place: '' })
    .where('conversationId', 'in', conversationIds)
    .execute();
}

/** The reports that the user filed stay in the queue, without the user's own words. */
export async function eraseReports({ database }: Context, userId: string): Promise<void> {
  await database.deleteFrom('reports').where('reportedUserId', '=', userId).execute();
  const ownReports = database.updateTable('reports').where('reporterId', '=', userId);
  await ownReports.set({ details: null }).execute();
  await ownReports.set({ reason: OTHER_REASON }).where('reason', 'not in', REPORT_REASONS).execute();
}

/** Comments about the user often name them, and have no profile left to appear on. */
export async function eraseReceivedReviewComments({ database }: Context, userId: string): Promise<void> {
  await database.updateTable('reviews').set({ comment: null }).where('targetId', '=', userId).execute();
}
