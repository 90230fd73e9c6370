import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

const SYSTEM_EVENT_CODES = [
  'offer_accepted',
  'offer_declined',
  'offer_withdrawn',
  'offer_expired',
  'reservation_created',
  'waitlist_promoted',
  'reservation_released',
  'reservation_declined',
  'reservation_lapsed',
  'reservation_cancelled',
  'deal_completed',
  'listing_sold',
] as const;

/** The payload of a `system` message: a code and ids, which the phone translates. */
export const systemEventSchema = z.object({
  code: z.enum(SYSTEM_EVENT_CODES),
  offerId: idSchema.optional(),
  reservationId: idSchema.optional(),
  reservedUntil: timestampSchema.optional(),
});
export type SystemEvent = z.infer<typeof systemEventSchema>;
