import type { BlockedMember } from '@tebdila/domain/schemas/block';
import type { Page } from '@tebdila/domain/schemas/common';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';
import { DEAL_TAGS } from './deal-tags';

/** What a block changes besides deals. */
const BLOCK_TAGS = ['Account', 'Blocks', 'User', 'Feed', 'SwapMatches', 'Favourites', 'Meeting'] as const;

const blocksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBlockedMembers: build.infiniteQuery<Page<BlockedMember>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
      providesTags: ['Blocks'],
    }),
    setBlock: build.mutation<unknown, { userId: string; isBlocked: boolean }>({
      query: ({ userId, isBlocked }) => ({ method: isBlocked ? 'PUT' : 'DELETE', url: `/blocks/${userId}` }),
      invalidatesTags: (_result, error) => (error ? [] : [...DEAL_TAGS, ...BLOCK_TAGS]),
    }),
  }),
});

export const { useListBlockedMembersInfiniteQuery, useSetBlockMutation } = blocksApi;
