import { idSchema } from '@tebdila/domain/schemas/common';
import { z } from 'zod';

import { defineJob } from '../../jobs/job-queue';

const listingPayloadSchema = z.object({ listingId: idSchema });

export const listingMatchAlertsJob = defineJob('send_listing_match_alerts', listingPayloadSchema);
export const favouriteMatchAlertJob = defineJob(
  'send_favourite_match_alert',
  listingPayloadSchema.extend({ userId: idSchema }),
);
export const priceDropAlertsJob = defineJob('send_price_drop_alerts', listingPayloadSchema);
export const keywordRefreshJob = defineJob('refresh_keywords', z.object({ afterId: idSchema.optional() }));
