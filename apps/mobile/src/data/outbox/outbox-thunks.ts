import { createAction, nanoid } from '@reduxjs/toolkit';

import { selectClockOffsetMs } from '../connection/connection-slice';
import { persistSlice } from '../store/persistence';
import type { AppThunk } from '../store/store-types';
import {
  addOutboxMessage,
  INITIAL_DELIVERY_STATE,
  removeOutboxMessage,
  updateDeliveryState,
  type OutboxContent,
  type OutboxMessage,
  type OutboxScope,
} from './outbox-slice';

/** Starts the delivery of the signed-in user's pending messages. */
export const flushOutbox = createAction('outbox/flushOutbox');

/** Rejects when the outbox cannot be persisted. The message is then sent from memory. */
export function enqueueMessage(scope: OutboxScope, content: OutboxContent): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const createdAt = new Date(Date.now() + selectClockOffsetMs(getState())).toISOString();
    dispatch(
      addOutboxMessage({ ...scope, ...INITIAL_DELIVERY_STATE, clientId: nanoid(), content, createdAt }),
    );
    try {
      await dispatch(persistSlice('outbox'));
    } finally {
      dispatch(flushOutbox());
    }
  };
}

/** Sends a refused message again. Its file is uploaded again too, because the server deletes unused uploads. */
export function retryMessage({ clientId }: OutboxMessage): AppThunk {
  return dispatch => {
    dispatch(updateDeliveryState({ clientId, ...INITIAL_DELIVERY_STATE }));
    dispatch(flushOutbox());
  };
}

/** Removes `message` from the outbox and deletes its file. */
export function deleteOutboxMessage({ clientId, content }: OutboxMessage): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(removeOutboxMessage(clientId));
    if (content.type !== 'text') {
      // Persisted first, so that a restart never finds a queued message without its file.
      dispatch(persistSlice('outbox'))
        .then(() => services.fileStorage.deleteFile(content.fileName))
        .catch(services.crashReporter.reportError);
    }
  };
}
