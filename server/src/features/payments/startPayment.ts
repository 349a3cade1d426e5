import {findPaymentRefusal, type PaymentPage} from '@lutong/contract';
import {queryRows} from '../../db/sql';
import type {AccountContext} from '../common/context';
import {Refusal} from '../common/refusal';
import {runInTransaction} from '../common/transaction';
import {
  getVisibleViolation,
  loadViolationDetail,
  lockViolation,
} from '../violations/violationRecord';
import {
  FEN_PER_YUAN,
  type OrderRequest,
  type PaymentGateway,
} from './paymentGateway';
import {refreshOrders} from './refreshOrders';

/** Reuses the violation's open order, or inserts one. */
async function reserveOrder(
  context: AccountContext,
  violationId: string,
): Promise<OrderRequest> {
  const {db, now, account} = context;
  const row = await lockViolation(context, violationId);
  const refusal = findPaymentRefusal(await loadViolationDetail(context, row));
  if (refusal) {
    throw new Refusal(refusal);
  }
  const amountFen = row.fine * FEN_PER_YUAN;
  const [order] = await queryRows<{id: string}>(
    db,
    `insert into payment_orders as stored
       (violation_id, person_id, amount_fen, status, opened_at, updated_at)
     values (:violationId, :personId, :amountFen, 'open', :now, :now)
     on conflict (violation_id) where status in ('open', 'pending')
       do update set opened_at = :now where stored.amount_fen = :amountFen
     returning id`,
    {violationId, personId: account.personId, amountFen, now},
  );
  if (!order) {
    // An import changed the fine just now. A retry closes the old order first.
    throw new Refusal('service_busy');
  }
  return {orderId: order.id, violationNumber: row.number, amountFen};
}

/**
 * The order is committed before the authority hears of it, so a retry sends
 * the same order and no transaction waits on the gateway. There is no region
 * gate: a handled fine can always be paid.
 */
export async function startPayment(
  context: AccountContext,
  gateway: PaymentGateway,
  violationId: string,
): Promise<PaymentPage> {
  await getVisibleViolation(context, violationId);
  await refreshOrders(context, gateway, {violation_id: violationId});
  const order = await runInTransaction(context, transaction =>
    reserveOrder(transaction, violationId),
  );
  return gateway.createOrder(order);
}
