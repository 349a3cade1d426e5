import type {PaymentPage} from '@lutong/contract';

export const FEN_PER_YUAN = 100;

export interface OrderRequest {
  orderId: string;
  violationNumber: string;
  amountFen: number;
}

/** The authority's signed statement about an order. */
export type OrderReport = {orderId: string} & (
  | {status: 'unknown' | 'open' | 'pending' | 'failed' | 'closed'}
  | {status: 'paid'; amountFen: number; paymentRef: string}
);

/** The three calls refuse with `service_busy` unless they get a signed answer. */
export interface PaymentGateway {
  /** Idempotent for one `orderId`. */
  createOrder(order: OrderRequest): Promise<PaymentPage>;
  queryOrder(orderId: string): Promise<OrderReport>;
  /** Closes the order unless a payment has begun, and reports its status. */
  closeOrder(orderId: string): Promise<OrderReport>;
  /** Refuses with `signature_invalid` unless the authority signed `body`. */
  verifyConfirmation(body: string, signature: string): OrderReport;
}
