import {randomUUID} from 'node:crypto';
import {HOUR_MS} from '@lutong/contract';
import {SHENZHEN} from '../../dev/sampleData/regions';
import {refreshAllOrders} from '../../server/src/features/payments/refreshOrders';
import {startPayment} from '../../server/src/features/payments/startPayment';
import {saveRegionFeatures} from '../../server/src/features/regions/regions';
import {signMessage} from '../../server/src/gateways/paymentProtocol';
import {createDriver} from '../support/violationFactories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

afterEach(() => {
  server.paymentAuthority.isSilent = false;
});

async function createHandledFine(violationColumns = {}) {
  const driver = await createDriver(server, {violationColumns});
  await driver.handleViolation();
  return driver;
}

async function openOrder(driver) {
  return (await driver.startPayment()).body.pageUrl.split('/').at(-1);
}

async function createOpenOrder() {
  const driver = await createHandledFine();
  return {driver, orderId: await openOrder(driver)};
}

function listOrderStatuses(driver) {
  return server
    .db('payment_orders')
    .where({violation_id: driver.violation.id})
    .orderBy('sequence')
    .pluck('status');
}

function signAsAuthority(body: string, type = 'confirmation') {
  return signMessage(
    server.paymentAuthority.settings.PAYMENT_GATEWAY_KEY,
    type,
    body,
  );
}

async function sendConfirmation(report, createSignature = signAsAuthority) {
  const body = JSON.stringify({
    status: 'paid',
    amountFen: 20_000,
    paymentRef: 'REF-1',
    ...report,
  });
  const response = await fetch(`${server.origin}/payments/confirmation`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'lutong-signature': createSignature(body),
    },
    body,
  });
  return response.status;
}

describe('starting a payment', () => {
  test.each([
    [{state: 'unhandled'}, 'violation_not_handled'],
    [{state: 'paid'}, 'nothing_to_pay'],
    [{state: 'handled_unpaid', fine: 0}, 'nothing_to_pay'],
  ])('is refused for %j', async (violationColumns, expectedCode) => {
    const driver = await createDriver(server, {violationColumns});
    expect((await driver.startPayment()).body.code).toBe(expectedCode);
  });

  test('works for a violation that an office handled', async () => {
    const driver = await createDriver(server, {
      violationColumns: {state: 'handled_unpaid'},
    });
    expect((await driver.startPayment()).status).toBe(200);
  });

  test('works after the region is switched off', async () => {
    const driver = await createHandledFine({region: SHENZHEN});
    await saveRegionFeatures(server.getContext(), [
      {region: SHENZHEN, feature: 'violations', enabled: false},
    ]);
    expect((await driver.startPayment()).status).toBe(200);
  });

  test('concurrent requests share one order', async () => {
    const driver = await createHandledFine();
    const orderIds = await Promise.all(
      Array.from({length: 5}, () => openOrder(driver)),
    );
    expect(new Set(orderIds).size).toBe(1);
  });

  test.each([
    ['pending', 'payment_pending'],
    ['paid', 'nothing_to_pay'],
  ])(
    'is refused when the order is %s and its confirmation was lost',
    async (status, expectedCode) => {
      const {driver, orderId} = await createOpenOrder();
      server.paymentAuthority.setStatus(orderId, status);
      expect((await driver.startPayment()).body.code).toBe(expectedCode);
    },
  );

  test('opens a new order after a failed one', async () => {
    const {driver, orderId} = await createOpenOrder();
    server.paymentAuthority.setStatus(orderId, 'failed');
    await driver.startPayment();
    expect(await listOrderStatuses(driver)).toEqual(['failed', 'open']);
  });

  test('holds no transaction while it calls the gateway', async () => {
    const {driver} = await createOpenOrder();
    const transactionsByCall = [];
    async function recordTransactions(orderId) {
      transactionsByCall.push(
        await server
          .db('pg_stat_activity')
          .where({state: 'idle in transaction'})
          .whereRaw('datname = current_database()'),
      );
      return {orderId, status: 'open'};
    }
    const gateway = {
      queryOrder: recordTransactions,
      createOrder: recordTransactions,
    };
    await startPayment(driver.getContext(), gateway, driver.violation.id);
    expect(transactionsByCall).toEqual([[], []]);
  });
});

