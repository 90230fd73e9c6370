import { DomainError } from '@tebdila/domain/errors';
import { PAGE_SIZE } from '@tebdila/domain/limits';
import type { Page } from '@tebdila/domain/schemas/common';
import { z } from 'zod';

/** A non-negative number as `String` formats it, which `Number` reads back exactly. */
export const cursorNumberSchema = z
  .string()
  .regex(/^\d{1,9}(\.\d{1,30})?(e-\d{1,2})?$/)
  .transform(Number);

/** Milliseconds since the epoch. */
export const cursorTimeSchema = z
  .string()
  .regex(/^\d{1,14}$/)
  .transform(text => new Date(Number(text)));

/** `rows` holds more than `PAGE_SIZE` entries when there is a next page. */
export function buildPage<Row>(rows: Row[], getCursorParts: (row: Row) => (string | number)[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > PAGE_SIZE && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? getCursorParts(lastItem).join('_') : null };
}

/** Throws `invalid_request` unless the parts of `cursor` satisfy `partsSchema`. */
export function parseCursorParts<Parts>(cursor: string, partsSchema: z.ZodType<Parts>): Parts {
  const result = partsSchema.safeParse(cursor.split('_'));
  if (!result.success) {
    throw new DomainError('invalid_request', `cursor "${cursor}" is not a nextCursor of this list`);
  }
  return result.data;
}
