import type { Page } from '@tebdila/domain/schemas/common';
import {
  CONVERSATION_FILTERS,
  type Conversation,
  type ConversationFilter,
  type UnreadMessageCount,
} from '@tebdila/domain/schemas/conversation';

import type { RootState } from '../store/store-types';
import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';

export const UNREAD_COUNT_TAG = { type: 'Conversation', id: 'unreadCount' } as const;

/** A conversation shows its listing's status, and becomes read-only when the listing is deleted. */
function getListingTags(conversations: Conversation[]): { type: 'Listing'; id: string }[] {
  return conversations.map(({ listingId }) => ({ type: 'Listing', id: listingId }));
}

export const conversationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listConversations: build.infiniteQuery<Page<Conversation>, ConversationFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/conversations',
        params: { filter, cursor },
      }),
      providesTags: (result, _error, filter) => [
        { type: 'Conversation', id: filter },
        ...getListingTags(result?.pages.flatMap(page => page.items) ?? []),
      ],
    }),
    getConversation: build.query<Conversation, string>({
      query: conversationId => ({ url: `/conversations/${conversationId}` }),
      providesTags: (result, _error, id) => [
        { type: 'Conversation', id },
        ...getListingTags(result ? [result] : []),
      ],
    }),
    getUnreadMessageCount: build.query<UnreadMessageCount, void>({
      query: () => ({ url: '/conversations/unread-count' }),
      providesTags: [UNREAD_COUNT_TAG],
    }),
    openConversation: build.mutation<Conversation, string>({
      query: listingId => ({ method: 'POST', url: '/conversations', data: { listingId } }),
      invalidatesTags: [
        { type: 'Conversation', id: 'all' },
        { type: 'Conversation', id: 'buying' },
      ],
    }),
  }),
});

export function selectListedConversation(state: RootState, conversationId: string): Conversation | undefined {
  return CONVERSATION_FILTERS.flatMap(
    filter => conversationsApi.endpoints.listConversations.select(filter)(state).data?.pages ?? [],
  )
    .flatMap(page => page.items)
    .find(({ id }) => id === conversationId);
}

export const {
  useListConversationsInfiniteQuery,
  useGetConversationQuery,
  useGetUnreadMessageCountQuery,
  useOpenConversationMutation,
} = conversationsApi;
