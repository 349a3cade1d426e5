import {createHmac} from 'node:crypto';
import {z} from 'zod';
import {idSchema} from '@lutong/contract';
import {secureUrlSchema} from '../settings';

export const SIGNATURE_HEADER = 'lutong-signature';
export const CONFIRMATION_PATH = '/payments/confirmation';
export const RETURN_PATH = '/payments/return';

export type PaymentCall = 'order' | 'status' | 'close';
export type MessageType =
  PaymentCall | `${PaymentCall}-response` | 'confirmation';

/** `type` is signed too, so that no message can be replayed as another type. */
export function signMessage(
  key: string,
  type: MessageType,
  body: string,
): string {
  return createHmac('sha256', key).update(`${type}\n${body}`).digest('hex');
}

export const orderResponseSchema = z.object({
  orderId: idSchema,
  pageUrl: secureUrlSchema,
});

export const orderReportSchema = z.discriminatedUnion('status', [
  z.object({
    orderId: idSchema,
    status: z.enum(['unknown', 'open', 'pending', 'failed', 'closed']),
  }),
  z.object({
    orderId: idSchema,
    status: z.literal('paid'),
    amountFen: z.int32().nonnegative(),
    paymentRef: z.string().regex(/^[\w-]{1,64}$/),
  }),
]);
