import {randomUUID} from 'node:crypto';
import {createPaymentClient} from '../../server/src/gateways/paymentClient';
import {signMessage} from '../../server/src/gateways/paymentProtocol';
import {startHttpServer} from '../../server/src/httpServer';

const KEY = 'example-key';
const ORDER_ID = '3f2b6c1e-8a47-4d90-b5e3-7c1a9d0e2f64';
const PAID_REPORT = {
  orderId: ORDER_ID,
  status: 'paid',
  amountFen: 20_000,
  paymentRef: 'REF-1',
};

let gateway;
afterEach(() => gateway?.close().then(() => (gateway = undefined)));

/** A client whose gateway answers every call with `message`. */
async function createClient(type, message, key = KEY) {
  const body = JSON.stringify(message);
  gateway = await startHttpServer(
    (_request, response) =>
      response
        .setHeader('lutong-signature', signMessage(key, type, body))
        .end(body),
    0,
    '127.0.0.1',
  );
  return createPaymentClient({
    PUBLIC_ORIGIN: 'https://lutong.example',
    PAYMENT_GATEWAY_URL: `http://127.0.0.1:${gateway.port}`,
    PAYMENT_GATEWAY_KEY: KEY,
  });
}

test("the signature equals OpenSSL's for the example in docs/gateways.md", () => {
  expect(signMessage(KEY, 'status', `{"orderId":"${ORDER_ID}"}`)).toBe(
    'aea2d26ce8b859d077ea3240b4a252ad7371a4e2a2716bb5b67ff3a032c58c59',
  );
});

test('a signed status answer is returned', async () => {
  const client = await createClient('status-response', PAID_REPORT);
  expect(await client.queryOrder(ORDER_ID)).toEqual(PAID_REPORT);
});

test('a status answer under another key is refused', async () => {
  const client = await createClient('status-response', PAID_REPORT, 'other');
  await expect(client.queryOrder(ORDER_ID)).rejects.toMatchObject({
    status: 503,
  });
});

test('a status answer about another order is refused', async () => {
  const client = await createClient('status-response', PAID_REPORT);
  await expect(client.queryOrder(randomUUID())).rejects.toMatchObject({
    status: 503,
  });
});

test('a payment page without https is refused', async () => {
  const client = await createClient('order-response', {
    orderId: ORDER_ID,
    pageUrl: 'http://pay.example/page',
  });
  await expect(client.createOrder({orderId: ORDER_ID})).rejects.toMatchObject({
    status: 503,
  });
});
