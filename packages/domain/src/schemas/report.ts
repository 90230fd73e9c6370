import { z } from 'zod';

import { idSchema, pageQuerySchema, timestampSchema } from './common';
import { listingSchema } from './listing';
import { messageSchema } from './message';
import { OTHER_REASON, reasonDetailsSchema, reasonSchema } from './reason';
import { publicUserSchema } from './user';

/** A reviewer sees this many messages on each side of a reported message. */
export const REPORT_CONTEXT_MESSAGE_COUNT = 2;

export const REPORT_REASONS = [
  'scam',
  'prohibited_item',
  'misleading',
  'harassment',
  'impersonation',
  'offensive',
  'spam',
  OTHER_REASON,
] as const;

const targetTypeSchema = z.enum(['listing', 'user', 'message']);
export type ReportTargetType = z.infer<typeof targetTypeSchema>;

export const REPORT_REASONS_BY_TARGET = {
  listing: ['scam', 'prohibited_item', 'misleading', 'offensive', 'spam'],
  user: ['scam', 'harassment', 'impersonation', 'spam'],
  message: ['scam', 'harassment', 'offensive', 'spam'],
} as const satisfies Record<ReportTargetType, (typeof REPORT_REASONS)[number][]>;

const reportStatusSchema = z.enum(['open', 'resolved']);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

const reportActionSchema = z.enum(['dismiss', 'remove', 'suspend']);
export type ReportAction = z.infer<typeof reportActionSchema>;

/** A profile has no content that could be removed apart from the member. */
export function getAllowedReportActions(targetType: ReportTargetType): ReportAction[] {
  return targetType === 'user' ? ['dismiss', 'suspend'] : ['dismiss', 'remove', 'suspend'];
}

export const newReportSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  reason: reasonSchema.describe(`Free text, or one of: ${REPORT_REASONS.join(', ')}`),
  details: reasonDetailsSchema.nullish(),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportSchema = z
  .object({
    id: idSchema,
    reporterId: idSchema,
    targetType: targetTypeSchema,
    targetId: idSchema,
    reason: z.string(),
    details: z.string().nullable(),
    status: reportStatusSchema,
    action: reportActionSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

/** A report with what a reviewer needs to decide it. */
export const reportDetailSchema = reportSchema.extend({
  reporter: publicUserSchema,
  reportedUser: publicUserSchema,
  isReportedUserSuspended: z.boolean(),
  listing: listingSchema.nullable().describe('The reported listing, unless it has been deleted'),
  messages: z
    .array(messageSchema)
    .describe('The reported message and its neighbours, while the report is open'),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;

export const reportQuerySchema = pageQuerySchema.extend({ status: reportStatusSchema.default('open') });
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const resolutionSchema = z.object({
  action: reportActionSchema.describe('suspend also removes a reported listing or message'),
});
