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

const paymentStatusSchema = z.enum([
  'open',
  'pending',
  'paid',
  'failed',
  'closed',
  'mismatched',
  'duplicate',
]);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const violationDetailSchema = violationSchema.extend({
  paymentStatus: paymentStatusSchema
    .nullable()
    .describe('Of the payment order; null when no payment was started here'),
});
export type ViolationDetail = z.infer<typeof violationDetailSchema>;

export const VIOLATION_FILTERS = ['unhandled', 'handled'] as const;
export type ViolationFilter = (typeof VIOLATION_FILTERS)[number];

/** The last row's state, time in Unix milliseconds, and id. */
const CURSOR_PATTERN = new RegExp(
  `^(${VIOLATION_STATES.join('|')})\\.-?\\d{1,13}\\.[\\da-f]{8}(-[\\da-f]{4}){3}-[\\da-f]{12}$`,
);

export const violationQuerySchema = z.object({
  filter: z.enum(VIOLATION_FILTERS).optional(),
  after: z.string().regex(CURSOR_PATTERN, 'invalid').optional(),
});
export type ViolationQuery = z.infer<typeof violationQuerySchema>;

export const violationHandlingSchema = z.object({
  licenceId: idSchema,
  expectedTotalPoints: z
    .int()
    .optional()
    .describe('The total that the user agreed to. Any other is refused.'),
});
export type ViolationHandling = z.infer<typeof violationHandlingSchema>;

export const paymentPageSchema = z.object({
  pageUrl: z.string(),
  returnUrl: z.string().describe('Where the page ends, whatever the result'),
});
export type PaymentPage = z.infer<typeof paymentPageSchema>;
