import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchFilters } from '../../../data/api/feed-api';
import { selectFilters } from '../../../data/browsing/browsing-selectors';
import { DEFAULT_FILTERS, updateFilters } from '../../../data/browsing/filters-slice';
import { selectIsSignedIn } from '../../../data/session/session-slice';
import type { EmptyStateProps } from '../../components/feedback/EmptyState';
import type { IllustrationProps } from '../../components/feedback/Illustration';
import { SignedOutState } from '../../components/feedback/SignedOutState';
import { usePublishAction } from '../../hooks/use-publish-action';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { FilterButton } from '../filters/FilterButton';
import { useWidenAction } from '../filters/use-widen-action';
import { Deck } from './Deck';
import { FeedToolbar } from './FeedToolbar';
import { MatchFilterSheet } from './MatchFilterSheet';
import { useDeck } from './use-deck';
import { useSwapListings } from './use-swap-listings';

const ILLUSTRATION: IllustrationProps = { icon: 'repeat-2', ringIcons: ['laptop', 'smartphone'] };

interface MatchesTabProps {
  /** Narrows the matches to this one of the member's listings. */
  ownListingId: string | undefined;
  onChangeOwnListing: (listingId: string | undefined) => void;
}

function MemberMatches({ ownListingId, onChangeOwnListing }: MatchesTabProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { radius } = useAppSelector(selectFilters);
  const filters = { radius, listingId: ownListingId };
  const deck = useDeck('matches', filters);
  const { listings, query: listingsQuery } = useSwapListings();
  const widenAction = useWidenAction(radius, changes => dispatch(updateFilters(changes)));
  const publishAction = usePublishAction();

  function applyFilters(newFilters: MatchFilters): void {
    dispatch(updateFilters({ radius: newFilters.radius }));
    onChangeOwnListing(newFilters.listingId);
  }

  function describeEmptyDeck(): Pick<EmptyStateProps, 'title' | 'message' | 'action'> {
    if (listingsQuery.currentData && !listingsQuery.hasNextPage && listings.length === 0) {
      return {
        title: t('matches.noItemsTitle'),
        message: t('matches.noItemsMessage'),
        action: publishAction,
      };
    }
    const showAllAction = { label: t('matches.showAllItems'), onPress: () => onChangeOwnListing(undefined) };
    const action = ownListingId ? showAllAction : (widenAction ?? publishAction);
    if (deck.lastSwipe) {
      return { title: t('feed.endTitle'), message: t('feed.endMessage'), action };
    }
    const message = t(ownListingId ? 'matches.emptyItemMessage' : 'matches.emptyMessage');
    return { title: t('matches.emptyTitle'), message, action };
  }

  return (
    <>
      <FeedToolbar>
        <FilterButton
          activeCount={Number(radius !== DEFAULT_FILTERS.radius) + Number(ownListingId !== undefined)}
          renderSheet={closeSheet => (
            <MatchFilterSheet filters={filters} onApply={applyFilters} onClose={closeSheet} />
          )}
        />
      </FeedToolbar>
      <Deck
        deck={{
          ...deck,
          isLoading: deck.isLoading || (listingsQuery.isFetching && !listingsQuery.currentData),
        }}
        emptyState={{ ...ILLUSTRATION, ...describeEmptyDeck() }}
      />
    </>
  );
}

export function MatchesTab(props: MatchesTabProps): ReactElement {
  const { t } = useTranslation();
  if (useAppSelector(selectIsSignedIn)) {
    return <MemberMatches {...props} />;
  }
  return (
    <>
      <FeedToolbar />
      <SignedOutState
        {...ILLUSTRATION}
        reason="matches"
        title={t('matches.signedOutTitle')}
        message={t('matches.signedOutMessage')}
      />
    </>
  );
}
