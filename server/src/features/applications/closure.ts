import type {Knex} from 'knex';
import {
  APPLICATION_TERMS,
  getTargetType,
  isDeferral,
  OPEN_APPLICATION_STATES,
  type ClosureCause,
} from '@lutong/contract';
import type {ApplicationRow} from '../../db/rows/applications';
import {queryRows} from '../../db/sql';
import type {Context} from '../common/context';
import {findDeferralRefusal} from './deferrals';
import {readLicence} from './targets';
import {transitionApplications} from './transitions';

const REGISTRY_DATE_SQL = `
  case application.kind
    when 'defer_renewal' then licence.valid_until
    when 'defer_review' then licence.review_due
    when 'defer_medical' then licence.medical_due
  end`;

/** The SQL form of the test by which `applyDeferrals` ends a deferral. */
const IS_OBLIGATION_MET_SQL = `
  coalesce(${REGISTRY_DATE_SQL}, 'infinity') > application.original_date
  and not exists (
    select from licence_deferrals granted
    where granted.licence_id = licence.id
      and 'defer_' || granted.obligation = application.kind
      and granted.original_date = application.original_date
      and granted.deferred_until = ${REGISTRY_DATE_SQL})`;

/** Each selects applications with the `cause` that makes them obsolete, or null. */
const CAUSES_SQL = {
  licence: `
    select application.id, application.state, target_id, case
      when licence.status = 'revoked' then 'licence_revoked'
      when ${IS_OBLIGATION_MET_SQL} then 'obligation_met'
    end as cause
    from applications application join licences licence on licence.id = target_id`,
  vehicle: `
    select application.id, application.state, target_id, case
      when vehicle.owner_person_id <> application.person_id then 'vehicle_sold'
      when vehicle.status = 'scrapped' then 'vehicle_scrapped'
    end as cause
    from applications application join vehicles vehicle on vehicle.id = target_id`,
};

/** Why an open application can no longer be granted, or null. */
export async function findClosureCause(
  context: Context,
  application: ApplicationRow,
): Promise<ClosureCause | null> {
  const [row] = await queryRows<{cause: ClosureCause | null}>(
    context.db,
    `${CAUSES_SQL[getTargetType(application.kind)]} where application.id = :id`,
    {id: application.id},
  );
  if (row?.cause) {
    return row.cause;
  }
  if (!isDeferral(application)) {
    return null;
  }
  const licence = await readLicence(context, application.target_id);
  const refusal = findDeferralRefusal(
    licence,
    application.kind,
    application.requested_date,
    context.today,
  );
  return refusal && 'date_not_allowed';
}

/** Rejects with `cause`. A submitted application passes through `under_review`. */
export async function closeApplications(
  context: Context,
  applicationIds: string[],
  cause: ClosureCause,
): Promise<void> {
  await transitionApplications(context, applicationIds, 'take');
  await transitionApplications(context, applicationIds, 'close', {
    closure_cause: cause,
    reject_reason: APPLICATION_TERMS.en.closureCauses[cause],
  });
}

/** Runs in an import's transaction, after the rows of `targetIds` have changed. */
export async function closeObsoleteApplications(
  context: Context,
  targetType: keyof typeof CAUSES_SQL,
  targetIds: Knex.QueryBuilder,
): Promise<void> {
  const groups = await queryRows<{cause: ClosureCause; ids: string[]}>(
    context.db,
    `select cause, array_agg(id) as ids from (${CAUSES_SQL[targetType]}) checked
     where target_id in :targetIds and state = any(:openStates) and cause is not null
     group by cause`,
    {targetIds, openStates: [...OPEN_APPLICATION_STATES]},
  );
  for (const {cause, ids} of groups) {
    await closeApplications(context, ids, cause);
  }
}
