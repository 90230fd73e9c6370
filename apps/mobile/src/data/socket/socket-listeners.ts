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
          onConnect: () => dispatch(markSocketConnected()),
          onEvent: (name, payload) => dispatch({ type: getServerEventActionType(name), payload }),
        });
      }
    },
  });
}
