import { idSchema } from '@tebdila/domain/schemas/common';
import { z } from 'zod';

import { defineJob } from '../../jobs/job-queue';

/** Applies whatever is due on one listing, so a job for a deadline that has since moved does nothing. */
export const dealDeadlineJob = defineJob('apply_deal_deadlines', z.object({ listingId: idSchema }));
