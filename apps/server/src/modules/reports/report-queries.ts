import { DomainError } from '@tebdila/domain/errors';
import type { Page } from '@tebdila/domain/schemas/common';
import { REPORT_CONTEXT_MESSAGE_COUNT, type ReportQuery } from '@tebdila/domain/schemas/report';
import { sql, type Insertable, type NotNull, type Selectable } from 'kysely';

import type { Context } from '../../context';
import type { Reports } from '../../database/generated-types';
import { selectNewestFirstPage, selectOldestFirstPage } from '../../database/pagination';
import type { MessageRow } from '../chat/message-queries';
import { MEMBER_MESSAGE_TYPES } from './takedown-queries';

export type ReportRow = Selectable<Reports>;
export type ReportTarget = Pick<ReportRow, 'targetType' | 'targetId'>;
export type QueuedReportRow = ReportRow & { suspendedAt: Date | null };
type Resolution = Pick<ReportRow, 'action' | 'resolvedBy' | 'resolvedAt'>;

/** A second report of one target by one member replaces the text of their open report. */
export function upsertReport({ database }: Context, report: Insertable<Reports>): Promise<ReportRow> {
  return database
    .insertInto('reports')
    .values(report)
    .onConflict(conflict =>
      conflict
        .columns(['targetType', 'targetId', 'reporterId'])
        .where('action', 'is', null)
        .doUpdateSet({ reason: report.reason, details: report.details }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function lockReport({ database }: Context, reportId: string): Promise<ReportRow> {
  return database
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new DomainError('report_not_found', `Report ${reportId} does not exist`));
}

export async function resolveOpenReports(
  { database }: Context,
  filter: Pick<ReportRow, 'id'> | ReportTarget,
  resolution: Resolution,
): Promise<void> {
  await database
    .updateTable('reports')
    .set(resolution)
    .where('action', 'is', null)
    .where(builder => builder.and(filter))
    .execute();
}

/** Omits the reports about `reviewerId`, who must not learn who reported them. */
export function listReportsForReviewer(
  { database }: Context,
  reviewerId: string,
  { status, cursor }: ReportQuery,
): Promise<Page<QueuedReportRow>> {
  const query = database
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reportedUserId')
    .selectAll('reports')
    .select('users.suspendedAt')
    .where('reportedUserId', '<>', reviewerId);
  if (status === 'open') {
    return selectOldestFirstPage(query.where('action', 'is', null), {
      cursor,
      timeColumn: 'reports.createdAt',
      idColumn: 'reports.id',
      getSortKey: row => ({ time: row.createdAt, id: row.id }),
    });
  }
  return selectNewestFirstPage(query.where('action', 'is not', null).$narrowType<{ resolvedAt: NotNull }>(), {
    cursor,
    timeColumn: 'resolvedAt',
    idColumn: 'reports.id',
    getSortKey: row => ({ time: row.resolvedAt, id: row.id }),
  });
}

/** Finds a message that a member wrote in a conversation of `viewerId`. */
export function findReportableMessage(
  { database }: Context,
  messageId: string,
  viewerId: string,
): Promise<{ senderId: string } | undefined> {
  return database
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select('senderId')
    .where('messages.id', '=', messageId)
    .where('type', 'in', MEMBER_MESSAGE_TYPES)
    .where(builder => builder.or({ buyerId: viewerId, sellerId: viewerId }))
    .$narrowType<{ senderId: NotNull }>()
    .executeTakeFirst();
}

export function listMessagesAround(
  { database }: Context,
  messageIds: string[],
): Promise<(MessageRow & { reportedMessageId: string })[]> {
  return database
    .selectFrom('messages as reported')
    .innerJoin('messages', 'messages.conversationId', 'reported.conversationId')
    .selectAll('messages')
    .select('reported.id as reportedMessageId')
    .where('reported.id', '=', sql<string>`ANY(${messageIds})`)
    .where(builder =>
      builder.between(
        'messages.sequenceNumber',
        builder('reported.sequenceNumber', '-', REPORT_CONTEXT_MESSAGE_COUNT),
        builder('reported.sequenceNumber', '+', REPORT_CONTEXT_MESSAGE_COUNT),
      ),
    )
    .orderBy('messages.sequenceNumber')
    .execute();
}
