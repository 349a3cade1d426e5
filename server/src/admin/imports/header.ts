import {parse, type Options} from 'csv-parse/sync';
import {compactIdentifier} from '@lutong/contract';
import {OperatorError} from '../../operatorError';
import type {ImportKind} from './importKind';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW = 50;

export const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 64 * 1024,
};

export interface Header {
  delimiter: string;
  rowNumber: number;
  /** The kind's column at each cell index; undefined where the name is unknown. */
  columns: (string | undefined)[];
}

function normalizeColumnName(name: string): string {
  return compactIdentifier(name).replace(/[_*:]/g, '');
}

function listCandidates(text: string, kind: ImportKind): Header[] {
  const columnsByName = new Map(
    Object.keys(kind.rowSchema.shape).flatMap(column =>
      [column, ...(kind.headerAliases?.[column] ?? [])].map(
        name => [normalizeColumnName(name), column] as const,
      ),
    ),
  );
  return DELIMITERS.flatMap(delimiter => {
    // `text` may end inside a quoted cell, and two of the delimiters are wrong.
    const rows = parse(text, {
      ...CSV_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW,
      skip_records_with_error: true,
    });
    return rows.map((cells, index) => ({
      delimiter,
      rowNumber: index + 1,
      columns: cells.map(cell => columnsByName.get(normalizeColumnName(cell))),
    }));
  });
}

function listKnownColumns(header: Header | undefined): string[] {
  return header?.columns.filter(column => column !== undefined) ?? [];
}

/** The header is the row, near the start of `text`, that names the most columns. */
export function findHeader(text: string, kind: ImportKind): Header {
  const [header] = listCandidates(text, kind).sort(
    (first, second) =>
      listKnownColumns(second).length - listKnownColumns(first).length,
  );
  const known = listKnownColumns(header);
  const missing = Object.keys(kind.rowSchema.shape).filter(
    column =>
      !known.includes(column) && !kind.optionalColumns?.includes(column),
  );
  if (!header || missing.length > 0) {
    throw new OperatorError(
      `The header lacks these columns: ${missing.join(', ')}`,
    );
  }
  const repeated = known.find((column, index) => known.indexOf(column) < index);
  if (repeated) {
    throw new OperatorError(`The header names the column ${repeated} twice`);
  }
  return header;
}
