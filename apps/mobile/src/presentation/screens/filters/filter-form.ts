import { formatMillionsInput } from '@tebdila/domain/money';
import { savedSearchSchema } from '@tebdila/domain/schemas/saved-search';
import { normalizeTypedInput } from '@tebdila/domain/text';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Filters } from '../../../data/browsing/filters-slice';
import { priceTextSchema } from '../../../data/drafts/draft-values';

/** An empty field and a zero both mean no bound. */
const priceBoundSchema = z
  .string()
  .transform(text => (/^0*$/.test(normalizeTypedInput(text)) ? null : text))
  .pipe(priceTextSchema.nullable());

export const filterFormSchema = savedSearchSchema
  .pick({ radius: true, category: true, mode: true })
  .extend({ min: priceBoundSchema, max: priceBoundSchema })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['min'],
    error: 'price_range_inverted',
  });

type FilterFormValues = z.input<typeof filterFormSchema>;
export type FilterFormControl = Control<FilterFormValues, unknown, Filters>;

export function buildFilterFormValues({ radius, category, mode, min, max }: Filters): FilterFormValues {
  return {
    radius,
    category,
    mode,
    min: min === null ? '' : formatMillionsInput(min),
    max: max === null ? '' : formatMillionsInput(max),
  };
}
