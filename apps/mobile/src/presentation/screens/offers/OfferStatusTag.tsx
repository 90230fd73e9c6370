import { getOfferStatus } from '@tebdila/domain/offer-rules';
import type { Offer } from '@tebdila/domain/schemas/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/base/Tag';
import { useNow } from '../../hooks/use-now';

const STATUS_TONES = {
  pending: 'warning',
  countered: 'primary',
  accepted: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
  expired: 'neutral',
} as const;

export function OfferStatusTag({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const status = getOfferStatus(offer, useNow());
  return <Tag label={t(`offers.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
