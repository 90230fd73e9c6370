import { z } from 'zod';

import { idSchema, pageQuerySchema, timestampSchema } from './common';
import { listingSummarySchema } from './listing';
import { publicUserSchema } from './user';

export const reservationSchema = z
  .object({
    id: idSchema,
    listingId: idSchema.describe('The target listing. A swap also reserves the offered items'),
    conversationId: idSchema,
    sellerId: idSchema,
    buyerId: idSchema,
    source: z.enum(['offer', 'manual', 'waitlist']),
    offerId: idSchema.nullable(),
    isSwap: z.boolean(),
    outcome: z
      .enum(['completed', 'released', 'declined', 'lapsed', 'cancelled'])
      .nullable()
      .describe('Null while the reservation is open'),
    isReviewed: z.boolean().describe('True once the viewer has reviewed the deal'),
    listing: listingSummarySchema,
    otherMember: publicUserSchema,
    createdAt: timestampSchema,
    reservedUntil: timestampSchema,
    closedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Reservation' });
export type Reservation = z.infer<typeof reservationSchema>;

export const newReservationSchema = z.object({ buyerId: idSchema });

export const reservationListQuerySchema = pageQuerySchema.extend({ listingId: idSchema.optional() });
export type ReservationListQuery = z.infer<typeof reservationListQuerySchema>;

/** A member for whom the seller can reserve a listing. */
export const interestedBuyerSchema = publicUserSchema.extend({ lastMessageAt: timestampSchema });
export type InterestedBuyer = z.infer<typeof interestedBuyerSchema>;
