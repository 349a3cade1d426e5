import {
  getVinTail,
  MAX_LINKED_VEHICLES,
  type RefusalCode,
  type Vehicle,
  type VehicleLink,
} from '@lutong/contract';
import type {VehicleRow} from '../../db/rows/registry';
import {runAccountQuery} from '../common/accountQuery';
import type {AccountContext} from '../common/context';
import {Refusal} from '../common/refusal';
import {runRegistryCheck} from '../common/registryCheck';
import {requireFeatureEnabled} from '../regions/regions';
import {getLinkedVehicle, linkedVehiclesQuery} from './linkedVehicles';

/** Searches only the user's own vehicles, so the answer reveals nobody else's. */
async function findOwnedVehicle(
  {db, account}: AccountContext,
  link: VehicleLink,
): Promise<VehicleRow | RefusalCode> {
  const candidates = await db<VehicleRow>('vehicles')
    .where({
      owner_person_id: account.personId,
      plate_number: link.plateNumber,
      plate_type: link.plateType,
    })
    // Waits for an import that is changing the owner.
    .forShare();
  if (candidates.length === 0) {
    return 'vehicle_not_owned';
  }
  return (
    candidates.find(row => getVinTail(row.vin) === link.vinTail6) ??
    'vin_tail_incorrect'
  );
}

/** Runs as a business write, whose account lock makes the count reliable. */
export async function linkVehicle(
  context: AccountContext,
  link: VehicleLink,
): Promise<Vehicle> {
  const owned = await runRegistryCheck(context, () =>
    findOwnedVehicle(context, link),
  );
  const {items} = await runAccountQuery(context, linkedVehiclesQuery);
  const existing = items.find(vehicle => vehicle.id === owned.id);
  if (existing) {
    return existing;
  }
  await requireFeatureEnabled(context, 'vehicles', owned.region);
  if (items.length >= MAX_LINKED_VEHICLES) {
    throw new Refusal('vehicle_limit');
  }
  await context
    .db('vehicle_links')
    .insert({
      vehicle_id: owned.id,
      account_id: context.account.id,
      bound_at: context.now,
    })
    .onConflict('vehicle_id')
    .merge();
  return getLinkedVehicle(context, owned.id);
}

export async function unlinkVehicle(
  {db, account}: AccountContext,
  vehicleId: string,
): Promise<void> {
  const rowCount = await db('vehicle_links')
    .where({vehicle_id: vehicleId, account_id: account.id})
    .delete();
  if (rowCount === 0) {
    throw new Refusal('not_found');
  }
}
