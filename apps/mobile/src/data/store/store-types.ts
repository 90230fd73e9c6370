import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { DeviceServices } from '../../services/device-services';
import type { SocketClient } from '../socket/socket-client';
import type { rootReducer } from './root-reducer';

/** The extra argument of every thunk and listener. */
export interface StoreDependencies {
  services: DeviceServices;
  socketClient: SocketClient;
  writeSlice: (key: string, value: unknown) => Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
