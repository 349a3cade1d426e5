import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {stringify, type Options} from 'csv-stringify/sync';
import type {QueryResult} from 'pg';
import {BEIJING_OFFSET_MINUTES, MINUTE_MS} from '@lutong/contract';
import {getOnlyRow, queryRows} from '../../db/sql';
import type {Context} from '../../features/common/context';
import {runInTransaction} from '../../features/common/transaction';
import type {ExportKind} from './exportKinds';

const BATCH_SIZE = 2000;

export function formatExportTime(instant: Date): string {
  const shifted = new Date(
    instant.getTime() + BEIJING_OFFSET_MINUTES * MINUTE_MS,
  );
  return shifted.toISOString().replace('Z', '+08:00');
}

const CSV_OPTIONS: Options = {
  escape_formulas: true,
  // A spreadsheet may also split an unquoted cell at these characters.
  quoted_match: /[;\t\r\n]/,
  cast: {date: formatExportTime},
};

async function* generateCsv({db, secrets}: Context): AsyncGenerator<string> {
  for (let isFirstBatch = true; ; isFirstBatch = false) {
    const {rows, fields} = await db.raw<QueryResult>(
      `fetch ${BATCH_SIZE} from exported`,
    );
    const records = rows.map(row => ({
      ...row,
      id_number: row.id_number && secrets.unsealText(row.id_number),
    }));
    // Without a BOM, Chinese Excel reads the file as GB18030.
    yield (
      (isFirstBatch ? '\ufeff' : '') +
      stringify(records, {
        ...CSV_OPTIONS,
        header: isFirstBatch,
        columns: fields.map(({name}) => name),
      })
    );
    if (rows.length < BATCH_SIZE) {
      return;
    }
  }
}

/** A change is stamped before it commits, so running transactions move the time back. */
async function getCompleteUntil({db, now}: Context): Promise<Date> {
  const rows = await queryRows<{time: Date}>(
    db,
    `select least(:now, min(xact_start)) - interval '1 minute' as time
     from pg_stat_activity where datname = current_database()`,
    {now},
  );
  return getOnlyRow(rows).time;
}

/** Writes the records changed after `since`, and returns the next export's `since`. */
export async function runExport(
  context: Context,
  kind: ExportKind,
  output: Writable,
  since = '-infinity',
): Promise<Date> {
  const completeUntil = await getCompleteUntil(context);
  await runInTransaction(context, async transaction => {
    await transaction.db.raw(
      `declare exported no scroll cursor for
       select record.id, sealed_id_number as id_number, ${kind.columns}, record.updated_at
       from ${kind.from} left join people on people.id = record.${kind.personColumn}
       where record.updated_at > ? and ${kind.condition ?? 'true'}
       order by record.updated_at`,
      [since],
    );
    await pipeline(generateCsv(transaction), output);
  });
  return completeUntil;
}
