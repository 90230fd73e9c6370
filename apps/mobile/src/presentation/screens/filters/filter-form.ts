import { formatMillionsInput, parseMillionsToDzd } from '@tebdila/domain/money';
import { savedSearchSchema } from '@tebdila/domain/schemas/saved-search';
import { normalizeTypedInput } from '@tebdila/domain/text';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Filters } from '../../../data/browsing/filters-slice';

/** Text in millions, parsed to dinars. An empty field and a zero both mean no bound. */
const priceBoundSchema = z.string().transform((text, context) => {
  if (/^0*$/.test(normalizeTypedInput(text))) {
    return null;
  }
  const price = parseMillionsToDzd(text);
  if (!price.isValid) {
    context.addIssue(price.errorCode);
    return z.NEVER;
  }
  return price.amountDzd;
});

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
