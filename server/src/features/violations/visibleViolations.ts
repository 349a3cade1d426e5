import type {Knex} from 'knex';
import type {Violation} from '@lutong/contract';
import type {ViolationRow} from '../../db/rows/registry';
import type {AccountContext} from '../common/context';
import {LINKED_VEHICLES_SQL} from '../vehicles/linkedVehicles';

/** The handover day is excluded: its violations could be either owner's. */
export const OCCURRED_UNDER_OWNER_SQL = `
  violation.occurred_at >= (vehicle.owned_since + 1)::timestamp at time zone 'Asia/Shanghai'`;

/** Still to be handled or paid. A handled warning has no fine, so it is not open. */
export const OPEN_VIOLATION_SQL = `(state = 'unhandled' or state = 'handled_unpaid' and fine > 0)`;

/**
 * What `account` may see: its linked vehicles' violations, and those it handled.
 * Until it is verified, its `person_id` is only a claim.
 */
export const VISIBLE_VIOLATIONS_SQL = `
  select violation.* from ${LINKED_VEHICLES_SQL}
  join violations violation on violation.vehicle_id = vehicle.id
  where violation.handler_person_id is null and ${OCCURRED_UNDER_OWNER_SQL}
  union all
  select * from violations
  where handler_person_id = account.person_id and account.verification = 'verified'`;

export function selectVisibleViolations({
  db,
  account,
}: AccountContext): Knex.QueryBuilder<ViolationRow, ViolationRow[]> {
  return db<ViolationRow, ViolationRow[]>(
    db.raw(
      `(select visible.* from accounts account, lateral (${VISIBLE_VIOLATIONS_SQL}) visible
      where account.id = ?) violation`,
      [account.id],
    ),
  );
}

export function toViolation(row: ViolationRow): Violation {
  return {
    id: row.id,
    vehicleId: row.vehicle_id,
    plateNumber: row.plate_number,
    occurredAt: row.occurred_at.toISOString(),
    place: row.place,
    region: row.region,
    code: row.code,
    description: row.description,
    fine: row.fine,
    points: row.points,
    evidencePhotos: row.evidence_photo_ids,
    state: row.state,
    driverLicenceId: row.driver_licence_id,
    paymentRef: row.payment_ref,
  };
}
