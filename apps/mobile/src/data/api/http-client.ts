import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import type { DeviceServices } from '../../services/device-services';
import { markOffline, recordServerResponse } from '../connection/connection-slice';
import { expireSession, type SessionState } from '../session/session-slice';
import { OFFLINE_ERROR, parseErrorResponse, type ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiRequest = Pick<
  AxiosRequestConfig<unknown>,
  'method' | 'params' | 'data' | 'headers' | 'timeout' | 'responseType' | 'signal' | 'onUploadProgress'
> & { url: string };

export type ApiResult<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

type RequestThunk<Data> = ThunkAction<
  Promise<ApiResult<Data>>,
  { session: SessionState; connection: { isOffline: boolean } },
  { services: DeviceServices },
  UnknownAction
>;

/** Sends every HTTP request of the app, and updates the connection and session state from its outcome. */
export function sendRequest<Data>(request: ApiRequest): RequestThunk<Data> {
  return async (dispatch, getState, { services }) => {
    const { token } = getState().session;
    try {
      const response = await axios.request<Data>({
        baseURL: services.config.apiUrl,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
        ...request,
        headers: Object.assign(token ? { Authorization: `Bearer ${token}` } : {}, request.headers),
      });
      dispatch(
        recordServerResponse({ clockOffsetMs: Date.parse(String(response.headers.date)) - Date.now() }),
      );

      // A carrier's captive portal answers 200 with an HTML page, which axios leaves as a string.
      if (response.status === 204 || (response.status < 300 && typeof response.data === 'object')) {
        return { data: response.data };
      }
      const error = parseErrorResponse(response);
      // A late 401 for an earlier session must not end the current one.
      if (error.code === 'unauthorized' && token !== null && token === getState().session.token) {
        dispatch(expireSession());
      }
      return { error };
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      if (!isCancel(error) && !getState().connection.isOffline) {
        dispatch(markOffline());
      }
      return { error: OFFLINE_ERROR };
    }
  };
}
