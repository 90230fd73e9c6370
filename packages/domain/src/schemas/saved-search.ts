import { z } from 'zod';

import { coordinatesSchema, idSchema, timestampSchema, wilayaSchema } from './common';
import { priceRangeCheck, searchCriteriaSchema } from './feed';
import { CATEGORIES, LISTING_MODES } from './listing';

const criteria = searchCriteriaSchema.shape;

/** An unused criterion may be absent, or null as in a saved search. */
export const newSavedSearchSchema = coordinatesSchema
  .extend({
    radius: criteria.radius.nullable(),
    category: criteria.category.nullable(),
    mode: criteria.mode.nullable(),
    min: criteria.min.nullable(),
    max: criteria.max.nullable(),
    q: criteria.q.nullable(),
    wilaya: wilayaSchema.describe('Labels the location. Defaults to the nearest one').optional(),
  })
  .check(priceRangeCheck);
export type NewSavedSearch = z.infer<typeof newSavedSearchSchema>;

/** A criterion that the search does not use is null. */
export const savedSearchSchema = coordinatesSchema
  .extend({
    id: idSchema,
    wilaya: z.int(),
    radius: z.number().nullable(),
    category: z.enum(CATEGORIES).nullable(),
    mode: z.enum(LISTING_MODES).nullable(),
    min: z.int().nullable(),
    max: z.int().nullable(),
    q: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SavedSearch' });
export type SavedSearch = z.infer<typeof savedSearchSchema>;
