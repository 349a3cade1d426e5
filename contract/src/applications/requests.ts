import {z} from 'zod';
import {
  MAX_ADDRESS_LENGTH,
  MAX_ATTACHMENT_COUNT,
  MAX_IDENTIFIER_LENGTH,
  MAX_NOTE_LENGTH,
} from '../common/limits';
import {idSchema, isoDateSchema} from '../common/schemas';
import {createRequiredTextSchema, createTextSchema} from '../input/text';
import {DEFERRAL_KINDS, REPLACEMENT_KINDS} from './kinds';
import {isPhotoRequired} from './replacementRules';
import {DEFERRAL_REASONS, REPLACEMENT_REASONS} from './schemas';

const attachmentsSchema = z
  .array(idSchema, 'photo_required')
  .max(MAX_ATTACHMENT_COUNT, 'too_many_photos')
  .refine(ids => new Set(ids).size === ids.length, 'invalid');

export const deferralReasonSchema = z
  .object({
    reason: z.enum(DEFERRAL_REASONS, 'choice_required'),
    note: createTextSchema(MAX_NOTE_LENGTH).optional(),
  })
  .refine(({reason, note}) => reason !== 'other' || note, {
    path: ['note'],
    error: 'note_required',
  });

const deferralRequestSchema = deferralReasonSchema.safeExtend({
  kind: z.enum(DEFERRAL_KINDS),
  targetId: idSchema,
  attachments: attachmentsSchema.min(1, 'photo_required'),
  requestedDate: isoDateSchema,
  acknowledged: z
    .literal(true, 'acknowledgement_required')
    .describe('The user knows that driving is forbidden during a deferral'),
  draftId: createRequiredTextSchema(MAX_IDENTIFIER_LENGTH)
    .optional()
    .describe(
      'A draft is accepted once, even after its idempotency key expires',
    ),
});
export type DeferralRequest = z.infer<typeof deferralRequestSchema>;

export const deliveryAddressSchema =
  createRequiredTextSchema(MAX_ADDRESS_LENGTH);

export const replacementItemSchema = z.object({
  kind: z.enum(REPLACEMENT_KINDS, 'choice_required'),
  targetId: z.string('required').min(1, 'choice_required').pipe(idSchema),
  reason: z.enum(REPLACEMENT_REASONS, 'choice_required'),
});

const replacementRequestSchema = replacementItemSchema
  .extend({
    attachments: attachmentsSchema.default([]),
    deliveryAddress: deliveryAddressSchema.optional(),
    pickupOfficeId: idSchema.optional(),
  })
  .refine(
    ({kind, attachments}) => attachments.length > 0 || !isPhotoRequired(kind),
    {path: ['attachments'], error: 'photo_required'},
  )
  .refine(
    ({deliveryAddress, pickupOfficeId}) =>
      (deliveryAddress === undefined) !== (pickupOfficeId === undefined),
    {path: ['deliveryAddress'], error: 'delivery_or_pickup'},
  );
export type ReplacementRequest = z.infer<typeof replacementRequestSchema>;

export const applicationRequestSchema = z.discriminatedUnion('kind', [
  deferralRequestSchema,
  replacementRequestSchema,
]);
export type ApplicationRequest = z.infer<typeof applicationRequestSchema>;
