import { buildTopUpValues, suggestTopUp, type SwapItem } from '@tebdila/domain/offer-form';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/use-formatters';
import { CompactQueryContent } from '../deals/CompactQueryContent';
import type { OfferFieldsProps } from './offer-form-types';
import { SwapItemPicker } from './SwapItemPicker';
import { TopUpFields } from './TopUpFields';
import type { SwapItems } from './use-swap-items';

interface SwapFieldsProps extends OfferFieldsProps {
  swapItems: SwapItems;
  /** The top-up follows the difference in value until the member edits it. */
  isTopUpEdited: boolean;
  onTopUpEdit: () => void;
}

export function SwapFields({
  form,
  negotiation,
  swapItems,
  isTopUpEdited,
  onTopUpEdit,
}: SwapFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatFieldError, formatMemberName } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name: 'items' });
  // Read on every render, because the read is what subscribes to the error.
  const itemsError = formatFieldError(fieldState.error?.message);

  function selectItems(selectedItems: SwapItem[]): void {
    field.onChange(selectedItems);
    if (!isTopUpEdited) {
      const { topUpPayer, topUpText } = buildTopUpValues(
        suggestTopUp(negotiation.listing.priceDzd, selectedItems),
      );
      form.setValue('topUpPayer', topUpPayer);
      form.setValue('topUpText', topUpText);
    }
  }

  return (
    <>
      <CompactQueryContent query={swapItems.query}>
        {() => (
          <SwapItemPicker
            label={t(`offerForm.items.${negotiation.role}`, {
              name: formatMemberName(negotiation.otherMember),
            })}
            items={swapItems.items}
            selectedItems={field.value}
            query={swapItems.query}
            error={itemsError}
            onChange={selectItems}
          />
        )}
      </CompactQueryContent>
      <TopUpFields form={form} negotiation={negotiation} onEdit={onTopUpEdit} />
    </>
  );
}
