import {z} from 'zod';
import {
  compactIdentifier,
  createRequiredTextSchema,
  dateTextSchema,
  idNumberSchema,
  isoDateSchema,
  MAX_NOTE_LENGTH,
  PLATE_TYPE_NAMES_ZH,
  PLATE_TYPES,
  regionCodeSchema,
  toHalfWidth,
  type IsoDate,
  type PlateType,
} from '@lutong/contract';

type Cell<Value> = z.ZodType<Value, string>;

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
/** How clerks keep a long number as text: `'0123` or `="0123"`. */
const SPREADSHEET_TEXT_GUARD = /^'(.*)$|^="(.*)"$/;
const YEAR_LAST_DATE = /^\d{1,2}[-/.]\d{1,2}[-/.]\d{2,4}\b/;
const MIDNIGHT_SUFFIX = /[ T]0?0:00(:00(\.0+)?)?$/;
const DATE_WITH_TIME =
  /^(.+?)[ T]+(\d{1,2}):(\d\d)(:\d\d(?:\.\d+)?)? ?(Z|[+-]\d\d:\d\d)?$/;
const ABSENT_DATE =
  /^(|-|—|长期|长期有效|无|不需要|long[- ]?term|not required)$/i;

const compiledIsoDateSchema = z.compile(isoDateSchema);

export function rejectCell(context: z.RefinementCtx, cause: string): never {
  context.addIssue({code: 'custom', message: cause});
  return z.NEVER;
}

function parseDate(cell: string, context: z.RefinementCtx): IsoDate {
  if (compiledIsoDateSchema.safeParse(cell).success) {
    return cell;
  }
  const result = dateTextSchema.safeParse(cell.replace(MIDNIGHT_SUFFIX, ''));
  if (result.success) {
    return result.data;
  }
  if (YEAR_LAST_DATE.test(toHalfWidth(cell))) {
    return rejectCell(
      context,
      `The date "${cell}" is ambiguous. Write the four-digit year first, as in 2027-01-07.`,
    );
  }
  return rejectCell(context, cell === '' ? 'required' : 'date_invalid');
}

export const dateCell: Cell<IsoDate> = z.string().transform(parseDate);

export const optionalDateCell: Cell<IsoDate | null> = z
  .string()
  .transform((cell, context) =>
    ABSENT_DATE.test(cell) ? null : parseDate(cell, context),
  );

/** Beijing time unless the cell has an offset. A bare date is 00:00. */
export const timestampCell: Cell<string> = z
  .string()
  .transform((cell, context) => {
    const [
      ,
      datePart = cell,
      hour = '0',
      minute = '00',
      seconds = ':00',
      offset = '+08:00',
    ] = DATE_WITH_TIME.exec(toHalfWidth(cell)) ?? [];
    const date = parseDate(datePart, context);
    if (date === z.NEVER) {
      return z.NEVER;
    }
    const instant = new Date(
      `${date}T${hour.padStart(2, '0')}:${minute}${seconds}${offset}`,
    );
    return Number.isNaN(instant.getTime())
      ? rejectCell(context, 'Write the time as in 2027-01-07 14:30')
      : instant.toISOString();
  });

/** For identifiers that a spreadsheet may have mistaken for numbers. */
export function createIdentifierCell(schema: Cell<string>): Cell<string> {
  return z
    .string()
    .transform((cell, context) =>
      SCIENTIFIC_NOTATION.test(cell)
        ? rejectCell(
            context,
            `A spreadsheet turned this into ${cell} and lost digits. Export it again with the column formatted as text.`,
          )
        : toHalfWidth(cell).replace(SPREADSHEET_TEXT_GUARD, '$1$2'),
    )
    .pipe(schema);
}

export const idNumberCell = createIdentifierCell(idNumberSchema);
export const regionCell = createIdentifierCell(regionCodeSchema);

/** The authority's own key for a record, such as an office or a violation. */
export const codeCell = createIdentifierCell(
  z
    .string()
    .regex(/^[\w-]{1,40}$/, 'Use 1 to 40 letters, digits, - or _')
    .toUpperCase(),
);

/** Full-width letters and digits become plain; Chinese punctuation stays. */
export const textCell: Cell<string> = createRequiredTextSchema(
  MAX_NOTE_LENGTH,
).overwrite(text =>
  text.replace(/[０-９Ａ-Ｚａ-ｚ－．]+/g, toHalfWidth).replace(/\s+/g, ' '),
);

export function createIntegerCell(min: number, max: number): Cell<number> {
  return z.string().transform((cell, context) => {
    const text = toHalfWidth(cell);
    const value = Number(text.replaceAll(',', ''));
    return /^(\d+|\d{1,3}(,\d{3})+)(\.00?)?$/.test(text) &&
      value >= min &&
      value <= max
      ? value
      : rejectCell(context, `Use a whole number from ${min} to ${max}`);
  });
}

/** Accepts each key of `aliases`, or one of its aliases, in any case or width. */
export function createChoiceCell<Value extends string>(
  aliases: Record<Value, string[]>,
): Cell<Value> {
  const normalizeChoice = (text: string): string =>
    compactIdentifier(text).replaceAll('_', '');
  const values = Object.keys(aliases) as Value[];
  const valuesByName = new Map(
    values.flatMap(value =>
      [value, ...aliases[value]].map(
        name => [normalizeChoice(name), value] as const,
      ),
    ),
  );
  return z
    .string()
    .transform(
      (cell, context) =>
        values.find(value => value === cell) ??
        valuesByName.get(normalizeChoice(cell)) ??
        rejectCell(context, `Use one of ${[...values].sort().join(', ')}`),
    );
}

// Spreadsheets drop the leading zero of 02.
const plateTypeAliases = Object.fromEntries(
  PLATE_TYPES.map(type => [
    type,
    [String(Number(type)), PLATE_TYPE_NAMES_ZH[type]],
  ]),
) as Record<PlateType, string[]>;

export const plateTypeCell = createChoiceCell(plateTypeAliases);
