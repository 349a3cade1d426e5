import {z} from 'zod';
import {isoDateSchema} from '../common/schemas';
import {removeInvisibleCharacters, toHalfWidth} from './text';

const SEPARATED_DATE =
  /^(\d{4})\s*[-/.。年\s]\s*(\d{1,2})\s*[-/.。月\s]\s*(\d{1,2})\s*[日号]?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;

function normalizeDateText(input: string): string {
  const text = toHalfWidth(removeInvisibleCharacters(input)).trim();
  const match = SEPARATED_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  const parts = match?.slice(1).map(part => part.padStart(2, '0'));
  return parts?.join('-') ?? text;
}

/** Accepts year-first dates only: 1/7/2027 could be January or July. */
export const dateTextSchema = z
  .string('required')
  .overwrite(normalizeDateText)
  .min(1, 'required')
  .pipe(isoDateSchema);
