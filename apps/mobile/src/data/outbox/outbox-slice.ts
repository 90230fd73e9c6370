import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../api/api-error';

const MAX_COMPOSER_TEXT_COUNT = 50;

/** `fileName` names a file in `FileStorage`, which the outbox owns from then on. */
export type OutboxContent =
  | { type: 'text'; body: string }
  | { type: 'photo'; fileName: string; width: number; height: number }
  | { type: 'voice'; fileName: string; durationSec: number; levels: number[] };

/** Two members can use one phone, even in the same conversation. */
export interface OutboxScope {
  userId: string;
  conversationId: string;
}

interface DeliveryState {
  /** The fraction of the file that is uploaded, from 0 to 1. */
  uploadProgress: number;
  /** Set once the file is uploaded, so that a retry does not upload it again. */
  mediaUrl: string | null;
  /** Set by a permanent refusal. The message then waits for the user to retry or delete it. */
  errorCode: ApiError['code'] | null;
}

export const INITIAL_DELIVERY_STATE: DeliveryState = { uploadProgress: 0, mediaUrl: null, errorCode: null };

export interface OutboxMessage extends OutboxScope, DeliveryState {
  clientId: string;
  content: OutboxContent;
  createdAt: string;
}

interface ComposerText extends OutboxScope {
  text: string;
}

interface OutboxState {
  /** Unacknowledged messages, oldest first. */
  messages: OutboxMessage[];
  /** Text that is typed and not sent, most recently edited first. */
  composerTexts: ComposerText[];
}

const initialState: OutboxState = { messages: [], composerTexts: [] };

function isInScope(item: OutboxScope, scope: OutboxScope): boolean {
  return item.userId === scope.userId && item.conversationId === scope.conversationId;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    addOutboxMessage(state, { payload: message }: PayloadAction<OutboxMessage>) {
      state.messages.push(message);
    },
    updateDeliveryState(state, { payload }: PayloadAction<{ clientId: string } & Partial<DeliveryState>>) {
      const message = state.messages.find(({ clientId }) => clientId === payload.clientId);
      if (message) {
        Object.assign(message, payload);
      }
    },
    removeOutboxMessage(state, { payload: clientId }: PayloadAction<string>) {
      state.messages = state.messages.filter(message => message.clientId !== clientId);
    },
    setComposerText(state, { payload }: PayloadAction<ComposerText>) {
      const otherTexts = state.composerTexts.filter(entry => !isInScope(entry, payload));
      const texts = payload.text === '' ? otherTexts : [payload, ...otherTexts];
      state.composerTexts = texts.slice(0, MAX_COMPOSER_TEXT_COUNT);
    },
    clearComposerTexts(state, { payload: userId }: PayloadAction<string | null>) {
      state.composerTexts = state.composerTexts.filter(entry => entry.userId !== userId);
    },
  },
  selectors: {
    selectOutboxMessages: state => state.messages,
    /** Returns a new array on each call, so a component compares it with `shallowEqual`. */
    selectScopedMessages: (state, scope: OutboxScope) =>
      state.messages.filter(message => isInScope(message, scope)),
    selectUnsentMessageCount: (state, userId: string | null) =>
      state.messages.filter(message => message.userId === userId).length,
    selectOutboxFileNames: state =>
      state.messages.flatMap(({ content }) => (content.type === 'text' ? [] : content.fileName)),
    selectComposerText: (state, scope: OutboxScope) =>
      state.composerTexts.find(entry => isInScope(entry, scope))?.text ?? '',
  },
});

export const {
  addOutboxMessage,
  updateDeliveryState,
  removeOutboxMessage,
  setComposerText,
  clearComposerTexts,
} = outboxSlice.actions;
export const {
  selectOutboxMessages,
  selectScopedMessages,
  selectUnsentMessageCount,
  selectOutboxFileNames,
  selectComposerText,
} = outboxSlice.selectors;
