import type { Report, ReportDetail, ReportTargetType } from '@tebdila/domain/schemas/report';

import type { Context } from '../../context';
import { buildMessage } from '../chat/message-responses';
import { listListingsByIds } from '../listings/listing-queries';
import { buildListing } from '../listings/listing-responses';
import { loadPublicUsers } from '../users/user-responses';
import { listMessagesAround, type QueuedReportRow, type ReportRow } from './report-queries';

export function buildReport(row: ReportRow): Report {
  return {
    id: row.id,
    reporterId: row.reporterId,
    targetType: row.targetType,
    targetId: row.targetId,
    reason: row.reason,
    details: row.details,
    status: row.action === null ? 'open' : 'resolved',
    action: row.action,
    createdAt: row.createdAt.toISOString(),
  };
}

function getTargetIds(rows: ReportRow[], targetType: ReportTargetType): string[] {
  return rows.filter(row => row.targetType === targetType).map(row => row.targetId);
}

export async function buildReportDetails(context: Context, rows: QueuedReportRow[]): Promise<ReportDetail[]> {
  // Messages are private, so a reviewer can read them only until the report is resolved.
  const openRows = rows.filter(row => row.action === null);
  const userIds = rows.flatMap(row => [row.reporterId, row.reportedUserId]);
  const [getUser, listings, messages] = await Promise.all([
    loadPublicUsers(context, userIds),
    listListingsByIds(context, getTargetIds(rows, 'listing')),
    listMessagesAround(context, getTargetIds(openRows, 'message')),
  ]);

  return rows.map(row => {
    const reportedUser = getUser(row.reportedUserId);
    const listing = listings.find(
      ({ id, status }) => row.targetType === 'listing' && id === row.targetId && status !== 'deleted',
    );
    return {
      ...buildReport(row),
      reporter: getUser(row.reporterId),
      reportedUser,
      isReportedUserSuspended: row.suspendedAt !== null,
      listing: listing ? buildListing(context, listing, reportedUser) : null,
      messages: messages
        .filter(message => row.targetType === 'message' && message.reportedMessageId === row.targetId)
        .map(message => buildMessage(context, message)),
    };
  });
}
