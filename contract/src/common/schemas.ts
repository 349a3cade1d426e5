import {z} from 'zod';

export const idSchema = z.guid('invalid');
export const idParamsSchema = z.object({id: idSchema});
export const timestampSchema = z.iso.datetime({offset: true});
export const emptySchema = z.object({});

// PostgreSQL rejects year 0000, which ISO 8601 allows.
export const isoDateSchema = z.iso
  .date({error: 'date_invalid', abort: true})
  .regex(/^(18|19|2\d)/, 'date_invalid');

/** A row's `sequence` column, as returned in a page's `next`. */
export const sequenceCursorSchema = z.string().regex(/^\d{1,18}$/, 'invalid');

export interface Page<Item> {
  items: Item[];
  /** Pass as `after` to read the following page; null on the last page. */
  next: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({items: z.array(itemSchema), next: z.string().nullable()});
}
