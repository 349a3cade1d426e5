import express, {Router, type RequestHandler} from 'express';
import {generateToken} from '../../server/src/features/common/secrets';
import type {
  OrderReport,
  OrderRequest,
} from '../../server/src/features/payments/paymentGateway';
import {
  SIGNATURE_HEADER,
  signMessage,
  type PaymentCall,
} from '../../server/src/gateways/paymentProtocol';
import {postToGateway} from '../../server/src/gateways/postToGateway';
import type {PaymentSettings} from '../../server/src/settings';
import {renderPaymentPage} from './paymentPage';

const BASE_PATH = '/dev/payment-authority';
export const PENDING_DURATION_MS = 30_000;

type OrderMessage = OrderRequest & {confirmationUrl: string; returnUrl: string};
type Order = OrderMessage & {status: OrderReport['status']; changedAt: Date};

export interface PaymentAuthority {
  router: Router;
  /** Point the production client at this stand-in. */
  settings: PaymentSettings;
  /** While true, calls are received and never answered. */
  isSilent: boolean;
  getReport(orderId: string): OrderReport;
  /** Changes an order without sending a confirmation. */
  setStatus(orderId: string, status: Order['status']): void;
}

/** The authority's side of docs/gateways.md, with its orders in memory. */
export function createPaymentAuthority(
  origin: string,
  getNow: () => Date,
): PaymentAuthority {
  const key = generateToken();
  const orders = new Map<string, Order>();

  function setStatus(orderId: string, status: Order['status']): void {
    const order = orders.get(orderId);
    if (order) {
      orders.set(orderId, {...order, status, changedAt: getNow()});
    }
  }

  function getReport(orderId: string): OrderReport {
    const order = orders.get(orderId);
    if (!order) {
      return {orderId, status: 'unknown'};
    }
    const {status, amountFen, changedAt} = order;
    const hasCleared =
      status === 'pending' &&
      getNow().getTime() - changedAt.getTime() >= PENDING_DURATION_MS;
    const paymentRef = `PAY${orderId.slice(-12).toUpperCase()}`;
    return status === 'paid' || hasCleared
      ? {orderId, status: 'paid', amountFen, paymentRef}
      : {orderId, status};
  }

  function createOrder(message: OrderMessage): object {
    const {orderId} = message;
    if (!orders.has(orderId)) {
      orders.set(orderId, {...message, status: 'open', changedAt: getNow()});
    }
    return {orderId, pageUrl: `${origin}${BASE_PATH}/page/${orderId}`};
  }

  function closeOrder({orderId}: OrderMessage): OrderReport {
    const report = getReport(orderId);
    if (report.status !== 'open' && report.status !== 'unknown') {
      return report;
    }
    setStatus(orderId, 'closed');
    return {orderId, status: 'closed'};
  }

  function addCall(
    call: PaymentCall,
    createResponse: (message: OrderMessage) => object,
  ): void {
    const parseBody = express.text({type: 'application/json'});
    router.post(`${BASE_PATH}/${call}`, parseBody, (request, response) => {
      const signature = request.get(SIGNATURE_HEADER);
      if (signature !== signMessage(key, call, request.body)) {
        response.sendStatus(403);
        return;
      }
      const body = JSON.stringify(createResponse(JSON.parse(request.body)));
      if (!authority.isSilent) {
        response
          .set(SIGNATURE_HEADER, signMessage(key, `${call}-response`, body))
          .type('json')
          .send(body);
      }
    });
  }

  async function sendConfirmation(order: Order): Promise<void> {
    const body = JSON.stringify(getReport(order.orderId));
    await postToGateway(order.confirmationUrl, body, {
      [SIGNATURE_HEADER]: signMessage(key, 'confirmation', body),
    });
  }

  const handlePage: RequestHandler<{id: string}> = async (
    request,
    response,
  ) => {
    const order = orders.get(request.params.id);
    if (!order) {
      response.sendStatus(404);
    } else if (order.status !== 'open') {
      response.redirect(303, order.returnUrl);
    } else if (request.method === 'POST') {
      setStatus(order.orderId, request.body.status);
      await sendConfirmation(order);
      response.redirect(303, order.returnUrl);
    } else {
      response.send(renderPaymentPage(order));
    }
  };

  const router = Router();
  router.all(`${BASE_PATH}/page/:id`, express.urlencoded(), handlePage);
  addCall('order', createOrder);
  addCall('status', ({orderId}) => getReport(orderId));
  addCall('close', closeOrder);

  const settings = {
    PUBLIC_ORIGIN: origin,
    PAYMENT_GATEWAY_URL: origin + BASE_PATH,
    PAYMENT_GATEWAY_KEY: key,
  };
  const authority = {router, settings, isSilent: false, getReport, setStatus};
  return authority;
}
