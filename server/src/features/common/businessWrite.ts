import {DAY_MS, type EndpointName} from '@lutong/contract';
import type {AccountContext} from './context';
import {Refusal} from './refusal';
import {runInTransaction} from './transaction';

export const IDEMPOTENCY_KEY_LIFETIME_MS = DAY_MS;

interface WriteRequest {
  endpoint: EndpointName;
  key: string | undefined;
  input: unknown;
}

interface StoredWrite {
  request_hash: Buffer;
  response: {id?: string};
}

/** Serialises an account's writes, and fails if it was closed meanwhile. */
export async function lockAccount({
  db,
  account,
}: AccountContext): Promise<void> {
  const row = await db('accounts')
    .where({id: account.id})
    .forNoKeyUpdate()
    .first('id');
  if (!row) {
    throw new Refusal('session_expired');
  }
}

async function runOncePerKey(
  {db, secrets, now, account}: AccountContext,
  {endpoint, key, input}: WriteRequest,
  operation: () => Promise<unknown>,
): Promise<unknown> {
  const primaryKey = {account_id: account.id, endpoint, key};
  const requestHash = secrets.computeHash('request', JSON.stringify(input));
  const stored = await db('idempotency_keys')
    .where(primaryKey)
    .where(
      'created_at',
      '>',
      new Date(now.getTime() - IDEMPOTENCY_KEY_LIFETIME_MS),
    )
    .first<StoredWrite | undefined>();

  if (stored?.request_hash.equals(requestHash)) {
    return stored.response;
  }
  if (stored) {
    const existingId = stored.response.id;
    throw new Refusal('idempotency_conflict', {
      details: existingId ? {existingId} : undefined,
    });
  }

  const response = await operation();
  await db('idempotency_keys')
    .insert({
      ...primaryKey,
      request_hash: requestHash,
      response: JSON.stringify(response),
      created_at: now,
    })
    .onConflict(Object.keys(primaryKey))
    .merge();
  return response;
}

/** Stores a success with its key in the same transaction, so a retry replays it. */
export function runBusinessWrite<Scope extends AccountContext>(
  context: Scope,
  request: WriteRequest,
  operation: (context: Scope) => Promise<unknown>,
): Promise<unknown> {
  return runInTransaction(context, async transaction => {
    await lockAccount(transaction);
    return request.key === undefined
      ? operation(transaction)
      : runOncePerKey(transaction, request, () => operation(transaction));
  });
}
