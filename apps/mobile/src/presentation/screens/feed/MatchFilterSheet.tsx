import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchFilters } from '../../../data/api/feed-api';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { RowsSkeleton } from '../../components/feedback/Skeleton';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { RadioCard } from '../../components/forms/RadioCard';
import { Column } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/use-formatters';
import { RadiusField } from '../filters/RadiusField';
import { useSwapListings } from './use-swap-listings';

interface MatchFilterSheetProps {
  filters: MatchFilters;
  onApply: (filters: MatchFilters) => void;
  onClose: () => void;
}

export function MatchFilterSheet({ filters, onApply, onClose }: MatchFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { listings, query } = useSwapListings();
  const [radius, setRadius] = useState(filters.radius);
  const [listingId, setListingId] = useState(filters.listingId);

  function applyFilters(): void {
    onApply({ radius, listingId });
    onClose();
  }

  return (
    <Sheet title={t('filters.title')} onClose={onClose}>
      <RadiusField value={radius} onChange={setRadius} />
      <FieldGroup label={t('matches.itemFilter')}>
        <Column role="radiogroup" gap="sm">
          <RadioCard
            label={t('matches.allItems')}
            isSelected={listingId === undefined}
            onPress={() => setListingId(undefined)}
          />
          {listings.map(listing => (
            <RadioCard
              key={listing.id}
              label={listing.title}
              description={formatPrice(listing.priceDzd)}
              startAdornment={<Thumbnail url={listing.photos[0]} />}
              isSelected={listing.id === listingId}
              onPress={() => setListingId(listing.id)}
            />
          ))}
        </Column>
        {query.isFetching && !query.currentData && <RowsSkeleton rowCount={1} />}
        <ErrorNotice error={query.error} onRetry={query.refetch} />
        {query.hasNextPage && (
          <Button
            label={t('matches.moreItems')}
            variant="link"
            isCompact
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </FieldGroup>
      <Button label={t('matches.apply')} onPress={applyFilters} />
    </Sheet>
  );
}
