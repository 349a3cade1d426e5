import type {z} from 'zod';
import type {Context} from '../../features/common/context';

export interface ImportContext extends Context {
  filePath: string;
}

export interface MergeCounts {
  added: number;
  updated: number;
  /** Rows older than the stored ones. */
  skipped: number;
}

export type StagedValue = string | number | boolean | null;

interface StagingCheck {
  column: string;
  cause: string;
  /** An SQL condition on `staging` that is true for invalid rows. It may use `:now`. */
  invalidWhen: string;
}

/** Describes one kind of file. `runImport` does the rest. */
export interface ImportKind<Row extends object = object> {
  /** One key for each column. Every cell arrives as a trimmed string. */
  rowSchema: z.ZodType<Row> & {shape: object};
  /** Columns that a file may omit. Their cells arrive as empty strings. */
  optionalColumns?: string[];
  headerAliases?: Record<string, string[]>;
  /** The SQL type of each column of the temporary table `staging`. */
  stagingColumns: Record<string, string>;
  /** Staging columns that are not simply the row's field of the same name. */
  deriveColumns?(row: Row, context: ImportContext): Record<string, StagedValue>;
  /** Maps each staging column of the unique key to its column in the file. */
  key: Record<string, string>;
  checks?: StagingCheck[];
  mergeStaging(context: ImportContext): Promise<MergeCounts>;
}

export function defineImportKind<Row extends object>(
  kind: ImportKind<Row>,
): ImportKind {
  return kind;
}
