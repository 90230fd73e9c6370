import { current } from '@reduxjs/toolkit';
import type { Page } from '@tebdila/domain/schemas/common';
import type { Message } from '@tebdila/domain/schemas/message';

import { getHighestContiguousNumber, mergeMessages } from '../chat/thread';
import type { AppThunk, RootState } from '../store/store-types';
import { baseApi, type Cursor } from './base-api';
import { sendRequest, type ApiResult } from './http-client';

export function getThreadTag(conversationId: string): { type: 'Conversation'; id: string } {
  return { type: 'Conversation', id: `${conversationId}/messages` };
}

/** Fetches the latest page of a thread that is not loaded, and otherwise every page after its loaded messages. */
function fetchMissingMessages(conversationId: string): AppThunk<Promise<ApiResult<Message[]>>> {
  return async (dispatch, getState) => {
    const thread = selectThread(getState(), conversationId);
    const after = thread && getHighestContiguousNumber(thread);
    const messages: Message[] = [];
    let cursor: Cursor = null;
    do {
      const { data: page, error }: ApiResult<Page<Message>> = await dispatch(
        sendRequest<Page<Message>>({
          url: `/conversations/${conversationId}/messages`,
          params: { after, cursor },
        }),
      );
      if (error) {
        return { error };
      }
      messages.push(...page.items);
      cursor = page.nextCursor;
    } while (thread && cursor !== null);
    return { data: messages };
  };
}

// Merging a snapshot from `current` keeps the identity of each loaded message, so that its row does not render again.
const messagesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getThread: build.query<Message[], string>({
      queryFn: (conversationId, { dispatch }) =>
        dispatch<Promise<ApiResult<Message[]>>>(fetchMissingMessages(conversationId)),
      merge: (thread, newMessages) => mergeMessages(current(thread), newMessages),
      providesTags: (_result, _error, conversationId) => [getThreadTag(conversationId)],
    }),
    loadOlderMessages: build.mutation<Page<Message>, { conversationId: string; before: number }>({
      query: ({ conversationId, before }) => ({
        url: `/conversations/${conversationId}/messages`,
        params: { before },
      }),
    }),
  }),
});

export function selectThread(state: RootState, conversationId: string): Message[] | undefined {
  return messagesApi.endpoints.getThread.select(conversationId)(state).data;
}

/** Does nothing when the thread is not loaded. */
export function addToThread(conversationId: string, messages: Message[]): AppThunk {
  return dispatch => {
    dispatch(
      messagesApi.util.updateQueryData('getThread', conversationId, thread =>
        mergeMessages(current(thread), messages),
      ),
    );
  };
}

export const isOlderPageLoadedAction = messagesApi.endpoints.loadOlderMessages.matchFulfilled;
export const { useGetThreadQuery, useLoadOlderMessagesMutation } = messagesApi;
