import { z } from 'zod';

import { UNLIMITED_RADIUS_KM } from '../geo-bounds';
import { MAX_QUERY_LENGTH } from '../limits';
import { normalizeTypedInput } from '../text';
import { coordinatesSchema, pageQuerySchema, singleLineTextSchema } from './common';
import { CATEGORIES, LISTING_MODES, listingSchema } from './listing';

export const MAX_SIMILAR_LISTINGS = 10;
export const SIMILAR_LISTING_RADIUS_KM = 100;

/** The largest PostgreSQL integer. A bound above the highest valid price is not an error. */
const MAX_PRICE_BOUND_DZD = 2_147_483_647;

const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)(e-\d+)?$/;

const radiusSchema = z
  .number()
  .positive()
  .max(UNLIMITED_RADIUS_KM)
  .describe('In km. Without it, the whole country');
const priceBoundSchema = z.int().min(0).max(MAX_PRICE_BOUND_DZD).describe('In dinars, inclusive');

/** Where to search and for what. The feed takes these as query parameters, and a saved search as JSON. */
export const searchCriteriaSchema = coordinatesSchema.extend({
  radius: radiusSchema.optional(),
  category: z.enum(CATEGORIES).optional(),
  mode: z.enum(LISTING_MODES).describe('cash and swap include the listings with mode both').optional(),
  min: priceBoundSchema.optional(),
  max: priceBoundSchema.optional(),
  q: singleLineTextSchema.max(MAX_QUERY_LENGTH).describe('Words of the title, in any order').optional(),
});
export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

export const priceRangeCheck = z.refine<{ min?: number | null; max?: number | null }>(
  ({ min, max }) => (min ?? 0) <= (max ?? Infinity),
  { path: ['max'], error: 'Expected max to be at least min' },
);

/** Leaves anything but a decimal number as it is, for the schema to refuse. */
function parseNumberParameter(value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  const text = normalizeTypedInput(value);
  if (text === '') {
    return undefined;
  }
  return DECIMAL_NUMBER.test(text) ? Number(text) : text;
}

const criteria = searchCriteriaSchema.shape;

export const areaQuerySchema = pageQuerySchema.extend({
  lat: z.preprocess(parseNumberParameter, criteria.lat),
  lng: z.preprocess(parseNumberParameter, criteria.lng),
  radius: z.preprocess(parseNumberParameter, criteria.radius).optional(),
});

export const feedQuerySchema = areaQuerySchema
  .extend({
    category: criteria.category,
    mode: criteria.mode,
    min: z.preprocess(parseNumberParameter, criteria.min).optional(),
    max: z.preprocess(parseNumberParameter, criteria.max).optional(),
    q: criteria.q,
    includeSaved: z
      .stringbool()
      .describe("Whether to keep the viewer's favourites. Defaults to true with q, and to false without")
      .optional(),
  })
  .check(priceRangeCheck);
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const feedItemSchema = listingSchema
  .extend({
    distanceKm: z.number().describe('Between the centres of two geohash cells, unrounded'),
    isFavourite: z.boolean(),
  })
  .meta({ id: 'FeedItem' });
export type FeedItem = z.infer<typeof feedItemSchema>;
