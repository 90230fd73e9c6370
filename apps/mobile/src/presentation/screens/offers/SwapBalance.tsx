import { calculateSwapValues, parseTopUp } from '@tebdila/domain/offer-form';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/use-formatters';
import type { OfferFieldsProps } from './offer-form-types';

export function SwapBalance({ form: { control }, negotiation }: OfferFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatExactPrice } = useFormatters();
  const [items, topUpPayer, topUpText] = useWatch({ control, name: ['items', 'topUpPayer', 'topUpText'] });
  const topUp = parseTopUp({ topUpPayer, topUpText });
  if (items.length === 0 || !topUp.isValid) {
    return null;
  }

  const { buyerDzd, sellerDzd } = calculateSwapValues(negotiation.listing.priceDzd, items, topUp.amountDzd);
  if (buyerDzd === sellerDzd) {
    return (
      <Notice
        tone="success"
        icon="scale"
        message={t('offerForm.evenSwap', { value: formatExactPrice(buyerDzd) })}
      />
    );
  }
  const [givenDzd, receivedDzd] =
    negotiation.role === 'buyer' ? [buyerDzd, sellerDzd] : [sellerDzd, buyerDzd];
  const values = { given: formatExactPrice(givenDzd), received: formatExactPrice(receivedDzd) };
  return <Notice tone="primary" icon="scale" message={t('offerForm.unevenSwap', values)} />;
}
