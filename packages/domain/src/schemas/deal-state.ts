import { z } from 'zod';

import { idSchema } from './common';
import { reservationSchema } from './reservation';

/** The reservation and waiting-list fields of a listing, as one viewer may see them. */
export const dealStateSchema = z.object({
  reservedFor: idSchema.nullable().describe('Null for everyone but the seller and the holder'),
  reservationId: idSchema.nullable().describe('Null for everyone but the seller and the holder'),
  reservation: reservationSchema.optional().describe('Absent for everyone but the seller and the holder'),
  pendingOfferId: idSchema.optional().describe('The pending offer in which the viewer is the buyer'),
  pendingOfferCount: z.int().optional().describe('Absent for everyone but the seller'),
  waitlist: z.array(idSchema).describe('User ids in order. Empty for everyone but the seller'),
  waitlistCount: z.int(),
  waitlistPosition: z.int().nullable().describe("The viewer's position, from 1"),
});
export type DealState = z.infer<typeof dealStateSchema>;
