import { formatMillionsInput, parseMillionsToDzd } from '@tebdila/domain/money';
import { suggestCashAmounts } from '@tebdila/domain/offer-form';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/forms/Chip';
import { PriceField } from '../../components/forms/PriceField';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { Column } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import type { OfferFieldsProps } from './offer-form-types';

export function CashFields({ form, negotiation }: OfferFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatFieldError, formatExactPrice } = useFormatters();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'amountText' });
  const price = parseMillionsToDzd(value);
  const suggestedAmounts = suggestCashAmounts({ ...negotiation, priceDzd: negotiation.listing.priceDzd });
  return (
    <Column gap="xs">
      <PriceField
        label={t('offerForm.amount')}
        value={value}
        error={formatFieldError(fieldState.error?.message)}
        onChangeText={onChange}
      />
      <HorizontalScroll role="radiogroup" isInsideMargin>
        {suggestedAmounts.map(amountDzd => (
          <Chip
            key={amountDzd}
            role="radio"
            label={formatExactPrice(amountDzd)}
            isSelected={price.isValid && price.amountDzd === amountDzd}
            onPress={() => onChange(formatMillionsInput(amountDzd))}
          />
        ))}
      </HorizontalScroll>
    </Column>
  );
}
