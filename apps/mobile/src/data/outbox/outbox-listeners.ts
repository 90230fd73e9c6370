import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';

import { baseApi } from '../api/base-api';
import { selectIsOffline } from '../connection/connection-slice';
import { endSession, selectUserId } from '../session/session-slice';
import { markSocketConnected } from '../socket/socket-actions';
import { stopApp } from '../store/lifecycle-slice';
import type { AppDispatch, RootState, StartListening, StoreDependencies } from '../store/store-types';
import { deliverMessage, selectPendingMessages } from './message-delivery';
import { clearComposerTexts, selectOutboxMessages, updateDeliveryState } from './outbox-slice';
import { deleteOutboxMessage, flushOutbox } from './outbox-thunks';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Sends one message at a time, oldest first, until none is pending or the connection is lost. */
async function deliverConversationMessages(
  conversationId: string,
  { dispatch, getState, condition, extra }: ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>,
): Promise<void> {
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  while (extra.socketClient.isConnected() && !selectIsOffline(getState())) {
    const message = selectPendingMessages(getState()).find(item => item.conversationId === conversationId);
    if (!message) {
      return;
    }

    const error = await dispatch(deliverMessage(message));
    if (!error) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else if (error.isRecoverable) {
      const timeoutMs = Math.max(retryDelayMs, (error.retryAfterSec ?? 0) * 1000);
      await condition(isAnyOf(markSocketConnected, flushOutbox, stopApp), timeoutMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      dispatch(updateDeliveryState({ clientId: message.clientId, errorCode: error.code }));
      // The usual cause is that the conversation became read-only, which its screen then explains.
      dispatch(baseApi.util.invalidateTags([{ type: 'Conversation', id: conversationId }]));
    }
  }
}

export function registerOutboxListeners(startListening: StartListening): void {
  // Conversations are delivered independently, so that an upload in one does not delay another.
  const activeConversationIds = new Set<string>();

  startListening({
    matcher: isAnyOf(flushOutbox, markSocketConnected),
    effect: async (_action, listenerApi) => {
      const deliveries = selectPendingMessages(listenerApi.getState()).map(async ({ conversationId }) => {
        if (activeConversationIds.has(conversationId)) {
          return;
        }
        activeConversationIds.add(conversationId);
        try {
          await deliverConversationMessages(conversationId, listenerApi);
        } finally {
          activeConversationIds.delete(conversationId);
        }
      });
      await Promise.all(deliveries);
    },
  });

  startListening({
    actionCreator: endSession,
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const userId = selectUserId(getOriginalState());
      dispatch(clearComposerTexts(userId));
      for (const message of selectOutboxMessages(getState()).filter(item => item.userId === userId)) {
        dispatch(deleteOutboxMessage(message));
      }
    },
  });
}
