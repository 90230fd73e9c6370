import type { Message, OutgoingMessage } from '@tebdila/domain/schemas/message';

import { OFFLINE_ERROR, type ApiError } from '../api/api-error';
import type { ApiResult } from '../api/http-client';
import { uploadFile } from '../api/media-upload';
import { selectThread } from '../api/messages-api';
import { receiveMessage } from '../chat/chat-thunks';
import { selectUserId } from '../session/session-slice';
import type { AppThunk, RootState } from '../store/store-types';
import { selectOutboxMessages, updateDeliveryState, type OutboxMessage } from './outbox-slice';
import { deleteOutboxMessage } from './outbox-thunks';

const MIME_TYPES = { photo: 'image/jpeg', voice: 'audio/mp4' } as const;

/** The fields of a message that are known before the server stores it. */
export type MessageContent = Omit<Message, 'id' | 'sequenceNumber'>;

export function buildMessageContent(message: OutboxMessage, mediaUrl: string | null): MessageContent {
  const { content } = message;
  return {
    conversationId: message.conversationId,
    clientId: message.clientId,
    senderId: message.userId,
    type: content.type,
    body: content.type === 'text' ? content.body : null,
    mediaUrl,
    durationSec: content.type === 'voice' ? content.durationSec : null,
    payload: content.type === 'voice' ? { levels: content.levels } : null,
    isRemoved: false,
    sentAt: message.createdAt,
  };
}

/** The signed-in user's messages that were not refused, oldest first. */
export function selectPendingMessages(state: RootState): OutboxMessage[] {
  const userId = selectUserId(state);
  return selectOutboxMessages(state).filter(
    message => message.userId === userId && message.errorCode === null,
  );
}

/** Builds the payload of `message:send`, and first uploads the message's file unless an earlier attempt did. */
function prepareOutgoingMessage(message: OutboxMessage): AppThunk<Promise<ApiResult<OutgoingMessage>>> {
  return async dispatch => {
    const { clientId, conversationId, content } = message;
    if (content.type === 'text') {
      return { data: { clientId, conversationId, ...content } };
    }

    let { mediaUrl } = message;
    if (mediaUrl === null) {
      const { data: upload, error } = await dispatch(
        uploadFile({
          fileName: content.fileName,
          mimeType: MIME_TYPES[content.type],
          onProgress: uploadProgress => dispatch(updateDeliveryState({ clientId, uploadProgress })),
        }),
      );
      if (error) {
        return { error };
      }
      mediaUrl = upload.url;
      dispatch(updateDeliveryState({ clientId, mediaUrl }));
    }

    const fields = { clientId, conversationId, mediaUrl };
    if (content.type === 'photo') {
      return { data: { ...fields, type: 'photo' } };
    }
    const { durationSec, levels } = content;
    return { data: { ...fields, type: 'voice', durationSec, payload: { levels } } };
  };
}

/** Makes one attempt. On success, moves `message` from the outbox to its thread. Resolves with the error, if any. */
export function deliverMessage(message: OutboxMessage): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState, { socketClient }) => {
    const { data: outgoingMessage, error: uploadError } = await dispatch(prepareOutgoingMessage(message));
    if (uploadError) {
      return uploadError;
    }
    // During an upload the message can be deleted, or another user can sign in.
    if (!selectPendingMessages(getState()).some(({ clientId }) => clientId === message.clientId)) {
      return OFFLINE_ERROR;
    }

    const { data: acknowledgement, error } = await socketClient.sendMessage(outgoingMessage);
    if (error) {
      return error;
    }
    // `message:new` usually precedes the acknowledgement, but a repeated send gets the acknowledgement only.
    const thread = selectThread(getState(), message.conversationId);
    if (thread && !thread.some(({ id }) => id === acknowledgement.id)) {
      const mediaUrl = outgoingMessage.type === 'text' ? null : outgoingMessage.mediaUrl;
      dispatch(receiveMessage({ ...buildMessageContent(message, mediaUrl), ...acknowledgement }));
    }
    dispatch(deleteOutboxMessage(message));
    return undefined;
  };
}
