import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { listingSchema } from './listing';

export const listingIdParamsSchema = z.object({ listingId: idSchema });

/** A saved listing. `createdAt` is the listing's, and `savedAt` the favourite's. */
export const favouriteSchema = listingSchema.extend({
  userId: idSchema,
  listingId: idSchema,
  savedAt: timestampSchema,
  hasPriceDropped: z.boolean().describe('True when priceDzd is lower than it was at savedAt'),
});
export type Favourite = z.infer<typeof favouriteSchema>;

export const hideSchema = z.object({ userId: idSchema, listingId: idSchema, until: timestampSchema });
export type Hide = z.infer<typeof hideSchema>;
