import { useState, type ReactElement } from 'react';

import type { Search } from '../../../data/api/saved-searches-api';
import { Chip } from '../../components/forms/Chip';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { LocationSheet } from '../../components/location/LocationSheet';
import { useFilterLabels } from '../filters/use-filter-labels';

export interface SearchProps {
  search: Search;
  onChange: (changes: Partial<Search>) => void;
}

/** The area of a search, which a press changes, and its filters, which a press removes. */
export function SearchChips({ search, onChange }: SearchProps): ReactElement {
  const { formatArea, describeFilters } = useFilterLabels();
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);
  return (
    <>
      <HorizontalScroll>
        <Chip
          icon="map-pin"
          label={formatArea(search.wilaya, search.radius)}
          onPress={() => setIsLocationSheetOpen(true)}
        />
        {describeFilters(search).map(({ name, label }) => (
          <Chip
            key={name}
            role="checkbox"
            icon="x"
            label={label}
            isSelected
            onPress={() => onChange({ [name]: null })}
          />
        ))}
      </HorizontalScroll>
      {isLocationSheetOpen && (
        <LocationSheet
          wilaya={search.wilaya}
          onChange={({ lat, lng, wilaya }) => onChange({ lat, lng, wilaya })}
          onClose={() => setIsLocationSheetOpen(false)}
        />
      )}
    </>
  );
}
