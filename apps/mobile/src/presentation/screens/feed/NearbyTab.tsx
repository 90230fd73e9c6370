import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectBrowsingLocation, selectFilters } from '../../../data/browsing/browsing-selectors';
import {
  countActiveFilters,
  DEFAULT_FILTERS,
  hasListingFilters,
  updateFilters,
  type Filters,
} from '../../../data/browsing/filters-slice';
import type { EmptyStateProps } from '../../components/feedback/EmptyState';
import { useFormatters } from '../../hooks/use-formatters';
import { usePublishAction } from '../../hooks/use-publish-action';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { FilterButton } from '../filters/FilterButton';
import { FilterSheet } from '../filters/FilterSheet';
import { useWidenAction } from '../filters/use-widen-action';
import { Deck } from './Deck';
import { FeedToolbar } from './FeedToolbar';
import { useDeck } from './use-deck';

export function NearbyTab(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDistance, formatWilaya } = useFormatters();
  const { wilaya } = useAppSelector(selectBrowsingLocation);
  const filters = useAppSelector(selectFilters);
  const { radius } = filters;
  const deck = useDeck('nearby', filters);

  function changeFilters(changes: Partial<Filters>): void {
    dispatch(updateFilters(changes));
  }

  const widenAction = useWidenAction(radius, changeFilters);
  const publishAction = usePublishAction();
  const resetAction = {
    label: t('filters.resetAll'),
    onPress: () => changeFilters({ ...DEFAULT_FILTERS, radius }),
  };

  function describeEmptyDeck(): Pick<EmptyStateProps, 'icon' | 'title' | 'message'> {
    if (deck.lastSwipe) {
      return { icon: 'check-check', title: t('feed.endTitle'), message: t('feed.endMessage') };
    }
    if (hasListingFilters(filters)) {
      return {
        icon: 'sliders-horizontal',
        title: t('feed.filteredTitle'),
        message: t('feed.filteredMessage'),
      };
    }
    const message =
      radius === null
        ? t('feed.emptyCountryMessage')
        : t('feed.emptyMessage', { radius: formatDistance(radius), wilaya: formatWilaya(wilaya) });
    return { icon: 'map-pin', title: t('feed.emptyTitle'), message };
  }

  return (
    <>
      <FeedToolbar>
        <FilterButton
          activeCount={countActiveFilters(filters)}
          renderSheet={closeSheet => (
            <FilterSheet filters={filters} onApply={changeFilters} onClose={closeSheet} />
          )}
        />
      </FeedToolbar>
      <Deck
        deck={deck}
        emptyState={{
          ...describeEmptyDeck(),
          ringIcons: ['bike', 'sofa'],
          action: hasListingFilters(filters) ? resetAction : (widenAction ?? publishAction),
        }}
      />
    </>
  );
}
