import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import {
  CLIENT_TIMEOUT_MS,
  refusalBodySchema,
  SERVER_TIME_HEADER,
} from '@lutong/contract';
import {clockOffsetMeasured, sessionEnded} from './actions';
import {createApiError, type ApiError} from './apiError';
import type {ApiCall, HttpClient} from './httpClient';

export interface ThunkExtra {
  httpClient: HttpClient;
  isOnline(): boolean;
}

export const baseQuery: BaseQueryFn<ApiCall, unknown, ApiError> = async (
  call,
  {dispatch, extra, signal},
) => {
  const {httpClient, isOnline} = extra as ThunkExtra;
  if (!isOnline()) {
    return {error: createApiError('offline')};
  }
  const token = httpClient.getToken();
  const sentAtMs = Date.now();
  const response = await httpClient.sendCall(call, signal).catch(() => null);
  // A late response must not reach, or sign out, the next user.
  if (httpClient.getToken() !== token) {
    return {error: createApiError('session_expired')};
  }
  if (!response) {
    return {error: createApiError(isOnline() ? 'service_busy' : 'offline')};
  }
  // Without this header, a proxy or a captive portal wrote the response.
  const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
  if (!serverTimeMs) {
    return {error: createApiError('service_busy')};
  }

  // A response that waited while the app was suspended carries an old time.
  if (Date.now() - sentAtMs <= CLIENT_TIMEOUT_MS) {
    dispatch(clockOffsetMeasured(serverTimeMs - Date.now()));
  }
  if (response.status === 401) {
    dispatch(sessionEnded('expired'));
  }
  if (response.status === 200) {
    return {data: response.data};
  }
  const refusal = refusalBodySchema.safeParse(response.data);
  return refusal.success
    ? {error: refusal.data}
    : {error: createApiError('service_busy')};
};
