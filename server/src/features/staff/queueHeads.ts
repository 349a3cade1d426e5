import type {Knex} from 'knex';
import {PAGE_SIZE} from '@lutong/contract';
import type {StaffContext} from '../common/context';
import {getProvinceSql} from '../regions/regionFilter';

/**
 * Selects the `sortColumns` of the first `PAGE_SIZE + 1` rows of `queues` in the
 * reviewer's regions. It reads only the head of each region's index range, so
 * the cost does not depend on any region's backlog.
 */
export function selectQueueHeads(
  {db, staff}: StaffContext,
  queues: Knex.QueryBuilder[],
  regionColumn: string,
  sortColumns: string[],
): Knex.QueryBuilder {
  const limitToHead = (query: Knex.QueryBuilder): Knex.QueryBuilder =>
    query
      .select(sortColumns)
      .orderBy(sortColumns)
      .limit(PAGE_SIZE + 1);
  const heads = queues.flatMap(queue =>
    [regionColumn, getProvinceSql(regionColumn)].map(regionSql =>
      limitToHead(queue.clone().whereRaw(`${regionSql} = staff_region`)),
    ),
  );
  const regionHeads = db.raw('unnest(?::text[]) staff_region, lateral ? head', [
    staff.regions,
    db.unionAll(heads, true),
  ]);
  // A reviewer may have both a province and one of its cities.
  return limitToHead(db.from(regionHeads).distinct());
}
