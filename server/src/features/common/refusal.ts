import type {z} from 'zod';
import {
  INPUT_ERROR_MESSAGES,
  REFUSALS,
  toInputErrorCode,
  type InputErrorCode,
  type RefusalBody,
  type RefusalCode,
} from '@lutong/contract';
import {isDatabaseOutage} from '../../db/errors';

interface RefusalOptions extends Partial<Omit<RefusalBody, 'code'>> {
  cause?: unknown;
  /** Commits the enclosing transaction, so that a failed attempt stays counted. */
  keepWrites?: boolean;
}

export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;
  readonly keepWrites: boolean;

  constructor(
    code: RefusalCode,
    {cause, keepWrites = false, ...body}: RefusalOptions = {},
  ) {
    const [status, message] = REFUSALS[code];
    super(message, {cause});
    this.status = status;
    this.body = {code, message, ...body};
    this.keepWrites = keepWrites;
  }
}

export function createValidationRefusal(
  fields: Record<string, InputErrorCode>,
): Refusal {
  const message = Object.entries(fields)
    .map(([field, code]) => `${field}: ${INPUT_ERROR_MESSAGES[code]}`)
    .join('\n');
  return new Refusal('validation_failed', {fields, message});
}

export function parseOrRefuse<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields: Record<string, InputErrorCode> = {};
  for (const issue of result.error.issues) {
    fields[String(issue.path[0] ?? 'body')] ??= toInputErrorCode(issue.message);
  }
  throw createValidationRefusal(fields);
}

/** A missing record and someone else's record get the same answer. */
export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new Refusal('not_found');
  }
  return value;
}

/** Express and its body parsers mark client errors with a 4xx `status`. */
export function toRefusal(error: Error & {status?: number}): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.status !== undefined && error.status < 500) {
    return new Refusal(
      error.status === 413 ? 'request_too_large' : 'malformed_request',
    );
  }
  return new Refusal(
    isDatabaseOutage(error) ? 'service_busy' : 'internal_error',
    {cause: error},
  );
}
