import type {Knex} from 'knex';
import {executeSql} from '../../db/sql';
import type {MergeCounts} from './importKind';

interface UpsertOptions {
  table: string;
  /** Columns that `staging` and `table` share, the key included. */
  columns: string[];
  keyColumns: string[];
  /** A staged row with a lower value than the stored one is removed and counted. */
  versionColumn?: string;
}

/** Unlike ON CONFLICT, a separate update and insert lock only the rows that change. */
export async function upsertStaging(
  db: Knex,
  {table, columns, keyColumns, versionColumn}: UpsertOptions,
): Promise<MergeCounts> {
  const valueColumns = columns.filter(column => !keyColumns.includes(column));
  const listValues = (alias: string): string =>
    valueColumns.map(column => `${alias}.${column}`).join(', ');
  const sameKey = keyColumns
    .map(column => `stored.${column} = staging.${column}`)
    .join(' and ');

  const skipped = versionColumn
    ? await executeSql(
        db,
        `delete from staging using ${table} stored
         where ${sameKey} and staging.${versionColumn} < stored.${versionColumn}`,
      )
    : 0;
  const updated = await executeSql(
    db,
    `update ${table} stored set (${valueColumns.join(', ')}) = row(${listValues('staging')})
     from staging where ${sameKey}
       and row(${listValues('stored')}) is distinct from row(${listValues('staging')})`,
  );
  // An index takes sorted keys faster.
  const added = await executeSql(
    db,
    `insert into ${table} (${columns.join(', ')}) select ${columns.join(', ')} from staging
     where not exists (select from ${table} stored where ${sameKey})
     order by ${keyColumns.join(', ')}`,
  );
  return {added, updated, skipped};
}
