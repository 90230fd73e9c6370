import type { Page } from '@tebdila/domain/schemas/common';
import type { NewVerification, OwnVerification, Verification } from '@tebdila/domain/schemas/verification';
import { fromByteArray } from 'base64-js';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';

const IMAGE_TIMEOUT_MS = 60_000;
const UNUSED_IMAGE_TTL_SEC = 30;

export const verificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOwnVerification: build.query<OwnVerification, void>({
      query: () => ({ url: '/me/verification' }),
      // Renaming the account erases its verification.
      providesTags: ['Verification', 'Account'],
    }),
    submitVerification: build.mutation<Verification, NewVerification>({
      query: data => ({ method: 'POST', url: '/verifications', data }),
      invalidatesTags: ['Account'],
    }),
    listPendingVerifications: build.infiniteQuery<Page<Verification>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({ url: '/verifications', params: { status: 'pending', cursor } }),
      providesTags: ['Verification'],
    }),
    approveVerification: build.mutation<Verification, string>({
      query: verificationId => ({ method: 'POST', url: `/verifications/${verificationId}/approve` }),
      invalidatesTags: ['Verification', 'User'],
    }),
    rejectVerification: build.mutation<Verification, { verificationId: string; reason: string }>({
      query: ({ verificationId, reason }) => ({
        method: 'POST',
        url: `/verifications/${verificationId}/reject`,
        data: { reason },
      }),
      invalidatesTags: ['Verification'],
    }),
    // Returns a data URI. Given the URL, Android's image loader would keep the ID image in its disk cache.
    getIdentityImage: build.query<string, string>({
      query: url => ({ url, responseType: 'arraybuffer', timeout: IMAGE_TIMEOUT_MS }),
      transformResponse: (bytes: ArrayBuffer) =>
        `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`,
      keepUnusedDataFor: UNUSED_IMAGE_TTL_SEC,
    }),
  }),
});

export const {
  useGetOwnVerificationQuery,
  useSubmitVerificationMutation,
  useListPendingVerificationsInfiniteQuery,
  useApproveVerificationMutation,
  useRejectVerificationMutation,
  useGetIdentityImageQuery,
} = verificationsApi;
