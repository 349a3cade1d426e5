import {z} from 'zod';
import {idSchema, isoDateSchema, timestampSchema} from '../common/schemas';
import {regionCodeSchema} from '../regions/schemas';
import {
  DEFERRAL_KINDS,
  isDeferralKind,
  REPLACEMENT_KINDS,
  type ApplicationKind,
  type DeferralKind,
} from './kinds';
import {APPLICATION_STATES, CLOSURE_CAUSES} from './states';

export const DEFERRAL_REASONS = ['abroad', 'illness', 'other'] as const;
export type DeferralReason = (typeof DEFERRAL_REASONS)[number];

export const REPLACEMENT_REASONS = ['lost', 'damaged'] as const;

export const APPLICATION_FILTERS = ['open', 'closed'] as const;
export type ApplicationFilter = (typeof APPLICATION_FILTERS)[number];

const stateSchema = z.enum(APPLICATION_STATES);

const baseSchema = z.object({
  id: idSchema,
  userId: idSchema,
  reference: z.string().describe('Digits to quote to an office'),
  draftId: z.string().nullable(),
  targetId: idSchema,
  plateNumber: z
    .string()
    .nullable()
    .describe("A vehicle's plate at submission"),
  note: z.string().nullable(),
  attachments: z.array(idSchema),
  deliveryAddress: z.string().nullable(),
  pickupOffice: z
    .object({id: idSchema, name: z.string(), address: z.string()})
    .nullable(),
  region: regionCodeSchema,
  state: stateSchema,
  rejectReason: z.string().nullable(),
  closureCause: z
    .enum(CLOSURE_CAUSES)
    .nullable()
    .describe('The code of `rejectReason`, when no reviewer wrote it'),
  submittedAt: timestampSchema,
  history: z.array(z.object({state: stateSchema, at: timestampSchema})),
});

const deferralApplicationSchema = baseSchema.extend({
  kind: z.enum(DEFERRAL_KINDS),
  reason: z.enum(DEFERRAL_REASONS),
  dueDate: isoDateSchema.describe('The due date at submission'),
  requestedDate: isoDateSchema,
});
export type DeferralApplication = z.infer<typeof deferralApplicationSchema>;

const replacementApplicationSchema = baseSchema.extend({
  kind: z.enum(REPLACEMENT_KINDS),
  reason: z.enum(REPLACEMENT_REASONS),
  dueDate: z.null(),
  requestedDate: z.null(),
});
export type ReplacementApplication = z.infer<
  typeof replacementApplicationSchema
>;

export const applicationSchema = z.discriminatedUnion('kind', [
  deferralApplicationSchema,
  replacementApplicationSchema,
]);
export type Application = z.infer<typeof applicationSchema>;

/** Narrows an application, a request or a row by its `kind`. */
export function isDeferral<Value extends {kind: ApplicationKind}>(
  value: Value,
): value is Extract<Value, {kind: DeferralKind}> {
  return isDeferralKind(value.kind);
}

export function formatReference(reference: string): string {
  return reference.replace(/(\d{4})(?=\d)/g, '$1-');
}
