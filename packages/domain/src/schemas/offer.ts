import { z } from 'zod';

import { MAX_OFFERED_LISTINGS, MAX_PRICE_DZD } from '../limits';
import { idSchema, pageQuerySchema, priceDzdSchema, timestampSchema } from './common';
import { listingSummarySchema } from './listing';
import { reservationSchema } from './reservation';
import { publicUserSchema } from './user';

export const OFFER_TYPES = ['cash', 'swap'] as const;
export type OfferType = (typeof OFFER_TYPES)[number];

const OFFER_STATUSES = ['pending', 'countered', 'accepted', 'declined', 'withdrawn', 'expired'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** An item with the title, price and photo that it had when the offer was sent. */
const offerItemSchema = z.object({
  listingId: idSchema,
  title: z.string(),
  priceDzd: z.int(),
  photo: z.string().nullable(),
  isAvailable: z.boolean().describe('True when accepting the offer could reserve the item now'),
});
export type OfferItem = z.infer<typeof offerItemSchema>;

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
    targetItem: offerItemSchema,
    offeredItems: z.array(offerItemSchema),
    listing: listingSummarySchema,
    otherMember: publicUserSchema,
    reservation: reservationSchema
      .pick({ id: true, outcome: true, reservedUntil: true })
      .nullable()
      .describe('The reservation of an accepted offer'),
    historyCount: z.int().describe('The number of offers in the conversation'),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offerSchema>;

const cashTermsSchema = z.object({
  type: z.literal('cash'),
  amountDzd: priceDzdSchema,
  offeredListingIds: z.array(idSchema).max(0, 'Expected no offered listing in a cash offer').default([]),
  topUpDzd: z.literal(0, 'Expected no top-up in a cash offer').default(0),
});

const swapTermsSchema = z.object({
  type: z.literal('swap'),
  amountDzd: z.null('Expected topUpDzd, not amountDzd, in a swap offer').default(null),
  offeredListingIds: z
    .array(idSchema)
    .min(1, 'offered_items_required')
    .max(MAX_OFFERED_LISTINGS, 'offered_items_required')
    .refine(listingIds => new Set(listingIds).size === listingIds.length, 'Expected distinct listing ids'),
  topUpDzd: z.int().min(-MAX_PRICE_DZD, 'price_too_high').max(MAX_PRICE_DZD, 'price_too_high').default(0),
});

export const offerTermsSchema = z.discriminatedUnion('type', [cashTermsSchema, swapTermsSchema]);
export type OfferTerms = z.infer<typeof offerTermsSchema>;

export const newOfferSchema = z.discriminatedUnion('type', [
  cashTermsSchema.extend({ listingId: idSchema }),
  swapTermsSchema.extend({ listingId: idSchema }),
]);
export type NewOffer = z.infer<typeof newOfferSchema>;

export const offerListQuerySchema = pageQuerySchema.extend({
  direction: z.enum(['received', 'sent']).default('received'),
});
export type OfferListQuery = z.infer<typeof offerListQuerySchema>;
export type OfferDirection = OfferListQuery['direction'];
