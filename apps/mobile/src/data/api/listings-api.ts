import type { Page } from '@tebdila/domain/schemas/common';
import type { Listing, ListingCounts, ListingStatus, OwnListing } from '@tebdila/domain/schemas/listing';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';
import { invalidateUnlessOffline, OFFER_LIST_TAG } from './deal-tags';

/** Everything that a change to one of the member's own listings can affect. */
export const OWN_LISTING_TAGS = ['Listing', 'OwnListings', 'SwapMatches', 'Offer', 'Conversation'] as const;

export const listingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getListing: build.query<ListingDetail, string>({
      query: listingId => ({ url: `/listings/${listingId}` }),
      providesTags: (_result, _error, listingId) => [{ type: 'Listing', id: listingId }],
    }),
    listOwnListings: build.infiniteQuery<Page<OwnListing>, ListingStatus, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: status, pageParam }) => ({
        url: '/me/listings',
        params: { status, cursor: pageParam },
      }),
      // Each item counts its pending offers.
      providesTags: ['OwnListings', OFFER_LIST_TAG],
    }),
    getOwnListingCounts: build.query<ListingCounts, void>({
      query: () => ({ url: '/me/listing-counts' }),
      providesTags: ['OwnListings'],
    }),
    listMemberListings: build.infiniteQuery<Page<Listing>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/users/${userId}/listings`,
        params: { cursor: pageParam },
      }),
      providesTags: (_result, _error, userId) => ['OwnListings', { type: 'User', id: userId }],
    }),
    archiveListing: build.mutation<ListingDetail, string>({
      query: listingId => ({ method: 'POST', url: `/listings/${listingId}/archive` }),
      invalidatesTags: invalidateUnlessOffline(OWN_LISTING_TAGS),
    }),
    republishListing: build.mutation<ListingDetail, string>({
      query: listingId => ({ method: 'POST', url: `/listings/${listingId}/republish` }),
      invalidatesTags: invalidateUnlessOffline(OWN_LISTING_TAGS),
    }),
    deleteListing: build.mutation<unknown, string>({
      query: listingId => ({ method: 'DELETE', url: `/listings/${listingId}` }),
      invalidatesTags: invalidateUnlessOffline(OWN_LISTING_TAGS),
    }),
  }),
});

export const {
  useGetListingQuery,
  useListOwnListingsInfiniteQuery,
  useGetOwnListingCountsQuery,
  useListMemberListingsInfiniteQuery,
  useArchiveListingMutation,
  useRepublishListingMutation,
  useDeleteListingMutation,
} = listingsApi;
