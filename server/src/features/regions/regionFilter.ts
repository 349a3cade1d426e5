import type {Knex} from 'knex';

/** The SQL form of `getProvinceCode`. */
export function getProvinceSql(regionSql: string): string {
  return `left(${regionSql}, 2) || '0000'`;
}

/** Matches rows whose `column` is one of `regions`, or a city of one. */
export function filterByRegions(
  column: string,
  regions: string[],
): Knex.QueryCallback {
  return query => {
    query
      .whereIn(column, regions)
      .orWhereRaw(`${getProvinceSql('??')} = any(?)`, [column, regions]);
  };
}