describe('confirmations', () => {
  test('a signed confirmation sets paid', async () => {
    const {driver, orderId} = await createOpenOrder();
    expect(await sendConfirmation({orderId})).toBe(200);
    expect(await driver.getViolation()).toMatchObject({
      state: 'paid',
      paymentRef: 'REF-1',
    });
  });

  test('the return address changes nothing', async () => {
    const {driver, orderId} = await createOpenOrder();
    const {returnUrl} = (await driver.startPayment()).body;
    const response = await fetch(`${returnUrl}?orderId=${orderId}&status=paid`);
    expect(response.status).toBe(200);
    expect((await driver.getViolation()).state).toBe('handled_unpaid');
  });

  test.each([
    ['nothing', () => ''],
    ['another key', body => signMessage('another key', 'confirmation', body)],
    ['another body', body => signAsAuthority(body.replace('paid', 'failed'))],
    ['another message type', body => signAsAuthority(body, 'order')],
  ])(
    'a confirmation signed with %s is refused',
    async (_name, createSignature) => {
      const {driver, orderId} = await createOpenOrder();
      expect(await sendConfirmation({orderId}, createSignature)).toBe(403);
      expect((await driver.getViolation()).state).toBe('handled_unpaid');
    },
  );

  test('an unknown order gives 404', async () => {
    expect(await sendConfirmation({orderId: randomUUID()})).toBe(404);
  });

  test.each([
    {orderId: 'x'},
    {amountFen: 1e12},
    {amountFen: '20000'},
    {paymentRef: '\0'},
  ])('a confirmation with %j gives 400', async changes => {
    expect(await sendConfirmation({orderId: randomUUID(), ...changes})).toBe(
      400,
    );
  });

  test('repeated confirmations are acknowledged and count once', async () => {
    const {driver, orderId} = await createOpenOrder();
    const statuses = await Promise.all(
      [1, 2, 3].map(() => sendConfirmation({orderId})),
    );
    expect(statuses).toEqual([200, 200, 200]);
    expect(await listOrderStatuses(driver)).toEqual(['paid']);
  });

  test.each([
    ['pending', 'paid'],
    ['failed', 'paid'],
    ['pending', 'failed'],
  ])('a late %s does not replace %s', async (lateStatus, status) => {
    const {driver, orderId} = await createOpenOrder();
    await sendConfirmation({orderId, status});
    await sendConfirmation({orderId, status: lateStatus});
    expect(await listOrderStatuses(driver)).toEqual([status]);
  });

  test('a late success pays the fine and closes the replacement order', async () => {
    const {driver, orderId} = await createOpenOrder();
    await sendConfirmation({orderId, status: 'failed'});
    const replacementId = await openOrder(driver);
    await sendConfirmation({orderId});
    expect(server.paymentAuthority.getReport(replacementId).status).toBe(
      'closed',
    );
    expect((await driver.getViolation()).state).toBe('paid');
  });

  test('a second payment is recorded as a duplicate', async () => {
    const {driver, orderId} = await createOpenOrder();
    await sendConfirmation({orderId, status: 'failed'});
    await sendConfirmation({orderId: await openOrder(driver)});
    await sendConfirmation({orderId, paymentRef: 'REF-2'});
    expect(await listOrderStatuses(driver)).toEqual(['duplicate', 'paid']);
    expect((await driver.getViolation()).paymentRef).toBe('REF-1');
  });

  test.each([200, 19_999, 20_001])(
    '%i fen does not pay a ¥200 fine',
    async amountFen => {
      const {driver, orderId} = await createOpenOrder();
      await sendConfirmation({orderId, amountFen});
      expect(await driver.getViolation()).toMatchObject({
        state: 'handled_unpaid',
        paymentStatus: 'mismatched',
      });
    },
  );

  test('a wrong amount blocks another payment until it is refunded', async () => {
    const {driver, orderId} = await createOpenOrder();
    await sendConfirmation({orderId, amountFen: 100});
    expect((await driver.startPayment()).body.code).toBe('payment_mismatched');
    await sendConfirmation({orderId, status: 'closed'});
    expect((await driver.startPayment()).status).toBe(200);
  });
});

