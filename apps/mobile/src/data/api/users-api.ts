import type { Account, AccountChanges, MemberProfile, SupportContact } from '@tebdila/domain/schemas/user';

import { baseApi } from './base-api';

export const usersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<Account, void>({ query: () => ({ url: '/me' }), providesTags: ['Account'] }),
    updateAccount: build.mutation<Account, AccountChanges>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: account => (account ? [{ type: 'User', id: account.id }, 'Verification'] : []),
    }),
    getMemberProfile: build.query<MemberProfile, string>({
      query: userId => ({ url: `/users/${userId}` }),
      providesTags: (_profile, _error, userId) => [{ type: 'User', id: userId }],
    }),
    getSupportContact: build.query<SupportContact, void>({ query: () => ({ url: '/support' }) }),
  }),
});

export const { useUpdateAccountMutation, useGetMemberProfileQuery, useGetSupportContactQuery } = usersApi;
