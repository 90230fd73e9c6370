import type { TagDescription } from '@reduxjs/toolkit/query';
import type { Page } from '@tebdila/domain/schemas/common';
import type { Favourite } from '@tebdila/domain/schemas/favourite';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';

/** The tags of the responses that say whether the listing is a favourite. */
export function getFavouriteTags(listingId: string): TagDescription<'Favourites' | 'Listing'>[] {
  return ['Favourites', { type: 'Listing', id: listingId }];
}

export const favouritesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listFavourites: build.infiniteQuery<Page<Favourite & { isFavourite: true }>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/favourites', params: { cursor: pageParam } }),
      transformResponse: (page: Page<Favourite>) => ({
        ...page,
        items: page.items.map(favourite => ({ ...favourite, isFavourite: true })),
      }),
      providesTags: ['Favourites'],
    }),
    setFavourite: build.mutation<unknown, { listingId: string; isFavourite: boolean }>({
      query: ({ listingId, isFavourite }) => ({
        method: isFavourite ? 'PUT' : 'DELETE',
        url: `/favourites/${listingId}`,
      }),
      invalidatesTags: (_result, _error, { listingId }) => getFavouriteTags(listingId),
    }),
  }),
});

export const { useListFavouritesInfiniteQuery, useSetFavouriteMutation } = favouritesApi;
