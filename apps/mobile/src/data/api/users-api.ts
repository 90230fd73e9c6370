import type { Page } from '@tebdila/domain/schemas/common';
import type { Review } from '@tebdila/domain/schemas/review';
import type { Account, AccountChanges, MemberProfile, SupportContact } from '@tebdila/domain/schemas/user';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';

export const usersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<Account, void>({ query: () => ({ url: '/me' }), providesTags: ['Account'] }),
    updateAccount: build.mutation<Account, AccountChanges>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: account =>
        account ? [{ type: 'User', id: account.id }, 'Verification', 'Listing'] : [],
    }),
    deleteAccount: build.mutation<unknown, void>({ query: () => ({ method: 'DELETE', url: '/me' }) }),
    getMemberProfile: build.query<MemberProfile, string>({
      query: userId => ({ url: `/users/${userId}` }),
      providesTags: (_profile, _error, userId) => [{ type: 'User', id: userId }],
    }),
    listMemberReviews: build.infiniteQuery<Page<Review>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/users/${userId}/reviews`,
        params: { cursor: pageParam },
      }),
      providesTags: (_result, _error, userId) => ['Reviews', { type: 'User', id: userId }],
    }),
    getSupportContact: build.query<SupportContact, void>({ query: () => ({ url: '/support' }) }),
  }),
});

export const {
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useGetMemberProfileQuery,
  useListMemberReviewsInfiniteQuery,
  useGetSupportContactQuery,
  useLazyGetSupportContactQuery,
} = usersApi;
