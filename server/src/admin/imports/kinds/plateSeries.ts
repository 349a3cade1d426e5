import {z} from 'zod';
import {
  findProvince,
  listMatchingPlateTypes,
  plateNumberSchema,
} from '@lutong/contract';
import {createChoiceCell, plateTypeCell, regionCell} from '../cells';
import {defineImportKind, type ImportContext} from '../importKind';
import {upsertStaging} from '../upsertStaging';

function toTemplate(plateNumber: string): string {
  return plateNumber.replace(/\d/g, '%s');
}

function extractDigits(plateNumber: string): string {
  return plateNumber.replace(/\D/g, '');
}

const rowSchema = z
  .object({
    region: regionCell,
    plate_type: plateTypeCell,
    first_number: plateNumberSchema,
    last_number: plateNumberSchema,
    status: createChoiceCell({
      open: ['', '启用', '开放'],
      closed: ['停用', '关闭'],
    }),
  })
  .refine(
    row => row.first_number[0] === findProvince(row.region)?.platePrefix,
    {
      path: ['region'],
      error: 'The numbers belong to another province',
    },
  )
  .refine(
    row => listMatchingPlateTypes(row.first_number).includes(row.plate_type),
    {path: ['plate_type'], error: 'plate_type_mismatch'},
  )
  .refine(
    row =>
      toTemplate(row.first_number) === toTemplate(row.last_number) &&
      row.first_number <= row.last_number,
    {
      path: ['last_number'],
      error:
        'Keep the letters of first_number in the same positions, with digits that are not lower',
    },
  );

const sharedColumns = {
  plate_type: 'text',
  first_number: 'text collate "C"',
  last_number: 'text collate "C"',
  template: 'text',
  region: 'text',
  status: 'text',
};

const OVERLAPS_OTHER_SQL = `
  other.status = 'open' and staging.status = 'open'
  and other.template = staging.template and other.plate_type = staging.plate_type
  and other.first_number <= staging.last_number and other.last_number >= staging.first_number`;

async function removeWithdrawnNumbers({db}: ImportContext): Promise<void> {
  await db.raw(`
    delete from plate_pool pool
    using staging join plate_series series using (plate_type, first_number)
    where pool.series_id = series.id and (
      series.status = 'closed' or pool.number > series.last_number or pool.region <> series.region)`);
  await db.raw(`
    delete from plate_candidates offer where state = 'offered' and not exists (
      select from plate_pool where number = offer.number and plate_type = offer.plate_type)`);
}

async function addUnregisteredNumbers({db}: ImportContext): Promise<void> {
  await db.raw(`
    insert into plate_pool (number, plate_type, series_id, region)
    select number, series.plate_type, series.id, series.region
    from staging join plate_series series using (plate_type, first_number),
      generate_series(first_digits::integer, last_digits::integer) counter,
      lpad(counter::text, length(first_digits), '0') digits,
      format(series.template, variadic string_to_array(digits, null)) number
    where series.status = 'open' and not exists (
      select from vehicles where plate_number = number and plate_type = series.plate_type)
    on conflict do nothing`);
}

export const plateSeriesImport = defineImportKind({
  rowSchema,
  optionalColumns: ['status'],
  headerAliases: {
    region: ['地区', '行政区划', '行政区划代码'],
    plate_type: ['号牌种类', '号牌类型'],
    first_number: ['起始号牌', '起始号码'],
    last_number: ['终止号牌', '终止号码'],
    status: ['状态', '号段状态'],
  },
  stagingColumns: {...sharedColumns, first_digits: 'text', last_digits: 'text'},
  deriveColumns: row => ({
    template: toTemplate(row.first_number),
    first_digits: extractDigits(row.first_number),
    last_digits: extractDigits(row.last_number),
  }),
  key: {plate_type: 'plate_type', first_number: 'first_number'},
  checks: [
    {
      column: 'first_number',
      cause: 'The series overlaps one in an earlier row',
      invalidWhen: `exists (
        select from staging other
        where ${OVERLAPS_OTHER_SQL} and other.row_number < staging.row_number)`,
    },
    {
      column: 'first_number',
      cause: 'The series overlaps one that was imported before',
      invalidWhen: `exists (
        select from plate_series other
        left join staging replacement using (plate_type, first_number)
        where ${OVERLAPS_OTHER_SQL} and replacement.row_number is null)`,
    },
  ],
  async mergeStaging(context) {
    const counts = await upsertStaging(context.db, {
      table: 'plate_series',
      columns: Object.keys(sharedColumns),
      keyColumns: ['plate_type', 'first_number'],
    });
    await removeWithdrawnNumbers(context);
    await addUnregisteredNumbers(context);
    // One row adds up to 100,000 numbers, which outdates the planner's statistics.
    await context.db.raw('analyze plate_pool');
    return counts;
  },
});
