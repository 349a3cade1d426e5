import {hash} from 'node:crypto';
import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {z} from 'zod';
import {MAX_PHOTO_BYTES} from '@lutong/contract';
import {getOnlyRow, queryRows} from '../../../db/sql';
import {sanitizeJpeg} from '../../../features/photos/jpeg';
import {OperatorError} from '../../../operatorError';
import {codeCell, rejectCell} from '../cells';
import {
  defineImportKind,
  type ImportContext,
  type MergeCounts,
} from '../importKind';
import {
  assertNoRowErrors,
  MAX_REPORTED_ERRORS,
  type RowError,
} from '../rowErrors';

const MAX_PHOTO_COUNT = 6;
const BATCH_ROW_COUNT = 16;
const NO_PHOTOS = /^(none|无)$/i;

interface StagedRow {
  row_number: number;
  number: string;
  files: string[];
  stored_ids: string[];
}

interface EvidencePhoto {
  id: string;
  /** Null when the violation already has this photo. */
  jpeg: Buffer | null;
}

function isContainedPath(file: string): boolean {
  return (
    !path.win32.isAbsolute(file) &&
    !file.split('/').includes('..') &&
    !/\p{Cc}/u.test(file)
  );
}

const filesCell = z.string().transform((cell, context) => {
  if (NO_PHOTOS.test(cell)) {
    return [];
  }
  const files = cell
    .split(/[|｜]/)
    .map(file => file.trim().replaceAll('\\', '/'))
    .filter(file => file !== '');
  if (files.length === 0 || files.length > MAX_PHOTO_COUNT) {
    return rejectCell(
      context,
      `Name 1 to ${MAX_PHOTO_COUNT} files joined by |, or write none`,
    );
  }
  return files.every(isContainedPath)
    ? files
    : rejectCell(context, "Use relative paths inside the CSV file's directory");
});

async function loadPhoto(
  {filePath, secrets}: ImportContext,
  row: StagedRow,
  file: string,
): Promise<EvidencePhoto> {
  function rejectFile(cause: string): never {
    throw new OperatorError(`${file} ${cause}`);
  }
  const rejectUnreadable = (): never => rejectFile('is missing or unreadable');

  const photoPath = path.join(path.dirname(filePath), file);
  const {size} = await stat(photoPath).catch(rejectUnreadable);
  if (size > MAX_PHOTO_BYTES) {
    rejectFile('is larger than 5 MB');
  }
  const content = await readFile(photoPath).catch(rejectUnreadable);
  // The id follows from the content, so a repeated import decodes nothing.
  const id = secrets.computeId(
    'evidence',
    `${row.number}:${hash('sha256', content)}`,
  );
  if (row.stored_ids.includes(id)) {
    return {id, jpeg: null};
  }
  const jpeg = await sanitizeJpeg(content).catch(() =>
    rejectFile('is not a complete JPEG of at most 64 megapixels'),
  );
  return {id, jpeg};
}

/** Appends to `errors`, and returns no photos, when a file is unusable. */
async function loadRowPhotos(
  context: ImportContext,
  row: StagedRow,
  errors: RowError[],
): Promise<EvidencePhoto[]> {
  try {
    return await Promise.all(
      row.files.map(file => loadPhoto(context, row, file)),
    );
  } catch (error) {
    const cause = (error as OperatorError).message;
    errors.push({rowNumber: row.row_number, column: 'files', cause});
    return [];
  }
}

/** Inserts the new photos of `rows`, and stages each row's photo ids. */
async function storeBatch(
  context: ImportContext,
  rows: StagedRow[],
  errors: RowError[],
): Promise<void> {
  const {db, now} = context;
  const photosByRow = await Promise.all(
    rows.map(row => loadRowPhotos(context, row, errors)),
  );
  const newPhotos = photosByRow
    .flat()
    .filter(photo => photo.jpeg !== null)
    .map(photo => ({...photo, attached: true, created_at: now}));
  if (newPhotos.length > 0) {
    await db('photos').insert(newPhotos).onConflict('id').ignore();
  }
  const loadedRows = photosByRow.map((photos, index) => ({
    row_number: rows[index]?.row_number,
    ids: [...new Set(photos.map(photo => photo.id))],
  }));
  await db.raw(
    `update staging set photo_ids = loaded.ids
     from jsonb_to_recordset(?) as loaded (row_number integer, ids uuid[])
     where staging.row_number = loaded.row_number`,
    [JSON.stringify(loadedRows)],
  );
}

async function storePhotos(context: ImportContext): Promise<void> {
  await context.db.raw('create index on staging (row_number)');
  const errors: RowError[] = [];
  let lastRowNumber: number | undefined = 0;
  while (lastRowNumber !== undefined && errors.length < MAX_REPORTED_ERRORS) {
    const rows: StagedRow[] = await queryRows(
      context.db,
      `select row_number, number, files, evidence_photo_ids as stored_ids
       from staging join violations using (number)
       where row_number > :lastRowNumber order by row_number limit ${BATCH_ROW_COUNT}`,
      {lastRowNumber},
    );
    await storeBatch(context, rows, errors);
    lastRowNumber = rows.at(-1)?.row_number;
  }
  assertNoRowErrors(
    errors.sort((first, second) => first.rowNumber - second.rowNumber),
  );
}

/** Runs last, so that no violation stays locked while photos are decoded. */
async function replacePhotoIds({db}: ImportContext): Promise<MergeCounts> {
  const rows = await queryRows<MergeCounts>(
    db,
    `with changed as (
       update violations set evidence_photo_ids = staging.photo_ids
       from staging join violations previous using (number)
       where violations.id = previous.id and previous.evidence_photo_ids <> staging.photo_ids
       returning previous.evidence_photo_ids as old_ids, staging.photo_ids as new_ids
     ), removed as (
       delete from photos using changed where id = any(old_ids) and id <> all(new_ids)
     )
     select count(*) filter (where old_ids = '{}')::integer as added,
       count(*) filter (where old_ids <> '{}')::integer as updated, 0 as skipped
     from changed`,
  );
  return getOnlyRow(rows);
}

/** Each row replaces all the photos of one violation. */
export const evidencePhotoImport = defineImportKind({
  rowSchema: z.object({number: codeCell, files: filesCell}),
  headerAliases: {number: ['违法编号'], files: ['违法图片', '证据图片']},
  stagingColumns: {
    number: 'text collate "C"',
    files: 'jsonb',
    photo_ids: 'uuid[]',
  },
  deriveColumns: row => ({files: JSON.stringify(row.files)}),
  key: {number: 'number'},
  checks: [
    {
      column: 'number',
      cause: 'No violation has this number. Import the violations first.',
      invalidWhen:
        'not exists (select from violations where number = staging.number)',
    },
  ],
  async mergeStaging(context) {
    await storePhotos(context);
    return replacePhotoIds(context);
  },
});
