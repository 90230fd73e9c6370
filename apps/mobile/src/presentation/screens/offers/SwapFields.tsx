import { buildTopUpValues, suggestTopUp, type SwapItem } from '@tebdila/domain/offer-form';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/use-formatters';
import { CompactQueryContent } from '../deals/CompactQueryContent';
import type { OfferFieldsProps } from './offer-form-types';
import { SwapItemPicker } from './SwapItemPicker';
import { TopUpFields } from './TopUpFields';
import type { SwapItems } from './use-swap-items';

export function SwapFields({
  form,
  negotiation,
  swapItems,
}: OfferFieldsProps & { swapItems: SwapItems }): ReactElement {
  const { t } = useTranslation();
  const { formatFieldError, formatMemberName } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name: 'items' });
  const [isTopUpEdited, setIsTopUpEdited] = useState(false);

  // The top-up follows the difference in value until the member sets it.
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
            error={formatFieldError(fieldState.error?.message)}
            onChange={selectItems}
          />
        )}
      </CompactQueryContent>
      <TopUpFields form={form} negotiation={negotiation} onEdit={() => setIsTopUpEdited(true)} />
    </>
  );
}
