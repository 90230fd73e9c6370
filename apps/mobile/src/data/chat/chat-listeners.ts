import { baseApi } from '../api/base-api';
import { meetingsApi } from '../api/meetings-api';
import { addToThread, isOlderPageLoadedAction } from '../api/messages-api';
import { createServerEventAction, markSocketConnected } from '../socket/socket-actions';
import type { StartListening } from '../store/store-types';
import { receiveMessage, receiveReadMarker } from './chat-thunks';

export function registerChatListeners(startListening: StartListening): void {
  // Fetching a loaded thread again requests only the messages after the highest contiguous one.
  startListening({
    actionCreator: markSocketConnected,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags(['Conversation', 'Meeting']));
    },
  });

  startListening({
    matcher: createServerEventAction('message:new').match,
    effect: ({ payload: message }, { dispatch }) => dispatch(receiveMessage(message)),
  });

  startListening({
    matcher: createServerEventAction('read').match,
    effect: ({ payload: marker }, { dispatch }) => dispatch(receiveReadMarker(marker)),
  });

  startListening({
    matcher: createServerEventAction('meeting:update').match,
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
