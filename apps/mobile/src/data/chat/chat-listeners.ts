import { isAnyOf } from '@reduxjs/toolkit';

import { conversationsApi } from '../api/conversations-api';
import { meetingsApi } from '../api/meetings-api';
import { addToThread, isOlderPageLoadedAction } from '../api/messages-api';
import { selectIsSignedIn, startSession } from '../session/session-slice';
import { createServerEventAction } from '../socket/socket-actions';
import { startApp } from '../store/lifecycle-slice';
import type { StartListening } from '../store/store-types';
import { receiveMessage, receiveReadMarker } from './chat-thunks';

export function registerChatListeners(startListening: StartListening): void {
  // The list stays subscribed, so that its offline copy leads to a chat that was never opened from the inbox.
  startListening({
    matcher: isAnyOf(startApp, startSession),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsSignedIn(getState())) {
        await dispatch(conversationsApi.endpoints.listConversations.initiate('all'));
      }
    },
  });

  startListening({
    actionCreator: createServerEventAction('message:new'),
    effect: ({ payload: message }, { dispatch }) => dispatch(receiveMessage(message)),
  });

  startListening({
    actionCreator: createServerEventAction('read'),
    effect: ({ payload: marker }, { dispatch }) => dispatch(receiveReadMarker(marker)),
  });

  startListening({
    actionCreator: createServerEventAction('meeting:update'),
    effect: ({ payload: meeting }, { dispatch }) => {
      dispatch(
        meetingsApi.util.upsertQueryEntries([
          { endpointName: 'getMeeting', arg: meeting.id, value: meeting },
        ]),
      );
    },
  });

  startListening({
    matcher: isOlderPageLoadedAction,
    effect: ({ meta, payload: page }, { dispatch }) =>
      dispatch(addToThread(meta.arg.originalArgs.conversationId, page.items)),
  });
}
