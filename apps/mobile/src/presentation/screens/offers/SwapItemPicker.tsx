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
import { includesItem } from './use-swap-items';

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
  // An item that is reserved or sold after its selection stays in view until the member deselects it.
  const unavailableItems = selectedItems.filter(item => !includesItem(items, item));
  return (
    <FieldGroup
      label={label}
      labelDetail={t('offerForm.chosenCount', { chosen: selectedItems.length, max: MAX_OFFERED_LISTINGS })}
      error={error}
    >
      <HorizontalScroll isInsideMargin>
        {[...unavailableItems, ...items].map(item => {
          const otherItems = selectedItems.filter(({ listingId }) => listingId !== item.listingId);
          const isSelected = otherItems.length < selectedItems.length;
          return (
            <SwapItemTile
              key={item.listingId}
              item={item}
              isSelected={isSelected}
              isUnavailable={unavailableItems.includes(item)}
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
