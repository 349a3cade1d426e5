import {z} from 'zod';
import {idSchema, isoDateSchema, timestampSchema} from '../common/schemas';
import {plateNumberSchema} from '../input/plateNumber';
import {listMatchingPlateTypes, plateTypeSchema} from '../input/plateType';
import {vinTailSchema} from '../input/vin';
import {regionCodeSchema} from '../regions/schemas';
import {violationSchema} from '../violations/schemas';

export const vehicleSchema = z.object({
  id: idSchema,
  userId: idSchema,
  plateNumber: z.string(),
  plateType: plateTypeSchema,
  vinTail6: z.string(),
  model: z.string(),
  registrationRegion: regionCodeSchema,
  status: z.enum(['normal', 'inspection_overdue', 'seized', 'scrapped']),
  inspectionDue: isoDateSchema,
  insuranceDue: isoDateSchema,
  boundAt: timestampSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;
export type VehicleStatus = Vehicle['status'];

export const vehicleDetailSchema = vehicleSchema.extend({
  openViolations: z
    .array(violationSchema)
    .describe('The newest page; the totals cover all'),
  openViolationTotals: z.object({
    count: z.int(),
    fine: z.int(),
    points: z.int(),
  }),
});
export type VehicleDetail = z.infer<typeof vehicleDetailSchema>;

export const plateSchema = vehicleSchema.pick({
  plateNumber: true,
  plateType: true,
});
export type Plate = z.infer<typeof plateSchema>;

export const vehicleLinkSchema = z
  .object({
    plateNumber: plateNumberSchema,
    plateType: plateTypeSchema,
    vinTail6: vinTailSchema,
  })
  .refine(
    link => listMatchingPlateTypes(link.plateNumber).includes(link.plateType),
    {path: ['plateType'], error: 'plate_type_mismatch'},
  );
export type VehicleLink = z.infer<typeof vehicleLinkSchema>;
