import {EventEmitter, once} from 'node:events';
import supertest from 'supertest';
import {ENDPOINT_NAMES, SERVER_TIMEOUT_MS} from '@lutong/contract';
import {createRequestPool} from '../../server/src/db/connection';
import {createPaymentClient} from '../../server/src/gateways/paymentClient';
import {createSmsGateway} from '../../server/src/gateways/smsGateway';
import {startDatabaseRelay} from '../support/databaseRelay';
import {buildPerson} from '../support/factories';
import {createRecordOwner} from '../support/recordOwner';
import {listValidRequests} from '../support/validRequests';
import {serveDuringTest, startAppVariant} from './support/appVariant';
import {countConnections} from './support/locks';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();
let owner;

beforeAll(async () => {
  owner = await createRecordOwner(server);
});

afterEach(() => jest.restoreAllMocks());

function callAsOwner(app, name, changes = {}) {
  const [request] = listValidRequests(name, owner);
  return app.call(name, {...request, token: owner.token, ...changes});
}

describe('with the database behind a relay', () => {
  let relay;
  let pool;
  let app;

  beforeEach(async () => {
    relay = await startDatabaseRelay(server.databaseUrl);
    pool = createRequestPool(relay.databaseUrl);
    app = await startAppVariant(server, {db: pool});
  });

  afterEach(async () => {
    await pool.destroy();
    await relay.close();
  });

  async function getStatus(path) {
    return (await supertest(app.origin).get(path)).status;
  }

  test('every endpoint gives 503 while it is cut off', async () => {
    relay.setMode('cut');
    for (const name of ENDPOINT_NAMES) {
      const {status, body} = await callAsOwner(app, name);
      expect([name, status, body.code]).toEqual([name, 503, 'service_busy']);
    }
  });

  test('the desk gives 503 while it is cut off', async () => {
    relay.setMode('cut');
    expect(await getStatus('/desk/identity')).toBe(503);
  });

  test('the server stays live while it is cut off', async () => {
    relay.setMode('cut');
    expect(await getStatus('/health/live')).toBe(200);
  });

  test('readiness follows the connection', async () => {
    const statuses = [];
    for (const mode of ['forward', 'cut', 'forward']) {
      relay.setMode(mode);
      statuses.push(await getStatus('/health/ready'));
    }
    expect(statuses).toEqual([200, 503, 200]);
  });

  test('a commit whose reply is lost gives 503, and the retry replays it', async () => {
    const request = {body: {}, idempotencyKey: 'key-1'};
    relay.setMode('drop_commit_replies');
    expect(
      (await callAsOwner(app, 'refreshPlateCandidates', request)).status,
    ).toBe(503);
    relay.setMode('forward');
    const committed = await owner.getPick();
    expect(committed.refreshesLeft).toBe(9);
    expect(
      (await callAsOwner(app, 'refreshPlateCandidates', request)).body,
    ).toEqual(committed);
  });
});

describe.each([
  ['SMS', 'requestCode'],
  ['payment', 'startPayment'],
])('a silent %s gateway', (_gateway, name) => {
  /** Returns once the gateway has the call. `expireCall` fires the call's timeout. */
  async function startUnansweredCall() {
    const timeout = new AbortController();
    const timeoutSpy = jest
      .spyOn(AbortSignal, 'timeout')
      .mockReturnValue(timeout.signal);
    const gateway = new EventEmitter();
    const url = await serveDuringTest(() => gateway.emit('call'));
    const app = await startAppVariant(server, {
      codeSender: createSmsGateway(url, 'token'),
      paymentGateway: createPaymentClient({
        ...server.paymentAuthority.settings,
        PAYMENT_GATEWAY_URL: url,
      }),
    });
    const response = callAsOwner(app, name);
    await once(gateway, 'call');
    function expireCall() {
      timeout.abort();
      return response;
    }
    return {expireCall, timeoutMs: timeoutSpy.mock.calls[0][0]};
  }

  test('gives 503 before the server timeout', async () => {
    const {expireCall, timeoutMs} = await startUnansweredCall();
    expect(await expireCall()).toMatchObject({
      status: 503,
      body: {code: 'service_busy'},
    });
    expect(timeoutMs).toBeLessThan(SERVER_TIMEOUT_MS);
  });

  test('holds no transaction open', async () => {
    const {expireCall} = await startUnansweredCall();
    const transactionCount = await countConnections(server, {
      state: 'idle in transaction',
    });
    await expireCall();
    expect(transactionCount).toBe(0);
  });
});

test('a handler that never ends gives 503 at the server timeout', async () => {
  const sender = new EventEmitter();
  const app = await startAppVariant(server, {
    codeSender: {sendCode: () => new Promise(() => sender.emit('call'))},
  });
  const timerSpy = jest.spyOn(global, 'setTimeout');
  const response = app.call('requestCode', {body: buildPerson()});
  await once(sender, 'call');
  const [fireTimeout] = timerSpy.mock.calls.find(
    ([, delayMs]) => delayMs === SERVER_TIMEOUT_MS,
  );
  fireTimeout();
  expect(await response).toMatchObject({
    status: 503,
    body: {code: 'service_busy'},
  });
});
