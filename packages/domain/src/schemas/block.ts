import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { publicUserSchema } from './user';

/** Bounds `blockedIds`, which every account response carries. */
export const MAX_BLOCKED_MEMBERS = 1000;

export const blockParamsSchema = z.object({ userId: idSchema });

export const blockedMemberSchema = publicUserSchema.extend({ blockedAt: timestampSchema });
export type BlockedMember = z.infer<typeof blockedMemberSchema>;
