import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { listingSummarySchema } from './listing';
import { publicUserSchema } from './user';

export const OFFER_TYPES = ['cash', 'swap'] as const;
export type OfferType = (typeof OFFER_TYPES)[number];

export const OFFER_STATUSES = [
  'pending',
  'countered',
  'accepted',
  'declined',
  'withdrawn',
  'expired',
] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** An item as it was when the offer was sent. */
const itemSnapshotSchema = z.object({
  listingId: idSchema,
  title: z.string(),
  priceDzd: z.int(),
  photo: z.string().nullable(),
});

export const offerSchema = z
  .object({
    id: idSchema,
    listingId: idSchema,
    conversationId: idSchema,
    buyerId: idSchema,
    sellerId: idSchema,
    fromUserId: idSchema,
    parentOfferId: idSchema.nullable(),
    type: z.enum(OFFER_TYPES),
    amountDzd: z.int().nullable(),
    offeredListingIds: z.array(idSchema),
    topUpDzd: z.int().describe('Positive when the buyer adds cash, negative when the seller does'),
    status: z.enum(OFFER_STATUSES),
    targetItem: itemSnapshotSchema,
    offeredItems: z.array(itemSnapshotSchema),
    listing: listingSummarySchema,
    otherMember: publicUserSchema,
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offerSchema>;
