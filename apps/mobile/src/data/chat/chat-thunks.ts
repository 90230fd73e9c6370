import { CONVERSATION_FILTERS, type Conversation } from '@tebdila/domain/schemas/conversation';
import type { Message } from '@tebdila/domain/schemas/message';
import type { ReadMarker, ServerEventPayloads } from '@tebdila/domain/socket-events';

import { baseApi } from '../api/base-api';
import { conversationsApi, UNREAD_COUNT_TAG } from '../api/conversations-api';
import { addToThread, getThreadTag, selectThread } from '../api/messages-api';
import { selectUserId } from '../session/session-slice';
import type { AppThunk } from '../store/store-types';
import { getHighestContiguousNumber } from './thread';

const { invalidateTags } = baseApi.util;
const { updateQueryData } = conversationsApi.util;
const { getConversation, listConversations } = conversationsApi.endpoints;

/**
 * Applies `changeConversation` to every cached copy, which saves a request for each message. A query is fetched
 * again when it lacks the conversation, or when a response that may predate the change is in flight.
 */
function updateCachedConversation(
  conversationId: string,
  changeConversation: (conversation: Conversation) => void,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateQueryData('getConversation', conversationId, changeConversation));
    if (getConversation.select(conversationId)(getState()).isLoading) {
      dispatch(invalidateTags([{ type: 'Conversation', id: conversationId }]));
    }

    for (const filter of CONVERSATION_FILTERS) {
      const { data, isLoading } = listConversations.select(filter)(getState());
      const isListed = data?.pages.some(page => page.items.some(({ id }) => id === conversationId));
      if (isLoading || isListed === false) {
        dispatch(invalidateTags([{ type: 'Conversation', id: filter }]));
      } else if (isListed) {
        dispatch(
          updateQueryData('listConversations', filter, ({ pages }) =>
            pages
              .flatMap(page => page.items.filter(({ id }) => id === conversationId))
              .forEach(changeConversation),
          ),
        );
      }
    }
  };
}

/** Adds a stored message to the cache. A message can arrive twice or out of order. */
export function receiveMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    const { conversationId, sequenceNumber } = message;
    const isIncoming = message.senderId !== selectUserId(getState());

    const thread = selectThread(getState(), conversationId);
    dispatch(addToThread(conversationId, [message]));
    // A first page that is still in flight may lack this message, and a gap means that others were missed.
    if (!thread || sequenceNumber > getHighestContiguousNumber(thread) + 1) {
      dispatch(invalidateTags([getThreadTag(conversationId)]));
    }

    dispatch(
      updateCachedConversation(conversationId, conversation => {
        const lastSequenceNumber = conversation.lastMessage?.sequenceNumber ?? 0;
        if (sequenceNumber > lastSequenceNumber && isIncoming) {
          conversation.unreadCount += 1;
        }
        if (sequenceNumber >= lastSequenceNumber) {
          conversation.lastMessage = message;
          conversation.lastMessageAt = message.sentAt;
        }
      }),
    );
    if (isIncoming) {
      dispatch(invalidateTags([UNREAD_COUNT_TAG]));
    }
  };
}

export function receiveReadMarker(marker: ServerEventPayloads['read']): AppThunk {
  return (dispatch, getState) => {
    const isOwnMarker = marker.userId === selectUserId(getState());
    dispatch(
      updateCachedConversation(marker.conversationId, conversation => {
        if (isOwnMarker) {
          conversation.unreadCount = marker.unreadCount;
        } else if (marker.sequenceNumber > conversation.otherReadSequenceNumber) {
          conversation.otherReadSequenceNumber = marker.sequenceNumber;
        }
      }),
    );
    if (isOwnMarker) {
      dispatch(invalidateTags([UNREAD_COUNT_TAG, { type: 'Conversation', id: 'unread' }]));
    }
  };
}

export function sendReadMarker(marker: ReadMarker): AppThunk {
  return (_dispatch, _getState, { socketClient }) => socketClient.sendReadMarker(marker);
}
