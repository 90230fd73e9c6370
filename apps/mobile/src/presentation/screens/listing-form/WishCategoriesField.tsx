import { MAX_WISH_CATEGORIES } from '@tebdila/domain/limits';
import { CATEGORIES, type Category } from '@tebdila/domain/schemas/listing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/forms/Chip';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { CATEGORY_APPEARANCES } from '../../components/listing/listing-icons';

interface WishCategoriesFieldProps {
  value: Category[];
  onChange: (categories: Category[]) => void;
}

export function WishCategoriesField({ value, onChange }: WishCategoriesFieldProps): ReactElement {
  const { t } = useTranslation();
  // Earlier choices come first so that they are in view. The order then stays fixed under the finger.
  const [options] = useState(() => [...new Set([...value, ...CATEGORIES])]);
  const isFull = value.length >= MAX_WISH_CATEGORIES;

  return (
    <FieldGroup
      label={t('listingForm.wishCategories')}
      labelDetail={`${value.length}/${MAX_WISH_CATEGORIES}`}
      hint={t(isFull ? 'fieldErrors.wish_categories_too_many' : 'listingForm.wishesHint')}
    >
      <HorizontalScroll isInsideMargin>
        {options.map(category => {
          const isSelected = value.includes(category);
          return (
            <Chip
              key={category}
              role="checkbox"
              label={t(`categories.${category}`)}
              icon={CATEGORY_APPEARANCES[category].icon}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter(other => other !== category) : [...value, category])
              }
            />
          );
        })}
      </HorizontalScroll>
    </FieldGroup>
  );
}
