import { z } from 'zod';

import { idSchema } from './common';
import { areaQuerySchema, feedItemSchema } from './feed';
import { listingSummarySchema } from './listing';

export const swapMatchQuerySchema = areaQuerySchema.extend({
  listingId: idSchema.describe("Restricts the matches to this one of the viewer's listings").optional(),
});
export type SwapMatchQuery = z.infer<typeof swapMatchQuerySchema>;

/** `named`: the wish text names the item. `category`: the wish categories include the item's. */
const WISH_KINDS = ['named', 'category'] as const;
export type WishKind = (typeof WISH_KINDS)[number];

/** Another member's listing whose wishes ask for the viewer's listing `offeredListing`. */
export const swapMatchSchema = feedItemSchema
  .extend({
    offeredListingId: idSchema,
    offeredListing: listingSummarySchema,
    suggestedTopUpDzd: z.int().describe('Positive when the viewer adds cash, negative when the seller does'),
    sellerWish: z.enum(WISH_KINDS).describe('How this listing asks for offeredListing'),
    viewerWish: z
      .enum([...WISH_KINDS, 'saved'])
      .nullable()
      .describe('How offeredListing asks for this listing, or saved when the viewer only saved it'),
    isMutual: z.boolean().describe('True when viewerWish is not null'),
  })
  .meta({ id: 'SwapMatch' });
export type SwapMatch = z.infer<typeof swapMatchSchema>;
