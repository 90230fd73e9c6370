import { z } from 'zod';

import { coordinatesSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { publicUserSchema } from './user';

export const CATEGORIES = [
  'phones',
  'computers',
  'electronics',
  'appliances',
  'vehicles',
  'vehicle_parts',
  'home',
  'fashion',
  'children',
  'sport',
  'leisure',
  'tools',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CONDITIONS = ['new', 'like_new', 'good', 'fair'] as const;

export const LISTING_MODES = ['cash', 'swap', 'both'] as const;
export type ListingMode = (typeof LISTING_MODES)[number];

export const LISTING_STATUSES = ['active', 'reserved', 'sold', 'archived'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

/** The fields of a listing that are the same for every viewer. */
export const listingSchema = z
  .object({
    id: idSchema,
    sellerId: idSchema,
    seller: publicUserSchema,
    title: z.string(),
    description: z.string(),
    category: z.enum(CATEGORIES),
    condition: z.enum(CONDITIONS),
    priceDzd: z.int(),
    mode: z.enum(LISTING_MODES),
    swapWishes: z.string().nullable(),
    wishCategories: z.array(z.enum(CATEGORIES)),
    photos: z.array(z.string()),
    geo: coordinatesSchema.extend({ geohash: z.string() }),
    wilaya: z.int(),
    status: z.enum(LISTING_STATUSES),
    reservedUntil: timestampSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listingSchema>;

/** A listing as chats, offers and notifications show it. They outlive the listing, hence `deleted`. */
export const listingSummarySchema = listingSchema
  .pick({ id: true, sellerId: true, title: true, priceDzd: true, mode: true })
  .extend({ photo: z.string().nullable(), status: z.enum([...LISTING_STATUSES, 'deleted']) })
  .meta({ id: 'ListingSummary' });
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export const ownListingSchema = listingSchema
  .extend({
    reservedFor: idSchema.nullable(),
    reservationId: idSchema.nullable(),
    waitlist: z.array(idSchema).describe('User ids in order'),
    pendingOfferCount: z.int(),
  })
  .meta({ id: 'OwnListing' });
export type OwnListing = z.infer<typeof ownListingSchema>;

export const ownListingsQuerySchema = pageQuerySchema.extend({ status: z.enum(LISTING_STATUSES).optional() });
export type OwnListingsQuery = z.infer<typeof ownListingsQuerySchema>;

export const listingCountsSchema = z.record(z.enum(LISTING_STATUSES), z.int());
export type ListingCounts = z.infer<typeof listingCountsSchema>;
