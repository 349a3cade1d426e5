import type {SerializedError} from '@reduxjs/toolkit';
import type {RefusalBody, RefusalCode} from '@lutong/contract';

/** A refusal, or one of the phone's own codes: `offline` or `service_busy`. */
export type ApiError = RefusalBody;

/** For a failure that the phone detects itself. */
export function createApiError(code: RefusalCode | 'offline'): ApiError {
  return {code, message: code};
}

export function toApiError(
  error: ApiError | SerializedError | undefined,
): ApiError | undefined {
  return error && {code: 'internal_error', message: '', ...error};
}
