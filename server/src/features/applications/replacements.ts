import {
  findReplacementRefusal,
  getProvinceCode,
  type ReplacementRequest,
} from '@lutong/contract';
import type {RecordSnapshot} from '../../db/rows/applications';
import type {Context} from '../common/context';
import {createValidationRefusal, Refusal} from '../common/refusal';
import {filterByRegions} from '../regions/regionFilter';

async function requirePickupOffice(
  {db}: Context,
  officeId: string,
  region: string,
): Promise<void> {
  const office = await db('offices')
    .where({id: officeId, active: true})
    .where('business_types', '@>', ['replacements'])
    .where(filterByRegions('region', [getProvinceCode(region)]))
    .first('id');
  if (!office) {
    throw createValidationRefusal({pickupOfficeId: 'pickup_office_invalid'});
  }
}

/** Applies the replacement rules, and returns the columns that only replacements have. */
export async function prepareReplacement(
  context: Context,
  {deliveryAddress, pickupOfficeId}: ReplacementRequest,
  record: RecordSnapshot,
  region: string,
): Promise<Record<string, string | null>> {
  const refusalCode = findReplacementRefusal(record.status);
  if (refusalCode) {
    throw new Refusal(refusalCode);
  }
  if (pickupOfficeId) {
    await requirePickupOffice(context, pickupOfficeId, region);
  }
  return {
    delivery_address: deliveryAddress ?? null,
    pickup_office_id: pickupOfficeId ?? null,
  };
}
