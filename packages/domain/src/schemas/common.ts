import { z } from 'zod';

import { LANGUAGES } from '../languages';
import { MAX_PRICE_DZD, MIN_PRICE_DZD } from '../limits';
import { normalizeTypedInput } from '../text';
import { findWilayaByCode } from '../wilayas';

// The message of a check on a form field is a field error code, which the phone translates as `fieldErrors.<code>`.

const MAX_CURSOR_LENGTH = 300;
const MAX_UPLOAD_URL_LENGTH = 500;
const NON_SPACE_CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu;

/** At most 18 digits, so that every id fits a PostgreSQL bigint. */
export const idSchema = z.string().regex(/^[1-9]\d{0,17}$/, 'Expected an id of 1 to 18 digits');
export const idParamsSchema = z.object({ id: idSchema });

/** An idempotency key that the client generates. */
export const clientIdSchema = z
  .string()
  .regex(/^[\w.:-]{1,64}$/, 'Expected 1 to 64 characters of A-Z a-z 0-9 _ . : -');

export const timestampSchema = z.iso.datetime();
export const languageSchema = z.enum(LANGUAGES);
export const wilayaSchema = z
  .int('wilaya_required')
  .refine(code => findWilayaByCode(code) !== undefined, 'wilaya_unknown');
export const priceDzdSchema = z
  .int()
  .min(MIN_PRICE_DZD, 'price_too_low')
  .max(MAX_PRICE_DZD, 'price_too_high');

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** Text that a user wrote. PostgreSQL can store neither U+0000 nor an unpaired surrogate. */
export const userTextSchema = z
  .string()
  .refine(text => !text.includes('\u0000') && !/\p{Cs}/u.test(text), 'text_invalid_character')
  .overwrite(text => text.replace(NON_SPACE_CONTROL_CHARACTERS, ''))
  .trim()
  // Text that holds invisible characters only counts as empty.
  .overwrite(text => (normalizeTypedInput(text) === '' ? '' : text.normalize('NFC').replace(/\r\n?/g, '\n')));

export const singleLineTextSchema = userTextSchema.overwrite(text => text.replace(/\s+/g, ' '));

/** A `url` that `POST /media` returned. */
export const uploadUrlSchema = z.string().max(MAX_UPLOAD_URL_LENGTH);

export const pageQuerySchema = z.object({ cursor: z.string().max(MAX_CURSOR_LENGTH).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The body of a 204 response. */
export const noContentSchema = z.null();
