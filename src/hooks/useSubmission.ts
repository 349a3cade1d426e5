import {useRef, useState} from 'react';
import {nanoid} from '@reduxjs/toolkit';
import type {TypedUseMutation} from '@reduxjs/toolkit/query/react';
import type {RefusalCode} from '@lutong/contract';
import {toApiError, type ApiError} from '../api/apiError';
import type {BaseQuery} from '../api/api';
import {useDevice} from '../context/device';
import {formatApiError, formatRefusalHint} from '../i18n/format';

export type Outcome<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: ApiError};

export interface SubmissionStatus {
  isSubmitting: boolean;
  error: ApiError | undefined;
}

interface Submission<Data, Request> extends SubmissionStatus {
  /** A form with a stored draft passes the draft's own `idempotencyKey`. */
  submit(request: Request): Promise<Outcome<Data>>;
  clearError(): void;
}

/** Sends a mutation. Retries share one idempotency key until the server has used it. */
export function useSubmission<Data, Request>(endpoint: {
  useMutation: TypedUseMutation<Data, Request, BaseQuery>;
}): Submission<Data, Request> {
  const device = useDevice();
  const [sendMutation, {isLoading}] = endpoint.useMutation();
  const [error, setError] = useState<ApiError>();
  const idempotencyKey = useRef(nanoid());
  const pendingOutcomes = useRef(
    new Map<string, Promise<Outcome<Data>>>(),
  ).current;

  async function sendRequest(request: Request): Promise<Outcome<Data>> {
    setError(undefined);
    const result = await sendMutation({
      idempotencyKey: idempotencyKey.current,
      ...request,
    });
    const failure = toApiError(result.error);
    if (!failure || failure.code === 'idempotency_conflict') {
      idempotencyKey.current = nanoid();
    }
    setError(failure);
    device.triggerHaptic(failure ? 'error' : 'success');
    return failure ? {error: failure} : {data: result.data as Data};
  }

  // A second tap or the return key can arrive before the button is disabled.
  function submit(request: Request): Promise<Outcome<Data>> {
    const requestKey = JSON.stringify(request);
    const outcome =
      pendingOutcomes.get(requestKey) ??
      sendRequest(request).finally(() => pendingOutcomes.delete(requestKey));
    pendingOutcomes.set(requestKey, outcome);
    return outcome;
  }

  return {
    submit,
    isSubmitting: isLoading,
    error,
    clearError: () => setError(undefined),
  };
}

/** Takes the refusal `code` out of `status`, as a message for the field that caused it. */
export function extractFieldRefusal(
  status: SubmissionStatus,
  code: RefusalCode,
): {fieldError?: string; status: SubmissionStatus} {
  if (status.error?.code !== code) {
    return {status};
  }
  return {
    fieldError: [formatApiError(status.error), formatRefusalHint(code)].join(
      '\n',
    ),
    status: {...status, error: undefined},
  };
}
