import type {Knex} from 'knex';

/** Runs SQL with `:name` bindings and returns its rows. */
export async function queryRows<Row>(
  db: Knex,
  sql: string,
  bindings: Knex.ValueDict = {},
): Promise<Row[]> {
  const result = await db.raw<{rows: Row[]}>(sql, bindings);
  return result.rows;
}

/** Runs SQL with `:name` bindings and returns the number of affected rows. */
export async function executeSql(
  db: Knex,
  sql: string,
  bindings: Knex.ValueDict = {},
): Promise<number> {
  const result = await db.raw<{rowCount: number}>(sql, bindings);
  return result.rowCount;
}

/** For statements that always return a row, such as an aggregate or an insert. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

/** Blocks until `transaction` holds the lock. It is released at its end. */
export async function acquireAdvisoryLock(
  transaction: Knex,
  lockName: string,
): Promise<void> {
  await transaction.raw(
    'select pg_advisory_xact_lock(hashtextextended(?, 0))',
    [lockName],
  );
}
