import { DomainError } from '@tebdila/domain/errors';
import type { ExpressionBuilder, Insertable, Selectable, Updateable } from 'kysely';

import type { Context } from '../../context';
import type { DB, Meetings } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';
import type { ConversationRow } from '../chat/conversation-queries';

const CONVERSATION_COLUMNS = ['listingId', 'buyerId', 'sellerId'] as const;

export type MeetingRow = Selectable<Meetings> & Pick<ConversationRow, (typeof CONVERSATION_COLUMNS)[number]>;

export interface MeetingFilter {
  userId: string;
  /** Limits the filter to the conversations between the two members. */
  otherUserId?: string;
  conversationId?: string;
  listingId?: string;
  /** Omits the conversations in which this member is the buyer. */
  excludedBuyerId?: string;
}

function matchMember(userId: string) {
  return (builder: ExpressionBuilder<DB, 'meetings' | 'conversations'>) =>
    builder.or({ buyerId: userId, sellerId: userId });
}

/** Returns the id of the new meeting. */
export async function insertMeeting(
  { database }: Transaction,
  meeting: Insertable<Meetings>,
): Promise<string> {
  const { id } = await database
    .insertInto('meetings')
    .values(meeting)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Throws `meeting_not_found` unless `userId` is a member of the meeting's conversation. */
export function getOwnMeeting({ database }: Context, userId: string, meetingId: string): Promise<MeetingRow> {
  return database
    .selectFrom('meetings')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .selectAll('meetings')
    .select(CONVERSATION_COLUMNS)
    .where('meetings.id', '=', meetingId)
    .where(matchMember(userId))
    .executeTakeFirstOrThrow(
      () => new DomainError('meeting_not_found', `User ${userId} has no meeting ${meetingId}`),
    );
}

/** Returns undefined when the row no longer has the `expected` values, because a concurrent operation changed it. */
export function updateMeeting(
  { database }: Transaction,
  meetingId: string,
  {
    expected,
    changes,
  }: Record<'expected' | 'changes', Pick<Updateable<Meetings>, 'status' | 'isReminderSent'>>,
): Promise<MeetingRow | undefined> {
  return database
    .updateTable('meetings')
    .from('conversations')
    .set(changes)
    .whereRef('conversations.id', '=', 'conversationId')
    .where('meetings.id', '=', meetingId)
    .where(builder => builder.and(expected))
    .returningAll('meetings')
    .returning(CONVERSATION_COLUMNS)
    .executeTakeFirst();
}

/** Cancels the proposed meetings and the accepted future ones. Returns the changed rows. */
export function cancelOpenMeetingRows(
  { database, now }: Transaction,
  { userId, otherUserId, conversationId, listingId, excludedBuyerId }: MeetingFilter,
): Promise<MeetingRow[]> {
  let query = database
    .updateTable('meetings')
    .from('conversations')
    .set({ status: 'cancelled' })
    .whereRef('conversations.id', '=', 'conversationId')
    .where(matchMember(userId))
    .where(builder =>
      builder.or([
        builder('status', '=', 'proposed'),
        builder('status', '=', 'accepted').and('at', '>', now),
      ]),
    );
  if (otherUserId !== undefined) {
    query = query.where(matchMember(otherUserId));
  }
  if (conversationId !== undefined) {
    query = query.where('conversationId', '=', conversationId);
  }
  if (listingId !== undefined) {
    query = query.where('listingId', '=', listingId);
  }
  if (excludedBuyerId !== undefined) {
    query = query.where('buyerId', '<>', excludedBuyerId);
  }
  return query.returningAll('meetings').returning(CONVERSATION_COLUMNS).execute();
}
