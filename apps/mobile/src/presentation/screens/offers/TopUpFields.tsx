import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/forms/Chip';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { PriceField } from '../../components/forms/PriceField';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { Column } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import type { OfferFieldsProps } from './offer-form-types';

export function TopUpFields({
  form,
  negotiation,
  onEdit,
}: OfferFieldsProps & { onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatFieldError } = useFormatters();
  const { field: payerField } = useController({ control: form.control, name: 'topUpPayer' });
  const { field: amountField, fieldState } = useController({ control: form.control, name: 'topUpText' });
  const payerOptions = [
    { payer: 'none', label: t('offerForm.payers.none') },
    { payer: negotiation.role, label: t('offerForm.payers.viewer') },
    { payer: negotiation.role === 'buyer' ? 'seller' : 'buyer', label: t('offerForm.payers.other') },
  ];
  return (
    <Column gap="sm">
      <FieldGroup label={t('offerForm.topUp')}>
        <HorizontalScroll role="radiogroup" isInsideMargin>
          {payerOptions.map(({ payer, label }) => (
            <Chip
              key={payer}
              role="radio"
              label={label}
              isSelected={payer === payerField.value}
              onPress={() => {
                payerField.onChange(payer);
                onEdit();
              }}
            />
          ))}
        </HorizontalScroll>
      </FieldGroup>
      {payerField.value !== 'none' && (
        <PriceField
          label={t('offerForm.topUpAmount')}
          isLabelHidden
          value={amountField.value}
          error={formatFieldError(fieldState.error?.message)}
          onChangeText={text => {
            amountField.onChange(text);
            onEdit();
          }}
        />
      )}
    </Column>
  );
}
