import type { Coordinates } from '@tebdila/domain/geo';
import type { Page } from '@tebdila/domain/schemas/common';
import type { FeedItem } from '@tebdila/domain/schemas/feed';

import type { DeckItem, DeckName } from '../browsing/decks-slice';
import type { Filters } from '../browsing/filters-slice';
import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';
import type { Search } from './saved-searches-api';

const DECK_SOURCES = {
  nearby: { url: '/listings', tag: 'Feed' },
  matches: { url: '/swap-matches', tag: 'SwapMatches' },
} as const;

export interface MatchFilters extends Pick<Filters, 'radius'> {
  /** One of the viewer's own listings. */
  listingId?: string;
}

export interface DeckRequest {
  deckName: DeckName;
  params: Coordinates & (Filters | MatchFilters);
  /** Not sent. It is part of the cache key, so that signing in reloads the deck. */
  userId: string | null;
}

const feedApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // The `decks` slice keeps the cards, so a page is dropped once it is read.
    getDeckPage: build.query<Page<DeckItem>, DeckRequest & { cursor: Cursor }>({
      query: ({ deckName, params, cursor }) => ({
        url: DECK_SOURCES[deckName].url,
        params: { ...params, cursor },
      }),
      providesTags: (_page, _error, { deckName }) => [DECK_SOURCES[deckName].tag],
      keepUnusedDataFor: 0,
      // An unchanged response must refill the deck too, for example after a visitor clears their hides.
      structuralSharing: false,
    }),
    searchListings: build.infiniteQuery<Page<FeedItem>, Search, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/listings',
        // The wilaya only labels the position.
        params: { ...queryArg, wilaya: null, includeSaved: true, cursor: pageParam },
      }),
      providesTags: ['Feed', 'Favourites'],
    }),
    listSimilarListings: build.query<Page<FeedItem>, string>({
      query: listingId => ({ url: `/listings/${listingId}/similar` }),
      providesTags: ['Feed', 'Favourites'],
    }),
  }),
});

export const { useGetDeckPageQuery, useSearchListingsInfiniteQuery, useListSimilarListingsQuery } = feedApi;
