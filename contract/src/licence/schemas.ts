import {z} from 'zod';
import {idSchema, isoDateSchema, timestampSchema} from '../common/schemas';
import {createDigitsSchema} from '../input/identifier';
import {idNumberSchema} from '../input/idNumber';
import {regionCodeSchema} from '../regions/schemas';

export const MAX_LICENCE_POINTS = 12;
export const HIGH_POINTS_THRESHOLD = 9;

/** What a licence holder owes by a date, and can ask to defer. */
export const OBLIGATIONS = ['renewal', 'review', 'medical'] as const;
export type Obligation = (typeof OBLIGATIONS)[number];

const deferralSchema = z.object({
  obligation: z.enum(OBLIGATIONS),
  originalDate: isoDateSchema.describe('The due date before any deferral'),
  deferredUntil: isoDateSchema,
});
export type Deferral = z.infer<typeof deferralSchema>;

export const licenceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  number: z.string().describe('Masked, because it equals the ID number'),
  fileNumber: z.string(),
  class: z.string(),
  issueRegion: regionCodeSchema,
  validUntil: isoDateSchema.nullable().describe('Null for a long-term licence'),
  pointsUsed: z.int().min(0).max(MAX_LICENCE_POINTS),
  reviewDue: isoDateSchema.nullable(),
  medicalDue: isoDateSchema.nullable(),
  status: z.enum(['valid', 'expired', 'suspended', 'revoked']),
  deferrals: z
    .array(deferralSchema)
    .describe('Those in force; the due dates already include them'),
  asOf: timestampSchema.describe(
    'When the registry last described the licence',
  ),
});
export type Licence = z.infer<typeof licenceSchema>;
export type LicenceStatus = Licence['status'];

export const fileNumberSchema = createDigitsSchema(12, 'file_number_length');

export const licenceLinkSchema = z.object({
  number: idNumberSchema
    .optional()
    .describe("Defaults to the user's ID number"),
  fileNumber: fileNumberSchema,
});
export type LicenceLink = z.infer<typeof licenceLinkSchema>;
