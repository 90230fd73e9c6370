import { MAX_OFFERED_LISTINGS } from '@tebdila/domain/limits';
import type { SwapItem } from '@tebdila/domain/offer-form';
import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '../../components/forms/FieldGroup';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import type { PagedQueryResult } from '../../components/layout/PagedList';
import { LoadMoreButton } from '../deals/LoadMoreButton';
import { SwapItemTile } from './SwapItemTile';

interface SwapItemPickerProps {
  label: string;
  items: SwapItem[];
  selectedItems: SwapItem[];
  /** The query that `items` come from, for its next page. */
  query: PagedQueryResult<Listing>;
  error?: string;
  onChange: (selectedItems: SwapItem[]) => void;
}

export function SwapItemPicker({
  label,
  items,
  selectedItems,
  query,
  error,
  onChange,
}: SwapItemPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldGroup
      label={label}
      labelDetail={t('offerForm.chosenCount', { chosen: selectedItems.length, max: MAX_OFFERED_LISTINGS })}
      error={error}
    >
      <HorizontalScroll isInsideMargin>
        {items.map(item => {
          const otherItems = selectedItems.filter(({ listingId }) => listingId !== item.listingId);
          const isSelected = otherItems.length < selectedItems.length;
          return (
            <SwapItemTile
              key={item.listingId}
              item={item}
              isSelected={isSelected}
              isDisabled={otherItems.length >= MAX_OFFERED_LISTINGS}
              onPress={() => onChange(isSelected ? otherItems : [...otherItems, item])}
            />
          );
        })}
        <LoadMoreButton query={query} />
      </HorizontalScroll>
    </FieldGroup>
  );
}
