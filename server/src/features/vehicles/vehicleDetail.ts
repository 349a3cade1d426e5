import {PAGE_SIZE, type VehicleDetail} from '@lutong/contract';
import type {AccountContext} from '../common/context';
import {
  OPEN_VIOLATION_SQL,
  selectVisibleViolations,
  toViolation,
} from '../violations/visibleViolations';
import {getLinkedVehicle} from './linkedVehicles';

export async function getVehicleDetail(
  context: AccountContext,
  vehicleId: string,
): Promise<VehicleDetail> {
  const vehicle = await getLinkedVehicle(context, vehicleId);
  const openViolations = selectVisibleViolations(context)
    .where({vehicle_id: vehicleId})
    .whereRaw(OPEN_VIOLATION_SQL);
  const [rows, totals] = await Promise.all([
    openViolations.clone().orderBy('occurred_at', 'desc').limit(PAGE_SIZE),
    openViolations.clone().first<VehicleDetail['openViolationTotals']>(
      context.db.raw(`
        count(*)::integer as count,
        coalesce(sum(fine), 0)::integer as fine,
        coalesce(sum(points) filter (where state = 'unhandled'), 0)::integer as points`),
    ),
  ]);
  return {
    ...vehicle,
    openViolations: rows.map(toViolation),
    openViolationTotals: totals,
  };
}
