import { idSchema } from '@tebdila/domain/schemas/common';
import { z } from 'zod';

import { defineJob } from '../../jobs/job-queue';

/** `previousPriceDzd` is set when only the price of the listing changed. */
export const savedSearchMatchingJob = defineJob(
  'match_saved_searches',
  z.object({ listingId: idSchema, previousPriceDzd: z.int().optional() }),
);

export const savedSearchAlertJob = defineJob(
  'send_saved_search_alert',
  z.object({ savedSearchId: idSchema, listingId: idSchema }),
);
