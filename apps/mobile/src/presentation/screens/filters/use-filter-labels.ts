import { useTranslation } from 'react-i18next';

import type { Filters } from '../../../data/browsing/filters-slice';
import { useFormatters } from '../../hooks/use-formatters';

interface FilterLabels {
  formatRadius: (radius: Filters['radius']) => string;
  /** `Algiers · 25 km` */
  formatArea: (wilaya: number, radius: Filters['radius']) => string;
  /** The filters other than the radius that are set, each with its label. */
  describeFilters: (filters: Filters) => { name: keyof Filters; label: string }[];
}

export function useFilterLabels(): FilterLabels {
  const { t } = useTranslation();
  const { formatDistance, formatPrice, formatWilaya, joinParts } = useFormatters();

  function formatRadius(radius: Filters['radius']): string {
    return radius === null ? t('filters.wholeCountry') : formatDistance(radius);
  }

  return {
    formatRadius,
    formatArea: (wilaya, radius) => joinParts(formatWilaya(wilaya), formatRadius(radius)),
    describeFilters: ({ category, mode, min, max }) =>
      [
        category !== null && { name: 'category' as const, label: t(`categories.${category}`) },
        mode !== null && { name: 'mode' as const, label: t(`modes.${mode}`) },
        min !== null && { name: 'min' as const, label: t('filters.priceFrom', { price: formatPrice(min) }) },
        max !== null && { name: 'max' as const, label: t('filters.priceUpTo', { price: formatPrice(max) }) },
      ].filter(description => description !== false),
  };
}
