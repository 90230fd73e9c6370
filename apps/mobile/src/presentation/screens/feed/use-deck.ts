import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import type { Cursor } from '../../../data/api/base-api';
import { useGetDeckPageQuery, type DeckRequest, type MatchFilters } from '../../../data/api/feed-api';
import { selectBrowsingLocation } from '../../../data/browsing/browsing-selectors';
import type { DeckItem, DeckName, Swipe } from '../../../data/browsing/decks-slice';
import type { Filters } from '../../../data/browsing/filters-slice';
import { receiveDeckPage } from '../../../data/browsing/swipe-thunks';
import { selectAccount } from '../../../data/session/session-slice';
import type { QueryResult } from '../../components/feedback/QueryContent';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';

/** The next page is requested when this many cards are left. */
const PREFETCH_THRESHOLD = 10;

export interface DeckState {
  deckName: DeckName;
  items: DeckItem[];
  lastSwipe: Swipe | null;
  /** True until the last page has arrived. A reload does not set it, so an empty state stays in view. */
  isLoading: boolean;
  isReloading: boolean;
  /** The error of the request that would bring more cards. */
  error: unknown;
  reloadDeck: () => void;
}

/** Requests one page and adds each response to the stored deck. An undefined `cursor` requests nothing. */
function useDeckPage(
  request: DeckRequest,
  criteriaKey: string,
  cursor: Cursor | undefined,
): QueryResult<unknown> {
  const dispatch = useAppDispatch();
  const query = useGetDeckPageQuery(cursor === undefined ? skipToken : { ...request, cursor });
  const { deckName } = request;
  const page = query.currentData;

  useEffect(() => {
    if (page && cursor !== undefined) {
      dispatch(receiveDeckPage({ deckName, criteriaKey, cursor, page }));
    }
  }, [criteriaKey, cursor, deckName, dispatch, page]);

  return query;
}

/** Returns the stored cards at once, and keeps the deck filled from the server. */
export function useDeck(deckName: DeckName, filters: Filters | MatchFilters): DeckState {
  const account = useAppSelector(selectAccount);
  const { source, wilaya, lat, lng } = useAppSelector(selectBrowsingLocation);
  const storedDeck = useAppSelector(state => state.browsing.decks[deckName]);

  // A new position of the device arrives unasked, so it reloads the deck without discarding it.
  const criteriaKey = JSON.stringify([source === 'device' ? source : wilaya, filters]);
  const deck = storedDeck.criteriaKey === criteriaKey ? storedDeck : undefined;
  const excludedSellerIds = account ? [account.id, ...account.blockedIds] : [];
  const items = deck?.items.filter(item => !excludedSellerIds.includes(item.sellerId)) ?? [];
  const nextCursor = deck?.nextCursor ?? undefined;

  const request = { deckName, params: { lat, lng, ...filters }, userId: account?.id ?? null };
  const firstPage = useDeckPage(request, criteriaKey, null);
  const needsNextPage = items.length <= PREFETCH_THRESHOLD && !firstPage.isFetching;
  const nextPage = useDeckPage(request, criteriaKey, needsNextPage ? nextCursor : undefined);

  const isFetching = firstPage.isFetching || nextPage.isFetching;
  const error = isFetching ? undefined : (firstPage.error ?? nextPage.error);
  return {
    deckName,
    items,
    lastSwipe: deck?.lastSwipe ?? null,
    isLoading: !error && (!firstPage.currentData || !deck || nextCursor !== undefined),
    isReloading: firstPage.isFetching,
    error,
    reloadDeck: () => void firstPage.refetch(),
  };
}
