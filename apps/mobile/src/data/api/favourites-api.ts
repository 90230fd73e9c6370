import type { Page } from '@tebdila/domain/schemas/common';
import type { Favourite } from '@tebdila/domain/schemas/favourite';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';

const favouritesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listFavourites: build.infiniteQuery<Page<Favourite>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/favourites', params: { cursor: pageParam } }),
      providesTags: ['Favourites'],
    }),
    setFavourite: build.mutation<unknown, { listingId: string; isFavourite: boolean }>({
      query: ({ listingId, isFavourite }) => ({
        method: isFavourite ? 'PUT' : 'DELETE',
        url: `/favourites/${listingId}`,
      }),
      invalidatesTags: (_result, _error, { listingId }) => ['Favourites', { type: 'Listing', id: listingId }],
    }),
  }),
});

export const { useListFavouritesInfiniteQuery, useSetFavouriteMutation } = favouritesApi;
