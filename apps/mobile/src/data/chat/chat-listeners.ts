import { meetingsApi } from '../api/meetings-api';
import { addToThread, isOlderPageLoadedAction } from '../api/messages-api';
import { createServerEventAction } from '../socket/socket-actions';
import type { StartListening } from '../store/store-types';
import { receiveMessage, receiveReadMarker } from './chat-thunks';

export function registerChatListeners(startListening: StartListening): void {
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
