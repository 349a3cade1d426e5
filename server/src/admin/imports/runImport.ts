import {acquireAdvisoryLock, queryRows} from '../../db/sql';
import type {Context} from '../../features/common/context';
import type {ImportContext, ImportKind, MergeCounts} from './importKind';
import {
  assertNoRowErrors,
  MAX_REPORTED_ERRORS,
  type RowError,
} from './rowErrors';
import {stageRows} from './stageRows';

export interface ImportOptions {
  encoding?: string;
  dryRun?: boolean;
  reportProgress?(message: string): void;
}

export interface ImportCounts extends MergeCounts {
  read: number;
  unchanged: number;
}

async function findRepeatedKeys(
  {db}: ImportContext,
  kind: ImportKind,
): Promise<RowError[]> {
  const rows = await queryRows<{first_row: number; last_row: number}>(
    db,
    `select min(row_number) as first_row, max(row_number) as last_row from staging
     group by ${Object.keys(kind.key).join(', ')} having count(*) > 1
     order by last_row limit ${MAX_REPORTED_ERRORS}`,
  );
  return rows.map(row => ({
    rowNumber: row.last_row,
    column: Object.values(kind.key).join(' + '),
    cause: `Repeats the key of row ${row.first_row}`,
  }));
}

async function checkStaging(
  context: ImportContext,
  kind: ImportKind,
): Promise<void> {
  const errors = await findRepeatedKeys(context, kind);
  for (const {column, cause, invalidWhen} of kind.checks ?? []) {
    const rows = await queryRows<{row_number: number}>(
      context.db,
      `select row_number from staging where ${invalidWhen}
       order by row_number limit ${MAX_REPORTED_ERRORS}`,
      {now: context.now},
    );
    errors.push(
      ...rows.map(row => ({rowNumber: row.row_number, column, cause})),
    );
  }
  assertNoRowErrors(errors);
}

/** Validates, stages and merges the file in one transaction. */
export async function runImport(
  context: Context,
  kind: ImportKind,
  filePath: string,
  {
    encoding = 'utf-8',
    dryRun = false,
    reportProgress = () => {},
  }: ImportOptions = {},
): Promise<ImportCounts> {
  return context.db.transaction(async db => {
    const importContext = {...context, db, filePath};
    const read = await stageRows(importContext, kind, encoding, reportProgress);
    reportProgress(`Checking and merging ${read} rows`);
    await acquireAdvisoryLock(db, 'import');
    await checkStaging(importContext, kind);

    await db.raw('savepoint before_merge');
    const counts = await kind.mergeStaging(importContext);
    if (dryRun) {
      await db.raw('rollback to before_merge');
    }
    await db.raw('discard temporary');
    return {
      ...counts,
      read,
      unchanged: read - counts.added - counts.updated - counts.skipped,
    };
  });
}
