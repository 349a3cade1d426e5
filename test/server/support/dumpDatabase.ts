/** Every row of every table as text, by table name. `bytea` values appear as hex. */
export async function dumpDatabase(db) {
  const dump: Record<string, string[]> = {};
  for (const table of await db('pg_tables')
    .where({schemaname: 'public'})
    .pluck('tablename')) {
    const {rows} = await db.raw(
      'select stored::text as text from ?? stored order by 1',
      [table],
    );
    dump[table] = rows.map(({text}) => text);
  }
  return dump;
}
