import type { Page } from '@tebdila/domain/schemas/common';
import type { SavedSearch } from '@tebdila/domain/schemas/saved-search';

import { baseApi } from './base-api';

/** A query with its filters and location. */
export type Search = Omit<SavedSearch, 'id' | 'createdAt'>;

export function extractSearch({ q, lat, lng, wilaya, radius, category, mode, min, max }: Search): Search {
  return { q, lat, lng, wilaya, radius, category, mode, min, max };
}

const savedSearchesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listSavedSearches: build.query<Page<SavedSearch>, void>({
      query: () => ({ url: '/saved-searches' }),
      providesTags: ['SavedSearches'],
    }),
    createSavedSearch: build.mutation<SavedSearch, Search>({
      query: search => ({
        method: 'POST',
        url: '/saved-searches',
        data: Object.fromEntries(Object.entries(search).filter(([, value]) => value !== null)),
      }),
      invalidatesTags: ['SavedSearches'],
    }),
    deleteSavedSearch: build.mutation<unknown, string>({
      query: id => ({ method: 'DELETE', url: `/saved-searches/${id}` }),
      invalidatesTags: ['SavedSearches'],
    }),
  }),
});

export const { useListSavedSearchesQuery, useCreateSavedSearchMutation, useDeleteSavedSearchMutation } =
  savedSearchesApi;
