import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {
  compactIdentifier,
  listMatchingPlateTypes,
  plateTypeSchema,
  vehicleLinkSchema,
  type Plate,
  type VehicleLink,
} from '@lutong/contract';

const fieldsSchema = z.object({
  platePrefix: z.string(),
  /** As typed or pasted: with or without the province. */
  plateNumber: z.string(),
  plateType: plateTypeSchema,
  vinTail6: z.string(),
});

type VehicleFields = z.infer<typeof fieldsSchema>;
export type VehicleForm = UseFormReturn<VehicleFields, unknown, VehicleLink>;

/** The picked province and type apply unless the typed plate implies others. */
export function composePlate(fields: VehicleFields): Plate {
  const typed = compactIdentifier(fields.plateNumber);
  const needsPrefix = /^[A-Z\d]/.test(typed) && !typed.includes('使');
  const plateNumber = needsPrefix ? fields.platePrefix + typed : typed;
  const types = listMatchingPlateTypes(plateNumber);
  return {
    plateNumber,
    plateType: types.includes(fields.plateType) ? fields.plateType : types[0],
  };
}

export const vehicleFormSchema = fieldsSchema
  .transform(fields => ({...composePlate(fields), vinTail6: fields.vinTail6}))
  .pipe(vehicleLinkSchema);
