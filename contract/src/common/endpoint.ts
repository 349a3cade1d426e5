import type {z} from 'zod';

/**
 * Each level includes the previous ones: `session` has confirmed a phone
 * number, `account` has registered, `verified` has passed the identity check.
 */
export type AccessLevel = 'public' | 'session' | 'account' | 'verified';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: AccessLevel;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart, with one JPEG in the `photo` field. */
  upload?: true;
  /** Runs in one transaction that locks the account, and honours `Idempotency-Key`. */
  businessWrite?: true;
  response: z.ZodType;
}

export type EndpointTable = Record<string, Endpoint>;

export const API_BASE_PATH = '/api/v1';
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
/** The server's clock in Unix milliseconds, sent with every response. */
export const SERVER_TIME_HEADER = 'server-time';
export const PHOTO_FIELD_NAME = 'photo';
