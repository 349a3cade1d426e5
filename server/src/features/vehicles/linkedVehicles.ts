import {
  getVehicleStatus,
  getVinTail,
  PAGE_SIZE,
  type IsoDate,
  type Page,
  type Plate,
  type Vehicle,
} from '@lutong/contract';
import type {VehicleRow} from '../../db/rows/registry';
import {runAccountQuery, type AccountQuery} from '../common/accountQuery';
import type {AccountContext} from '../common/context';
import {requireFound} from '../common/refusal';

export type LinkedVehicleRow = Omit<VehicleRow, `own${string}`> & {
  bound_at: string;
};

function toVehicle(
  row: LinkedVehicleRow,
  accountId: string,
  today: IsoDate,
): Vehicle {
  return {
    id: row.id,
    userId: accountId,
    plateNumber: row.plate_number,
    plateType: row.plate_type,
    vinTail6: getVinTail(row.vin),
    model: row.model,
    registrationRegion: row.region,
    status: getVehicleStatus(
      {status: row.status, inspectionDue: row.inspection_due},
      today,
    ),
    inspectionDue: row.inspection_due,
    insuranceDue: row.insurance_due,
    boundAt: new Date(row.bound_at).toISOString(),
  };
}

/** The `from` clause for the vehicles that `account` has linked and still owns. */
export const LINKED_VEHICLES_SQL = `
  vehicle_links link join vehicles vehicle
    on link.account_id = account.id
    and vehicle.id = link.vehicle_id
    and vehicle.owner_person_id = account.person_id`;

export const linkedVehiclesQuery: AccountQuery<
  LinkedVehicleRow[],
  Page<Vehicle>
> = {
  sql: `
    select coalesce(json_agg(linked order by bound_at, plate_number), '[]') from (
      select id, vin, plate_number, plate_type, model, region, status,
        inspection_due, insurance_due, bound_at
      from ${LINKED_VEHICLES_SQL}
    ) linked`,
  toResult: (rows, accountId, today) => ({
    items: rows.map(row => toVehicle(row, accountId, today)),
    next: null,
  }),
};

export async function getLinkedVehicle(
  context: AccountContext,
  vehicleId: string,
): Promise<Vehicle> {
  const {items} = await runAccountQuery(context, linkedVehiclesQuery);
  return requireFound(items.find(vehicle => vehicle.id === vehicleId));
}

export function listUnlinkedPlates({
  db,
  account,
}: AccountContext): Promise<Plate[]> {
  return db('vehicles')
    .leftJoin('vehicle_links', 'vehicle_id', 'id')
    .where({owner_person_id: account.personId, vehicle_id: null})
    .distinct('plate_number as plateNumber', 'plate_type as plateType')
    .orderBy(['plate_number', 'plate_type'])
    .limit(PAGE_SIZE);
}
