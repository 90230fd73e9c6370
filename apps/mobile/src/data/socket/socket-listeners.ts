import { resumeOnlineWork, retryConnection } from '../connection/connection-slice';
import { expireSession } from '../session/session-slice';
import { enterForeground } from '../store/lifecycle-slice';
import type { RootState, StartListening } from '../store/store-types';
import { getServerEventActionType, markSocketConnected } from './socket-actions';

function selectSocketToken(state: RootState): string | null {
  return state.lifecycle.isStarted ? state.session.token : null;
}

export function registerSocketListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectSocketToken(state) !== selectSocketToken(previousState),
    effect: (_action, { dispatch, getState, extra: { socketClient } }) => {
      socketClient.disconnect();
      const token = selectSocketToken(getState());
      if (token) {
        socketClient.connect(token, {
          onConnect: () => {
            dispatch(retryConnection());
            dispatch(markSocketConnected());
          },
          onEvent: (name, payload) => dispatch({ type: getServerEventActionType(name), payload }),
          onUnauthorized: () => dispatch(expireSession()),
        });
      }
    },
  });

  // After a change of network, the old connection can look open until its heartbeat times out.
  startListening({
    actionCreator: resumeOnlineWork,
    effect: (_action, { extra: { socketClient } }) => socketClient.reconnect(),
  });

  startListening({
    actionCreator: enterForeground,
    effect: (_action, { extra: { socketClient } }) => {
      if (!socketClient.isConnected()) {
        socketClient.reconnect();
      }
    },
  });
}
