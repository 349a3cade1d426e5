import {
  getTargetType,
  getVehicleStatus,
  getVinTail,
  type Licence,
} from '@lutong/contract';
import type {ApplicationRow, RecordSnapshot} from '../../db/rows/applications';
import type {VehicleRow} from '../../db/rows/registry';
import {getOnlyRow, queryRows} from '../../db/sql';
import type {Context} from '../common/context';
import {
  LICENCE_RECORD_COLUMNS_SQL,
  toLicence,
  type LicenceRecordRow,
} from '../licence/licenceRecord';

export type Target = Pick<ApplicationRow, 'kind' | 'target_id' | 'person_id'>;

/**
 * Serialises submissions, decisions and imports of one record. Take it before
 * any application row, as imports do, or the two can deadlock.
 */
export async function lockTarget(
  {db}: Context,
  {kind, target_id, person_id}: Target,
): Promise<void> {
  const record =
    getTargetType(kind) === 'licence'
      ? db('licences').where({person_id})
      : db('vehicles').where({owner_person_id: person_id});
  await record.where({id: target_id}).forNoKeyUpdate().select('id');
}

/** Reads a licence whether or not it is linked, so `userId` and `number` are empty. */
export async function readLicence(
  {db, today}: Context,
  licenceId: string,
): Promise<Licence & {holderName: string}> {
  const row = getOnlyRow(
    await queryRows<LicenceRecordRow & {holder_name: string}>(
      db,
      `select ${LICENCE_RECORD_COLUMNS_SQL}, holder_name, '' as number_masked
       from licences licence where id = :licenceId`,
      {licenceId},
    ),
  );
  return {...toLicence(row, '', today), holderName: row.holder_name};
}

async function readLicenceSnapshot(
  context: Context,
  target: Target,
): Promise<RecordSnapshot> {
  const licence = await readLicence(context, target.target_id);
  return {
    name: licence.holderName,
    fileNumber: licence.fileNumber,
    class: licence.class,
    status: licence.status,
    validUntil: licence.validUntil,
    reviewDue: licence.reviewDue,
    medicalDue: licence.medicalDue,
    pointsUsed: licence.pointsUsed,
  };
}

async function readVehicleSnapshot(
  {db, today}: Context,
  target: Target,
): Promise<RecordSnapshot | undefined> {
  const row = await db<VehicleRow>('vehicles')
    .where({id: target.target_id, owner_person_id: target.person_id})
    .first();
  return (
    row && {
      name: row.owner_name,
      plateNumber: row.plate_number,
      plateType: row.plate_type,
      vinTail6: getVinTail(row.vin),
      model: row.model,
      status: getVehicleStatus(
        {status: row.status, inspectionDue: row.inspection_due},
        today,
      ),
      inspectionDue: row.inspection_due,
    }
  );
}

/** Undefined for a vehicle that the applicant no longer owns. */
export function readSnapshot(
  context: Context,
  target: Target,
): Promise<RecordSnapshot | undefined> {
  return getTargetType(target.kind) === 'licence'
    ? readLicenceSnapshot(context, target)
    : readVehicleSnapshot(context, target);
}
