import type {IsoDate} from '@lutong/contract';
import {queryRows} from '../../db/sql';
import type {AccountContext} from './context';
import {requireFound} from './refusal';

/**
 * A read that depends only on the account. The API embeds it in the session
 * lookup, so that the whole request is one prepared statement.
 */
export interface AccountQuery<Json, Result> {
  /** Selects one JSON value. It may use `account`, a row of `accounts`, and `request.now`. */
  sql: string;
  toResult(json: Json, accountId: string, today: IsoDate): Result;
}

export async function runAccountQuery<Json, Result>(
  {db, account, now, today}: AccountContext,
  query: AccountQuery<Json, Result>,
): Promise<Result> {
  const [row] = await queryRows<{json: Json}>(
    db,
    `select (${query.sql}) as json
     from accounts account, (select cast(:now as timestamptz) as now) request
     where id = :id`,
    {id: account.id, now},
  );
  return query.toResult(requireFound(row).json, account.id, today);
}
