import type {IsoDate} from '../common/dates';
import type {Vehicle, VehicleStatus} from './schemas';

export const MAX_LINKED_VEHICLES = 5;

export function getVehicleStatus(
  vehicle: Pick<Vehicle, 'status' | 'inspectionDue'>,
  today: IsoDate,
): VehicleStatus {
  if (vehicle.status === 'seized' || vehicle.status === 'scrapped') {
    return vehicle.status;
  }
  return vehicle.inspectionDue < today ? 'inspection_overdue' : 'normal';
}
