import { z } from 'zod';

import {
  MAX_DESCRIPTION_LENGTH,
  MAX_LISTING_PHOTOS,
  MAX_SWAP_WISHES_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_WISH_CATEGORIES,
  MIN_TITLE_LENGTH,
} from '../limits';
import {
  clientIdSchema,
  coordinatesSchema,
  priceDzdSchema,
  singleLineTextSchema,
  uploadUrlSchema,
  userTextSchema,
  wilayaSchema,
} from './common';
import { CATEGORIES, CONDITIONS, LISTING_MODES } from './listing';

/** The form holds files and the API holds URLs, under the same limits. */
export function createPhotoListSchema<PhotoSchema extends z.ZodType>(
  photoSchema: PhotoSchema,
): z.ZodArray<PhotoSchema> {
  return z.array(photoSchema).min(1, 'photos_required').max(MAX_LISTING_PHOTOS, 'photos_too_many');
}

/** Every field that a seller writes. */
export const listingInputSchema = z.object({
  title: singleLineTextSchema
    .min(MIN_TITLE_LENGTH, 'title_too_short')
    .max(MAX_TITLE_LENGTH, 'title_too_long'),
  description: userTextSchema.max(MAX_DESCRIPTION_LENGTH, 'description_too_long'),
  category: z.enum(CATEGORIES, 'category_required'),
  condition: z.enum(CONDITIONS, 'condition_required'),
  priceDzd: priceDzdSchema,
  mode: z.enum(LISTING_MODES),
  swapWishes: singleLineTextSchema
    .max(MAX_SWAP_WISHES_LENGTH, 'swap_wishes_too_long')
    .nullable()
    .describe('Stored only when mode is swap or both'),
  wishCategories: z
    .array(z.enum(CATEGORIES))
    .overwrite(categories => [...new Set(categories)])
    .max(MAX_WISH_CATEGORIES, 'wish_categories_too_many')
    .describe('Stored only when mode is swap or both'),
  photos: createPhotoListSchema(uploadUrlSchema).describe('URLs from POST /media. The first is the cover'),
  geo: coordinatesSchema,
  wilaya: wilayaSchema,
});
export type ListingInput = z.infer<typeof listingInputSchema>;

export const newListingSchema = listingInputSchema
  .partial({ description: true, swapWishes: true, wishCategories: true })
  .extend({
    clientId: clientIdSchema
      .optional()
      .describe('A repeated clientId returns the first listing, with status 200'),
  });
export type NewListing = z.infer<typeof newListingSchema>;

export const listingChangesSchema = listingInputSchema.partial();
export type ListingChanges = z.infer<typeof listingChangesSchema>;
