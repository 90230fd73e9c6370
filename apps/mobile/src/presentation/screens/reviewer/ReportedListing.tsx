import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/base/Text';
import { Column } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { ReportedPhotos } from './ReportedPhotos';

/** Shown in full, because a reviewer cannot open the detail screen of an archived listing. */
export function ReportedListing({ listing }: { listing: Listing | null }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, joinParts } = useFormatters();
  if (!listing) {
    return (
      <Text variant="small" color="muted">
        {t('reviewer.contentDeleted')}
      </Text>
    );
  }

  const sellerText = [listing.description, listing.swapWishes].filter(Boolean).join('\n');
  return (
    <Column gap="sm">
      <ReportedPhotos urls={listing.photos} />
      <Column>
        <Text variant="label">{listing.title}</Text>
        <Text variant="small" weight="bold" color="primary">
          {joinParts(formatPrice(listing.priceDzd), t(`categories.${listing.category}`))}
        </Text>
        {sellerText !== '' && (
          <Text variant="small" color="muted">
            {sellerText}
          </Text>
        )}
      </Column>
    </Column>
  );
}
