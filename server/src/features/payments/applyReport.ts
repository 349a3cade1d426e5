import type {PaymentStatus} from '@lutong/contract';
import type {PaymentOrderRow} from '../../db/rows/payments';
import type {ViolationRow} from '../../db/rows/registry';
import type {Context} from '../common/context';
import {requireFound} from '../common/refusal';
import {runInTransaction} from '../common/transaction';
import {lockViolation} from '../violations/violationRecord';
import {FEN_PER_YUAN, type OrderReport} from './paymentGateway';

/** Reports may arrive in any order, so each applies only from these statuses. */
const PREVIOUS_STATUSES = {
  pending: ['open'],
  failed: ['open', 'pending'],
  closed: ['open', 'pending', 'mismatched'],
};

function getNextStatus(
  order: PaymentOrderRow,
  violation: ViolationRow,
  report: OrderReport,
): PaymentStatus {
  if (
    order.status === 'paid' ||
    report.status === 'unknown' ||
    report.status === 'open'
  ) {
    return order.status;
  }
  if (report.status !== 'paid') {
    return PREVIOUS_STATUSES[report.status].includes(order.status)
      ? report.status
      : order.status;
  }
  if (violation.payment_ref !== null) {
    return 'duplicate';
  }
  const isExpectedAmount =
    report.amountFen === order.amount_fen &&
    report.amountFen === violation.fine * FEN_PER_YUAN;
  if (isExpectedAmount) {
    return 'paid';
  }
  return violation.state === 'paid' ? 'duplicate' : 'mismatched';
}

async function getOrder(
  {db}: Context,
  orderId: string,
): Promise<PaymentOrderRow> {
  return requireFound(
    await db<PaymentOrderRow>('payment_orders').where({id: orderId}).first(),
  );
}

/** The only path by which a payment sets `paid`. Returns the violation's id. */
export async function applyReport(
  context: Context,
  report: OrderReport,
): Promise<string> {
  const {violation_id: violationId} = await getOrder(context, report.orderId);
  await runInTransaction(context, async transaction => {
    const {db, now} = transaction;
    const violation = await lockViolation(transaction, violationId);
    // Read again under the lock, which every change to an order holds.
    const order = await getOrder(transaction, report.orderId);
    const status = getNextStatus(order, violation, report);
    if (status === order.status) {
      return;
    }
    const receipt = report.status === 'paid' ? report : undefined;
    await db('payment_orders').where({id: order.id}).update({
      status,
      paid_amount_fen: receipt?.amountFen,
      payment_ref: receipt?.paymentRef,
      updated_at: now,
    });
    if (status === 'paid') {
      await db('violations').where({id: violationId}).update({
        state: 'paid',
        payment_ref: receipt?.paymentRef,
        updated_at: now,
      });
    }
  });
  return violationId;
}
