import {OperatorError} from '../../operatorError';

export const MAX_REPORTED_ERRORS = 20;

export interface RowError {
  /** As a spreadsheet numbers it: the file's first line is row 1. */
  rowNumber: number;
  column: string;
  cause: string;
}

export function assertNoRowErrors(errors: RowError[]): void {
  if (errors.length === 0) {
    return;
  }
  const lines = errors
    .slice(0, MAX_REPORTED_ERRORS)
    .map(
      ({rowNumber, column, cause}) =>
        `Row ${rowNumber}, column ${column}: ${cause}`,
    );
  if (errors.length >= MAX_REPORTED_ERRORS) {
    lines.push(`Stopped after ${MAX_REPORTED_ERRORS} errors.`);
  }
  throw new OperatorError([...lines, 'Nothing was imported.'].join('\n'));
}
