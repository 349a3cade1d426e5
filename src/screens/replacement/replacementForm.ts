import type {DefaultValues, UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {
  deliveryAddressSchema,
  findReplacementRefusal,
  getTargetType,
  replacementItemSchema,
  type Home,
  type ReplacementApplication,
  type ReplacementKind,
  type Vehicle,
} from '@lutong/contract';

export const HANDOVER_METHODS = ['delivery', 'pickup'] as const;

/** Drops the address or the office, whichever the chosen method does not use. */
export const replacementFormSchema = z.discriminatedUnion('method', [
  replacementItemSchema.extend({
    method: z.literal('delivery'),
    deliveryAddress: deliveryAddressSchema,
  }),
  replacementItemSchema.extend({
    method: z.literal('pickup'),
    pickupOfficeId: z.string().min(1, 'choice_required'),
  }),
]);

export type ReplacementValues = z.infer<typeof replacementFormSchema>;
export type ReplacementForm = UseFormReturn<ReplacementValues>;

export interface ReplacementTarget {
  id: string;
  region: string;
  vehicle?: Vehicle;
}

/** The linked records for which `kind` can be reissued. */
export function listTargets(
  {licence, vehicles}: Home,
  kind: ReplacementKind,
): ReplacementTarget[] {
  if (getTargetType(kind) === 'licence') {
    return licence && !findReplacementRefusal(licence.status)
      ? [{id: licence.id, region: licence.issueRegion}]
      : [];
  }
  return vehicles
    .filter(vehicle => !findReplacementRefusal(vehicle.status))
    .map(vehicle => ({
      id: vehicle.id,
      region: vehicle.registrationRegion,
      vehicle,
    }));
}

export function getInitialValues(
  rejected: ReplacementApplication | undefined,
): DefaultValues<ReplacementValues> {
  return {
    kind: rejected?.kind,
    targetId: rejected?.targetId ?? '',
    reason: rejected?.reason,
    method: rejected?.pickupOffice ? 'pickup' : 'delivery',
    deliveryAddress: rejected?.deliveryAddress ?? '',
    pickupOfficeId: rejected?.pickupOffice?.id ?? '',
  };
}
