import type { Page } from '@tebdila/domain/schemas/common';
import type { OwnWaitlistEntry, WaitlistEntry, WaitlistPosition } from '@tebdila/domain/schemas/waitlist';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';
import { invalidateUnlessOffline } from './deal-tags';

const waitlistsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listOwnWaitlists: build.infiniteQuery<Page<OwnWaitlistEntry>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/me/waitlists', params: { cursor: pageParam } }),
      providesTags: ['Waitlists'],
    }),
    listWaitingMembers: build.query<Page<WaitlistEntry>, string>({
      query: listingId => ({ url: `/listings/${listingId}/waitlist` }),
      providesTags: ['Waitlists'],
    }),
    joinWaitlist: build.mutation<WaitlistPosition, string>({
      query: listingId => ({ method: 'POST', url: `/listings/${listingId}/waitlist` }),
      invalidatesTags: invalidateUnlessOffline(['Waitlists', 'Listing']),
    }),
    deleteWaitlistEntry: build.mutation<unknown, { listingId: string; userId: string }>({
      query: ({ listingId, userId }) => ({
        method: 'DELETE',
        url: `/listings/${listingId}/waitlist/${userId}`,
      }),
      invalidatesTags: invalidateUnlessOffline(['Waitlists', 'Listing']),
    }),
  }),
});

export const {
  useListOwnWaitlistsInfiniteQuery,
  useListWaitingMembersQuery,
  useJoinWaitlistMutation,
  useDeleteWaitlistEntryMutation,
} = waitlistsApi;
