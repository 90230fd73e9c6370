import type { OfferType } from '@tebdila/domain/schemas/offer';
import type { PublicUser } from '@tebdila/domain/schemas/user';
import { useTranslation } from 'react-i18next';

import type { Consequence } from '../../components/sheets/ConfirmationSheet';
import { useFormatters } from '../../hooks/use-formatters';

/** What marking a listing sold to `buyer` does. */
export function useSaleConsequences(buyer: PublicUser, type: OfferType): Consequence[] {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  return [
    { icon: 'handshake', text: t(`deals.complete.sells.${type}`, { name: formatMemberName(buyer) }) },
    { icon: 'list-x', text: t('deals.complete.closesOthers') },
    { icon: 'star', text: t('deals.complete.reputation') },
  ];
}
