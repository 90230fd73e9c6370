import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../base/Tag';

const STATUS_TONES = {
  active: 'success',
  reserved: 'warning',
  sold: 'neutral',
  archived: 'neutral',
  deleted: 'neutral',
} as const;

export function ListingStatusTag({ status }: Pick<ListingSummary, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`listingStatuses.${status}`)} tone={STATUS_TONES[status]} />;
}