describe('status queries', () => {
  test('a pending payment leaves the violation handled_unpaid', async () => {
    const {driver, orderId} = await createOpenOrder();
    server.paymentAuthority.setStatus(orderId, 'pending');
    expect(await driver.getViolation()).toMatchObject({
      state: 'handled_unpaid',
      paymentStatus: 'pending',
    });
  });

  test('refreshing the list settles a pending payment', async () => {
    const {driver, orderId} = await createOpenOrder();
    await sendConfirmation({orderId, status: 'pending'});
    server.paymentAuthority.setStatus(orderId, 'paid');
    expect((await driver.call('listViolations')).body.items).toMatchObject([
      {state: 'paid'},
    ]);
  });

  test('refreshAllOrders settles more than one batch', async () => {
    const orderIds = [];
    for (let index = 0; index < 9; index += 1) {
      const {orderId} = await createOpenOrder();
      server.paymentAuthority.setStatus(orderId, 'paid');
      orderIds.push(orderId);
    }
    await refreshAllOrders(server.getContext(), server.paymentGateway);
    expect(
      await server.db('payment_orders').whereIn('id', orderIds).pluck('status'),
    ).toEqual(Array(9).fill('paid'));
  });

  test('an order abandoned for over an hour is closed', async () => {
    const {driver} = await createOpenOrder();
    server.advanceTime(HOUR_MS + 1);
    expect((await driver.getViolation()).paymentStatus).toBe('closed');
  });
});

describe('an import while an order is live', () => {
  test('a changed fine gets a new order for the new amount', async () => {
    const {driver} = await createOpenOrder();
    await driver.reimportViolation({fine: 150});
    server.paymentAuthority.setStatus(await openOrder(driver), 'paid');
    expect((await driver.getViolation()).state).toBe('paid');
    expect(await listOrderStatuses(driver)).toEqual(['closed', 'paid']);
  });

  test('paying the old amount does not pay the changed fine', async () => {
    const {driver, orderId} = await createOpenOrder();
    await driver.reimportViolation({fine: 500});
    await sendConfirmation({orderId});
    expect((await driver.getViolation()).state).toBe('handled_unpaid');
  });

  test('a fine paid at an office closes the order', async () => {
    const {driver, orderId} = await createOpenOrder();
    await driver.reimportViolation({state: 'paid'});
    await driver.getViolation();
    expect(server.paymentAuthority.getReport(orderId).status).toBe('closed');
  });
});

describe('a silent gateway', () => {
  test('leaves the list readable', async () => {
    const {driver} = await createOpenOrder();
    server.paymentAuthority.isSilent = true;
    const logCount = server.logLines.length;
    const {body} = await driver.call('listViolations');
    expect(body.items).toMatchObject([{state: 'handled_unpaid'}]);
    // The list arrived before the gateway call had even timed out.
    expect(server.logLines.slice(logCount).join()).not.toContain('failed');
  });

  test('gives 503 on starting, and the retry uses the same order', async () => {
    const driver = await createHandledFine();
    server.paymentAuthority.isSilent = true;
    expect((await driver.startPayment()).status).toBe(503);
    server.paymentAuthority.isSilent = false;
    expect((await driver.startPayment()).status).toBe(200);
    expect(await listOrderStatuses(driver)).toEqual(['open']);
  });
});
