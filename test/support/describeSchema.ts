/** One line for each column, index, constraint, function and enum value of the database. */
export async function describeSchema(db): Promise<string[]> {
  const {rows} = await db.raw(`
    select concat_ws(' ', table_name, column_name, udt_name, collation_name, is_nullable,
      column_default, generation_expression, identity_start) as line
    from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select concat_ws(' ', conname, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace
    union all select concat_ws(' ', proname, prosrc)
    from pg_proc where pronamespace = 'public'::regnamespace
    union all select concat_ws(' ', enumtypid::regtype, enumsortorder, enumlabel) from pg_enum`);
  return rows.map(({line}) => line).sort();
}
