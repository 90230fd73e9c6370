import type { Conversation } from '@tebdila/domain/schemas/conversation';
import type { Message } from '@tebdila/domain/schemas/message';
import { useMemo } from 'react';

import { getErrorCode } from '../../../data/api/api-error';
import { selectListedConversation, useGetConversationQuery } from '../../../data/api/conversations-api';
import { useGetThreadQuery } from '../../../data/api/messages-api';
import { mergeMessages } from '../../../data/chat/thread';
import { selectIsOffline } from '../../../data/connection/connection-slice';
import type { QueryResult } from '../../components/feedback/QueryContent';
import { useAppSelector } from '../../hooks/use-store';

export interface Chat {
  conversation: Conversation;
  thread: Message[];
  /** The time of the thread's latest fetch, which follows every reconnection. Undefined until the first. */
  fetchedAtMs: number | undefined;
}

/**
 * Loads a conversation and its thread. Offline, the chat list's copy and its last message fill in what is not loaded,
 * so that the user can still write.
 */
export function useChatQuery(conversationId: string): QueryResult<Chat> & { conversation?: Conversation } {
  const conversationQuery = useGetConversationQuery(conversationId);
  const threadQuery = useGetThreadQuery(conversationId);
  const conversation = useAppSelector(
    state => conversationQuery.currentData ?? selectListedConversation(state, conversationId),
  );

  // The error outlasts the offline state, until the thread has been fetched again.
  const isOffline = useAppSelector(selectIsOffline) || getErrorCode(threadQuery.error) === 'offline';
  const loadedThread = threadQuery.currentData;
  const lastMessage = conversation?.lastMessage;
  const thread = useMemo(
    () => (isOffline ? mergeMessages(lastMessage ? [lastMessage] : [], loadedThread ?? []) : loadedThread),
    [isOffline, lastMessage, loadedThread],
  );

  return {
    conversation,
    currentData: conversation &&
      thread && { conversation, thread, fetchedAtMs: threadQuery.fulfilledTimeStamp },
    error: conversationQuery.error ?? threadQuery.error,
    isFetching: conversationQuery.isFetching || threadQuery.isFetching,
    refetch: () => Promise.all([conversationQuery.refetch(), threadQuery.refetch()]),
  };
}
