import {z} from 'zod';
import {APPLICATION_KINDS} from '../applications/kinds';
import {APPLICATION_STATES} from '../applications/states';
import {idSchema, isoDateSchema, timestampSchema} from '../common/schemas';

/** The facts of a reminder, from which each language builds its text. */
const reminderContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['inspection_due', 'insurance_due']),
    details: z.object({plateNumber: z.string(), dueDate: isoDateSchema}),
  }),
  z.object({
    kind: z.enum(['licence_expiry', 'review_due', 'medical_due']),
    details: z.object({dueDate: isoDateSchema}),
  }),
  z.object({
    kind: z.literal('new_violation'),
    details: z.object({plateNumber: z.string()}),
  }),
  z.object({
    kind: z.literal('points_high'),
    details: z.object({pointsUsed: z.int()}),
  }),
  z.object({
    kind: z.literal('application_update'),
    details: z.object({
      applicationKind: z.enum(APPLICATION_KINDS),
      state: z.enum(APPLICATION_STATES).exclude(['submitted']),
    }),
  }),
  z.object({
    kind: z.literal('account_notice'),
    details: z.object({
      notice: z.enum([
        'identity_verified',
        'identity_rejected',
        'recovery_requested',
        'vehicle_transferred',
        'plate_hold_ended',
      ]),
      plateNumber: z.string().optional(),
    }),
  }),
]);
export type ReminderContent = z.infer<typeof reminderContentSchema>;

export const reminderSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    targetId: idSchema,
    message: z.string().describe('In English'),
    createdAt: timestampSchema,
    read: z.boolean(),
  })
  .and(reminderContentSchema);
export type Reminder = z.infer<typeof reminderSchema>;
