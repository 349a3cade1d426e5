import {z} from 'zod';
import {idSchema, timestampSchema} from '../common/schemas';
import {regionCodeSchema} from '../regions/schemas';

/** In order: a violation's state only moves forward. */
export const VIOLATION_STATES = [
  'unhandled',
  'handled_unpaid',
  'paid',
] as const;

export const violationSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  plateNumber: z.string(),
  occurredAt: timestampSchema,
  place: z.string(),
  region: regionCodeSchema,
  code: z.string(),
  description: z.string(),
  fine: z.int().describe('In yuan'),
  points: z.int(),
  evidencePhotos: z.array(idSchema),
  state: z.enum(VIOLATION_STATES),
  driverLicenceId: idSchema.nullable(),
  paymentRef: z.string().nullable(),
});
export type Violation = z.infer<typeof violationSchema>;
export type ViolationState = Violation['state'];
