import type {Knex} from 'knex';
import {PAGE_SIZE, type Page} from '@lutong/contract';

/** Reads one page of an ordered `query`. `next` is the last row's `sequence`. */
export async function readPage<Row extends {sequence: string}>(
  query: Knex.QueryBuilder,
): Promise<Page<Row>> {
  const rows: Row[] = await query.limit(PAGE_SIZE + 1);
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {items: rows.slice(0, PAGE_SIZE), next: lastRow?.sequence ?? null};
}

/** Reads one page of `query`, newest first by its `sequence` column. */
export async function readPageBySequence<Row extends {sequence: string}, Item>(
  query: Knex.QueryBuilder,
  after: string | undefined,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  if (after !== undefined) {
    query.where('sequence', '<', after);
  }
  const {items, next} = await readPage<Row>(query.orderBy('sequence', 'desc'));
  return {items: items.map(toItem), next};
}
