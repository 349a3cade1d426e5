import {z} from 'zod';
import {vinSchema, type ViolationState} from '@lutong/contract';
import {executeSql} from '../../../db/sql';
import {getAccountExistsSql} from '../../../features/reminders/createReminder';
import {OCCURRED_UNDER_OWNER_SQL} from '../../../features/violations/visibleViolations';
import {
  codeCell,
  createChoiceCell,
  createIdentifierCell,
  createIntegerCell,
  regionCell,
  textCell,
  timestampCell,
} from '../cells';
import {defineImportKind, type ImportContext} from '../importKind';
import {upsertStaging} from '../upsertStaging';

const MAX_FINE_YUAN = 100_000;
/** A region's first file is its backlog: only this many days of it are announced. */
const BACKLOG_ANNOUNCEMENT_DAYS = 7;

const rowSchema = z.object({
  number: codeCell,
  vin: createIdentifierCell(vinSchema),
  occurred_at: timestampCell,
  place: textCell,
  region: regionCell,
  code: codeCell,
  description: textCell,
  fine: createIntegerCell(0, MAX_FINE_YUAN),
  points: createIntegerCell(0, 12).refine(
    points => [0, 1, 3, 6, 9, 12].includes(points),
    'Use 0, 1, 3, 6, 9 or 12',
  ),
  state: createChoiceCell<ViolationState>({
    unhandled: ['', '未处理'],
    handled_unpaid: ['已处理未缴款', '已处理未交款'],
    paid: ['已缴款', '已交款'],
  }),
});

const sharedColumns = {
  number: 'text collate "C"',
  vehicle_id: 'uuid',
  plate_number: 'text',
  occurred_at: 'timestamptz',
  place: 'text',
  region: 'text',
  code: 'text',
  description: 'text',
  fine: 'integer',
  points: 'integer',
  state: 'violation_state',
};

/** Fills in the derived columns, and keeps whatever a file must not undo. */
async function reconcileStaging({db, now}: ImportContext): Promise<void> {
  // Locked first, so that no row is handled or paid between this read and the merge.
  await db.raw(`
    select count(*) from (
      select from violations join staging using (number)
      where violations.state <> 'paid' for no key update of violations) locked`);
  await executeSql(
    db,
    `update staging set vehicle_id = vehicle.id, plate_number = vehicle.plate_number,
       is_announced = staging.state = 'unhandled' and (
         occurred_at > cast(:now as timestamptz) - interval '${BACKLOG_ANNOUNCEMENT_DAYS} days'
         or exists (select from violations where region = staging.region))
     from vehicles vehicle where vehicle.vin = staging.vin`,
    {now},
  );
  await db.raw(`
    update staging set
      is_announced = stored.vehicle_id <> staging.vehicle_id
        and greatest(staging.state, stored.state) = 'unhandled',
      state = greatest(staging.state, stored.state),
      points = case when stored.handled_at is null then staging.points else stored.points end,
      plate_number = case when stored.vehicle_id = staging.vehicle_id or stored.handled_at is not null
        then stored.plate_number else staging.plate_number end
    from violations stored where stored.number = staging.number`);
}

async function announceViolations({db, now}: ImportContext): Promise<void> {
  await executeSql(
    db,
    `with announced as materialized (
       select link.account_id, violation.id, violation.plate_number, violation.occurred_at
       from staging
       join violations violation using (number)
       join vehicles vehicle on vehicle.id = violation.vehicle_id
       join vehicle_links link on link.vehicle_id = vehicle.id
       where staging.is_announced and ${OCCURRED_UNDER_OWNER_SQL}
     )
     insert into reminders (account_id, kind, target_id, details, created_at)
     select account_id, 'new_violation', id, jsonb_build_object('plateNumber', plate_number), :now
     from announced where ${getAccountExistsSql('account_id')}
     order by occurred_at`,
    {now},
  );
}

export const violationImport = defineImportKind({
  rowSchema,
  optionalColumns: ['state'],
  headerAliases: {
    number: ['违法编号'],
    vin: ['车辆识别代号', '车架号'],
    occurred_at: ['违法时间'],
    place: ['违法地点'],
    region: ['行政区划', '行政区划代码'],
    code: ['违法代码'],
    description: ['违法行为'],
    fine: ['罚款金额'],
    points: ['记分', '违法记分'],
    state: ['状态', '处理状态'],
  },
  stagingColumns: {
    ...sharedColumns,
    vin: 'text collate "C"',
    is_announced: 'boolean',
  },
  key: {number: 'number'},
  checks: [
    {
      column: 'vin',
      cause: 'No vehicle has this VIN. Import the vehicles first.',
      invalidWhen: 'not exists (select from vehicles where vin = staging.vin)',
    },
    {
      column: 'occurred_at',
      cause: 'The time is in the future',
      invalidWhen: 'occurred_at > :now',
    },
  ],
  async mergeStaging(context) {
    await reconcileStaging(context);
    const counts = await upsertStaging(context.db, {
      table: 'violations',
      columns: Object.keys(sharedColumns),
      keyColumns: ['number'],
    });
    await announceViolations(context);
    return counts;
  },
});
