import type {HoldEndReason} from '@lutong/contract';
import {executeSql} from '../../db/sql';
import {getAccountExistsSql} from '../../features/reminders/createReminder';
import type {ImportContext} from './importKind';

const SAME_VIN_SQL = 'candidate.vin = staging.vin';
const SAME_PLATE_SQL =
  'candidate.number = staging.plate_number and candidate.plate_type = staging.plate_type';

/** Ends the offers and holds for which `conditionSql` is true, and notifies each holder. */
async function endCandidates(
  {db, now}: ImportContext,
  reason: HoldEndReason,
  conditionSql: string,
): Promise<void> {
  await db.raw(`
    delete from plate_candidates candidate using staging
    where candidate.state = 'offered' and ${conditionSql}`);
  await executeSql(
    db,
    `with ended as (
       update plate_candidates candidate
       set state = 'expired', end_reason = :reason, updated_at = :now
       from staging
       where candidate.state = 'held' and candidate.held_until > :now and ${conditionSql}
       returning candidate.person_id, candidate.number
     )
     insert into reminders (account_id, kind, target_id, details, created_at)
     select account.id, 'account_notice', account.id,
       jsonb_build_object('notice', 'plate_hold_ended', 'plateNumber', ended.number), :now
     from ended join accounts account using (person_id)
     where account.verification = 'verified' and ${getAccountExistsSql('account.id')}`,
    {now, reason},
  );
}

/** An expired hold counts too, because the file can arrive days after the registration. */
async function markHoldsUsed({db, now}: ImportContext): Promise<void> {
  await executeSql(
    db,
    `update plate_candidates candidate set state = 'used', updated_at = :now
     from staging
     where ${SAME_VIN_SQL} and ${SAME_PLATE_SQL}
       and candidate.state in ('held', 'expired') and candidate.end_reason is null`,
    {now},
  );
}

/** `staging` holds the merged rows of a vehicles file. */
export async function reconcilePlatesWithVehicles(
  context: ImportContext,
): Promise<void> {
  // First, because it waits for any request that is offering one of these numbers.
  await context.db.raw(`
    delete from plate_pool pool using staging
    where pool.number = staging.plate_number and pool.plate_type = staging.plate_type`);
  await endCandidates(
    context,
    'number_taken',
    `${SAME_PLATE_SQL} and candidate.vin <> staging.vin`,
  );
  await markHoldsUsed(context);
  await endCandidates(context, 'vehicle_registered', SAME_VIN_SQL);
}

/** `staging` holds the merged rows of an invoices file. */
export function reconcilePlatesWithInvoices(
  context: ImportContext,
): Promise<void> {
  return endCandidates(
    context,
    'invoice_changed',
    `${SAME_VIN_SQL} and (candidate.person_id, candidate.region, candidate.plate_type)
       <> (staging.buyer_person_id, staging.region, staging.plate_type)`,
  );
}
