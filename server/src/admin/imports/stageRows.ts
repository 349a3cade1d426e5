import {Transform} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {CsvError, parse} from 'csv-parse';
import type {Client} from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import {z} from 'zod';
import {INPUT_ERROR_MESSAGES, type InputErrorCode} from '@lutong/contract';
import {OperatorError} from '../../operatorError';
import {CSV_OPTIONS, findHeader, type Header} from './header';
import type {ImportContext, ImportKind, StagedValue} from './importKind';
import {readText} from './readText';
import {
  assertNoRowErrors,
  MAX_REPORTED_ERRORS,
  type RowError,
} from './rowErrors';

const COPY_CHUNK_LENGTH = 64 * 1024;
const PROGRESS_INTERVAL_ROWS = 100_000;
// COPY reads an unquoted empty value as null.
const NEEDS_QUOTES = /^$|[",\r\n]/;

function formatCopyValue(value: StagedValue | undefined): string {
  if (value === null || value === undefined) {
    return '';
  }
  const text = String(value);
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns a parser that appends to `errors` and returns undefined for an invalid row. */
function createRowParser(
  kind: ImportKind,
  header: Header,
  errors: RowError[],
): (cells: string[], rowNumber: number) => object | undefined {
  const cellIndexes = Object.keys(kind.rowSchema.shape).map(
    column => [column, header.columns.indexOf(column)] as const,
  );
  const columnCount = header.columns.length;
  const rowSchema = z.compile(kind.rowSchema);

  return (cells, rowNumber) => {
    if (cells.slice(columnCount).some(cell => cell.trim() !== '')) {
      errors.push({
        rowNumber,
        column: String(columnCount + 1),
        cause:
          'The row has more cells than the header. Quote any value that holds the delimiter.',
      });
      return undefined;
    }
    const input: Record<string, string> = {};
    for (const [column, index] of cellIndexes) {
      input[column] = cells[index]?.trim() ?? '';
    }
    const result = rowSchema.safeParse(input);
    for (const {path, message} of result.error?.issues ?? []) {
      const cause = INPUT_ERROR_MESSAGES[message as InputErrorCode] ?? message;
      errors.push({rowNumber, column: String(path[0]), cause});
    }
    return result.data;
  };
}

/** Turns parsed CSV records into chunks of COPY input. It stops at the error limit. */
function createCopyEncoder(
  context: ImportContext,
  kind: ImportKind,
  header: Header,
  reportProgress: (message: string) => void,
): Transform {
  const errors: RowError[] = [];
  const parseRow = createRowParser(kind, header, errors);
  const stagingColumns = Object.keys(kind.stagingColumns);
  let rowNumber = 0;
  let chunk = '';

  function appendRow(cells: string[]): void {
    const row = parseRow(cells, rowNumber);
    if (row && errors.length === 0) {
      // In place, because a spread of each row is far slower.
      const staged = Object.assign(
        row,
        kind.deriveColumns?.(row, context) ?? {},
      );
      chunk += `${rowNumber},${stagingColumns.map(column => formatCopyValue(staged[column])).join(',')}\n`;
    } else if (errors.length >= MAX_REPORTED_ERRORS) {
      assertNoRowErrors(errors);
    }
  }

  return new Transform({
    writableObjectMode: true,
    transform(cells: string[], _encoding, callback) {
      rowNumber += 1;
      try {
        if (
          rowNumber > header.rowNumber &&
          cells.some(cell => cell.trim() !== '')
        ) {
          appendRow(cells);
        }
      } catch (error) {
        return callback(error as Error);
      }
      if (rowNumber % PROGRESS_INTERVAL_ROWS === 0) {
        reportProgress(`Read ${rowNumber} rows`);
      }
      if (chunk.length >= COPY_CHUNK_LENGTH) {
        this.push(chunk);
        chunk = '';
      }
      callback();
    },
    flush(callback) {
      try {
        assertNoRowErrors(errors);
      } catch (error) {
        return callback(error as Error);
      }
      callback(null, chunk);
    },
  });
}

async function readHeader(
  filePath: string,
  encoding: string,
  kind: ImportKind,
): Promise<Header> {
  const chunks = readText(filePath, encoding);
  const {value: firstChunk} = await chunks.next();
  await chunks.return(undefined);
  return findHeader(firstChunk, kind);
}

/** Streams the file into the temporary table `staging` and returns its row count. */
export async function stageRows(
  context: ImportContext,
  kind: ImportKind,
  encoding: string,
  reportProgress: (message: string) => void,
): Promise<number> {
  const {db, filePath} = context;
  const header = await readHeader(filePath, encoding, kind);
  const definitions = Object.entries(kind.stagingColumns).map(
    ([column, type]) => `${column} ${type}`,
  );
  await db.raw(
    `create temporary table staging (row_number integer, ${definitions.join(', ')})`,
  );

  // Within a transaction, Knex returns that transaction's own connection.
  const connection: Client = await db.client.acquireConnection();
  const copy = connection.query(
    copyFrom('copy staging from stdin (format csv)'),
  );
  try {
    await pipeline(
      readText(filePath, encoding),
      parse({...CSV_OPTIONS, delimiter: header.delimiter}),
      createCopyEncoder(context, kind, header, reportProgress),
      copy,
    );
  } catch (error) {
    if (error instanceof CsvError) {
      throw new OperatorError(
        `Row ${Number(error.records) + 1} has an unclosed quote or is longer than ${CSV_OPTIONS.max_record_size} characters. Nothing was imported.`,
      );
    }
    throw error;
  }
  await db.raw('analyze staging');
  return copy.rowCount;
}
