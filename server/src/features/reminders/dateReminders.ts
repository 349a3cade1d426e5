import type {Knex} from 'knex';
import {addToDate, DUE_SOON_DAYS} from '@lutong/contract';
import {executeSql, queryRows} from '../../db/sql';
import type {Context} from '../common/context';
import {
  LICENCE_RECORD_COLUMNS_SQL,
  toLicence,
  type LicenceRecordRow,
} from '../licence/licenceRecord';
import {getAccountExistsSql} from './createReminder';

const FINAL_REMINDER_DAYS = 7;
const BATCH_SIZE = 1000;
const LOWEST_UUID = '00000000-0000-0000-0000-000000000000';

/** An unlinked licence has no account, and so gets no reminder. */
type DeferredLicenceRow = LicenceRecordRow & {account_id: string | null};

/**
 * `deadlinesSql` selects account_id, target_id, kind, due_date and plate_number.
 * A range of days, not an exact day, keeps a missed run from losing a reminder.
 */
function insertDateReminders(
  {db, now, today}: Context,
  deadlinesSql: string,
  bindings: Knex.ValueDict = {},
): Promise<number> {
  return executeSql(
    db,
    `with due_soon as materialized (
       select * from (${deadlinesSql}) deadline where due_date between :today and :firstWindowEnd
     )
     insert into reminders (account_id, target_id, kind, details, deduplication_key, created_at)
     select account_id, target_id, kind,
       jsonb_strip_nulls(jsonb_build_object('dueDate', due_date, 'plateNumber', plate_number)),
       concat_ws(':', kind, target_id, due_date, due_date <= :finalWindowEnd), :now
     from due_soon where ${getAccountExistsSql('account_id')}
     on conflict do nothing`,
    {
      ...bindings,
      now,
      today,
      firstWindowEnd: addToDate(today, DUE_SOON_DAYS, 'days'),
      finalWindowEnd: addToDate(today, FINAL_REMINDER_DAYS, 'days'),
    },
  );
}

export function remindVehicleDates(context: Context): Promise<number> {
  return insertDateReminders(
    context,
    `select account_id, id as target_id, kind, due_date, plate_number
     from vehicle_links join vehicles on id = vehicle_id,
       lateral (values ('inspection_due', inspection_due), ('insurance_due', insurance_due))
         as due (kind, due_date)
     where status <> 'scrapped'`,
  );
}

function buildLicenceDeadlinesSql(licencesSql: string): string {
  return `
    select account_id, id as target_id, kind, due_date, null as plate_number
    from (${licencesSql}) licence,
      lateral (values ('licence_expiry', valid_until), ('review_due', review_due), ('medical_due', medical_due))
        as due (kind, due_date)
    where status <> 'revoked'`;
}

export function remindUndeferredLicenceDates(
  context: Context,
): Promise<number> {
  return insertDateReminders(
    context,
    buildLicenceDeadlinesSql(`
      select * from licence_links link join licences on id = link.licence_id
      where not exists (select from licence_deferrals where licence_id = link.licence_id)`),
  );
}

/** These due dates come from the contract's deferral rule, a batch at a time. */
export async function remindDeferredLicenceDates(
  context: Context,
): Promise<number> {
  const deadlinesSql = buildLicenceDeadlinesSql(`
    select * from json_to_recordset(:licences) as batch (
      id uuid, account_id uuid, status text, valid_until date, review_due date, medical_due date)`);
  let reminderCount = 0;
  let afterId: string | undefined = LOWEST_UUID;

  while (afterId !== undefined) {
    const rows: DeferredLicenceRow[] = await queryRows(
      context.db,
      `select ${LICENCE_RECORD_COLUMNS_SQL}, link.account_id
       from licences licence left join licence_links link on link.licence_id = licence.id
       where licence.id = any(array(
         select distinct licence_id from licence_deferrals where licence_id > :afterId
         order by licence_id limit ${BATCH_SIZE}))
       order by licence.id`,
      {afterId},
    );
    const licences = rows.map(row => {
      const {validUntil, reviewDue, medicalDue} = toLicence(
        row,
        row.account_id ?? '',
        context.today,
      );
      return {
        id: row.id,
        account_id: row.account_id,
        status: row.status,
        valid_until: validUntil,
        review_due: reviewDue,
        medical_due: medicalDue,
      };
    });
    reminderCount += await insertDateReminders(context, deadlinesSql, {
      licences: JSON.stringify(licences),
    });
    afterId = rows[BATCH_SIZE - 1]?.id;
  }
  return reminderCount;
}
