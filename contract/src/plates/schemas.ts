import {z} from 'zod';
import {idSchema, timestampSchema} from '../common/schemas';
import {invoiceNumberSchema} from '../input/invoiceNumber';
import {createPlatePatternSchema} from '../input/platePattern';
import {plateTypeSchema, type PlateType} from '../input/plateType';
import {vinSchema} from '../input/vin';
import {regionCodeSchema} from '../regions/schemas';

export const invoiceLookupSchema = z.object({
  invoiceNumber: invoiceNumberSchema,
  vin: vinSchema,
});
export type InvoiceLookup = z.infer<typeof invoiceLookupSchema>;

export function createPatternSearchSchema(
  plateType: PlateType,
): z.ZodObject<{pattern: z.ZodType<string, string>}> {
  return z.object({pattern: createPlatePatternSchema(plateType)});
}

export const plateCandidateSchema = z.object({
  id: idSchema,
  userId: idSchema,
  region: regionCodeSchema,
  number: z.string(),
  plateType: plateTypeSchema,
  vin: z.string(),
  heldUntil: timestampSchema.describe('When the offer or the hold expires'),
  state: z.enum(['offered', 'held', 'used', 'expired']),
  endReason: z
    .enum(['number_taken', 'vehicle_registered', 'invoice_changed'])
    .nullable()
    .describe('Set when the registry ended a hold before `heldUntil`'),
});
export type PlateCandidate = z.infer<typeof plateCandidateSchema>;
export type PlateCandidateState = PlateCandidate['state'];
export type HoldEndReason = NonNullable<PlateCandidate['endReason']>;

export const platePickSchema = z.object({
  id: idSchema,
  vin: z.string(),
  model: z.string(),
  region: regionCodeSchema,
  plateType: plateTypeSchema,
  candidates: z.array(plateCandidateSchema).describe('The numbers on offer'),
  hold: plateCandidateSchema.nullable(),
  refreshesLeft: z.int().describe('Until midnight in Beijing'),
});
export type PlatePick = z.infer<typeof platePickSchema>;
