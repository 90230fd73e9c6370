import { formatMillionsInput, parseMillionsToDzd } from '@tebdila/domain/money';
import type { Listing } from '@tebdila/domain/schemas/listing';
import {
  createPhotoListSchema,
  listingInputSchema,
  type ListingInput,
} from '@tebdila/domain/schemas/listing-input';
import { z } from 'zod';

import type { UserLocation } from '../preferences/preferences-slice';

const fieldSchemas = listingInputSchema.shape;

/** A file in `FileStorage`, or a photo that the edited listing already has. */
const draftPhotoSchema = z.union([z.object({ fileName: z.string() }), z.object({ url: z.string() })]);
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

/** Text in millions, parsed to dinars. */
export const priceTextSchema = z.string().transform((text, context) => {
  const price = parseMillionsToDzd(text);
  if (!price.isValid) {
    context.addIssue({ code: 'custom', message: price.errorCode });
    return z.NEVER;
  }
  return price.amountDzd;
});

export const itemStepSchema = z.object({
  photos: createPhotoListSchema(draftPhotoSchema),
  title: fieldSchemas.title,
  category: fieldSchemas.category.nullable().pipe(fieldSchemas.category),
  condition: fieldSchemas.condition.nullable().pipe(fieldSchemas.condition),
  description: fieldSchemas.description,
});

export const termsStepSchema = z.object({
  mode: fieldSchemas.mode,
  price: priceTextSchema,
  swapWishes: fieldSchemas.swapWishes.unwrap(),
  wishCategories: fieldSchemas.wishCategories,
  location: listingInputSchema.pick({ geo: true, wilaya: true }),
});

/** The fields as the member typed them, valid or not. */
export type DraftValues = z.input<typeof itemStepSchema> & z.input<typeof termsStepSchema>;

export function createEmptyValues({ lat, lng, wilaya }: UserLocation): DraftValues {
  return {
    photos: [],
    title: '',
    category: null,
    condition: null,
    description: '',
    mode: 'both',
    price: '',
    swapWishes: '',
    wishCategories: [],
    location: { geo: { lat, lng }, wilaya },
  };
}

export function convertListingToValues(listing: Listing): DraftValues {
  const { title, category, condition, description, mode, wishCategories, geo, wilaya } = listing;
  return {
    photos: [...new Set(listing.photos)].map(url => ({ url })),
    title,
    category,
    condition,
    description,
    mode,
    price: formatMillionsInput(listing.priceDzd),
    swapWishes: listing.swapWishes ?? '',
    wishCategories,
    location: { geo, wilaya },
  };
}

export function areValuesValid(values: DraftValues): boolean {
  return itemStepSchema.safeParse(values).success && termsStepSchema.safeParse(values).success;
}

/** Throws unless `values` are valid. */
export function convertValuesToInput(values: DraftValues): Omit<ListingInput, 'photos'> {
  const { location, price, ...terms } = termsStepSchema.parse(values);
  return { ...itemStepSchema.omit({ photos: true }).parse(values), ...terms, ...location, priceDzd: price };
}

export function listPhotoFileNames({ photos }: DraftValues): string[] {
  return photos.flatMap(photo => ('fileName' in photo ? photo.fileName : []));
}

export function hasContent({ photos, title, description, price }: DraftValues): boolean {
  return photos.length > 0 || [title, description, price].some(text => text.trim() !== '');
}
