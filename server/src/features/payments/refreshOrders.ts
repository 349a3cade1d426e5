import {setTimeout} from 'node:timers/promises';
import type {Knex} from 'knex';
import {HOUR_MS, PAGE_SIZE} from '@lutong/contract';
import type {PaymentOrderRow} from '../../db/rows/payments';
import type {ViolationRow} from '../../db/rows/registry';
import type {Context, Services} from '../common/context';
import {applyReport} from './applyReport';
import {FEN_PER_YUAN, type PaymentGateway} from './paymentGateway';

const ORDER_LIFETIME_MS = HOUR_MS;
const REFRESH_TIMEOUT_MS = 2000;
const BATCH_SIZE = 8;

type UnsettledOrder = PaymentOrderRow & Pick<ViolationRow, 'state' | 'fine'>;
type OrderFilter = Partial<Pick<PaymentOrderRow, 'person_id' | 'violation_id'>>;

function selectUnsettledOrders({db}: Context): Knex.QueryBuilder {
  return db('payment_orders')
    .join('violations', 'violations.id', 'violation_id')
    .whereIn('status', ['open', 'pending', 'mismatched'])
    .select('payment_orders.*', 'state', 'fine');
}

function isObsolete(order: UnsettledOrder, now: Date): boolean {
  return (
    order.state === 'paid' ||
    order.amount_fen !== order.fine * FEN_PER_YUAN ||
    now.getTime() - order.opened_at.getTime() > ORDER_LIFETIME_MS
  );
}

async function refreshOrder(
  context: Context,
  gateway: PaymentGateway,
  order: UnsettledOrder,
): Promise<void> {
  const report = isObsolete(order, context.now)
    ? await gateway.closeOrder(order.id)
    : await gateway.queryOrder(order.id);
  if (report.status !== order.status) {
    await applyReport(context, report);
  }
}

/** Re-queries the unsettled orders that match `filter`, and closes obsolete ones. */
export async function refreshOrders(
  context: Context,
  gateway: PaymentGateway,
  filter: OrderFilter,
): Promise<void> {
  const orders: UnsettledOrder[] = await selectUnsettledOrders(context)
    .where(filter)
    .orderBy('opened_at', 'desc')
    .limit(PAGE_SIZE);
  await Promise.all(orders.map(order => refreshOrder(context, gateway, order)));
}

/**
 * Never rejects, and returns within `REFRESH_TIMEOUT_MS`, so that reads work
 * without the gateway. An answer that arrives later is still applied.
 */
export async function tryRefreshOrders(
  context: Context,
  {paymentGateway, logger}: Services,
  filter: OrderFilter,
): Promise<void> {
  const timer = new AbortController();
  await Promise.race([
    refreshOrders(context, paymentGateway, filter).catch(error =>
      logger.warn({error}, 'payment status query failed'),
    ),
    setTimeout(REFRESH_TIMEOUT_MS, undefined, {signal: timer.signal}),
  ]);
  timer.abort();
}

/** For the daily job. `context.db` must not be a transaction. */
export async function refreshAllOrders(
  context: Context,
  gateway: PaymentGateway,
): Promise<{refreshedCount: number; failedCount: number}> {
  const counts = {refreshedCount: 0, failedCount: 0};
  let lastSequence: string | undefined = '0';
  while (lastSequence !== undefined) {
    const orders: UnsettledOrder[] = await selectUnsettledOrders(context)
      .where('sequence', '>', lastSequence)
      .orderBy('sequence')
      .limit(BATCH_SIZE);
    const results = await Promise.allSettled(
      orders.map(order => refreshOrder(context, gateway, order)),
    );
    const failures = results.filter(({status}) => status === 'rejected');
    counts.failedCount += failures.length;
    counts.refreshedCount += orders.length - failures.length;
    const isGatewayDown = failures.length === BATCH_SIZE;
    lastSequence = isGatewayDown ? undefined : orders.at(-1)?.sequence;
  }
  return counts;
}
