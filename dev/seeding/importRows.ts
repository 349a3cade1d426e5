import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {stringify} from 'csv-stringify/sync';
import {
  IMPORT_KINDS,
  type ImportKindName,
} from '../../server/src/admin/imports/kinds';
import {
  runImport,
  type ImportCounts,
  type ImportOptions,
} from '../../server/src/admin/imports/runImport';
import type {Context} from '../../server/src/features/common/context';

export type CsvRow = Record<string, string | number>;

/** Files to write beside the CSV file, by name. */
type SiblingFiles = Record<string, Buffer>;

export async function importFileContent(
  context: Context,
  kind: ImportKindName,
  content: string | Buffer,
  {
    siblingFiles = {},
    ...options
  }: ImportOptions & {siblingFiles?: SiblingFiles} = {},
): Promise<ImportCounts> {
  const directory = await mkdtemp(path.join(tmpdir(), 'lutong-'));
  try {
    const filePath = path.join(directory, `${kind}.csv`);
    await writeFile(filePath, content);
    for (const [name, bytes] of Object.entries(siblingFiles)) {
      await writeFile(path.join(directory, name), bytes);
    }
    return await runImport(context, IMPORT_KINDS[kind], filePath, options);
  } finally {
    await rm(directory, {recursive: true});
  }
}

/** Loads `rows` through the operator's real import path. */
export function importRows(
  context: Context,
  kind: ImportKindName,
  rows: CsvRow[],
  siblingFiles?: SiblingFiles,
): Promise<ImportCounts> {
  return importFileContent(context, kind, stringify(rows, {header: true}), {
    siblingFiles,
  });
}
