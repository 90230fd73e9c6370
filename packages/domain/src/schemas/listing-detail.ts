import { z } from 'zod';

import { dealStateSchema } from './deal-state';
import { listingSchema } from './listing';

/** A listing with the fields that depend on the viewer. */
export const listingDetailSchema = listingSchema
  .extend({ ...dealStateSchema.shape, isFavourite: z.boolean() })
  .meta({ id: 'ListingDetail' });
export type ListingDetail = z.infer<typeof listingDetailSchema>;
