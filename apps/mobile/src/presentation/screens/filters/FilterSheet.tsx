import { zodResolver } from '@hookform/resolvers/zod';
import { CATEGORIES } from '@tebdila/domain/schemas/listing';
import { OFFER_TYPES } from '@tebdila/domain/schemas/offer';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DEFAULT_FILTERS, type Filters } from '../../../data/browsing/filters-slice';
import { Button } from '../../components/base/Button';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { CategoryTile } from '../../components/listing/CategoryTile';
import { Sheet } from '../../components/sheets/Sheet';
import { buildFilterFormValues, filterFormSchema } from './filter-form';
import { PriceRangeField } from './PriceRangeField';
import { RadiusField } from './RadiusField';

interface FilterFormProps {
  filters: Filters;
  onApply: (filters: Filters) => void;
}

function FilterForm({ filters, onApply }: FilterFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: buildFilterFormValues(filters),
  });
  const { field: radius } = useController({ control, name: 'radius' });
  const { field: category } = useController({ control, name: 'category' });
  const { field: mode } = useController({ control, name: 'mode' });

  // The category that is already applied comes first, where it is visible without scrolling.
  const categories = filters.category ? [...new Set([filters.category, ...CATEGORIES])] : CATEGORIES;

  return (
    <>
      <RadiusField value={radius.value} onChange={radius.onChange} />
      <FieldGroup label={t('filters.category')}>
        <HorizontalScroll role="radiogroup" isInsideMargin>
          {categories.map(option => (
            <CategoryTile
              key={option}
              category={option}
              isSelected={option === category.value}
              onPress={() => category.onChange(option === category.value ? null : option)}
            />
          ))}
        </HorizontalScroll>
      </FieldGroup>
      <FieldGroup label={t('filters.mode')}>
        <SegmentedControl
          options={[
            { value: 'any', label: t('filters.anyMode') },
            ...OFFER_TYPES.map(value => ({ value, label: t(`modes.${value}`) })),
          ]}
          value={mode.value ?? 'any'}
          onChange={value => mode.onChange(value === 'any' ? null : value)}
        />
      </FieldGroup>
      <PriceRangeField control={control} />
      <Button label={t('filters.apply')} onPress={handleSubmit(values => onApply(values))} />
    </>
  );
}

/** Nothing changes until the user applies the form, which also closes the sheet. */
export function FilterSheet({
  filters,
  onApply,
  onClose,
}: FilterFormProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [resetCount, setResetCount] = useState(0);

  function applyFilters(newFilters: Filters): void {
    onApply(newFilters);
    onClose();
  }

  return (
    <Sheet
      title={t('filters.title')}
      headerAction={
        <Button
          label={t('filters.reset')}
          variant="link"
          isCompact
          onPress={() => setResetCount(resetCount + 1)}
        />
      }
      onClose={onClose}
    >
      <FilterForm
        key={resetCount}
        filters={resetCount === 0 ? filters : DEFAULT_FILTERS}
        onApply={applyFilters}
      />
    </Sheet>
  );
}
