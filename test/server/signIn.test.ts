import {DAY_MS, MINUTE_MS, RATE_LIMITS} from '@lutong/contract';
import {consumeRateLimit} from '../../server/src/features/common/rateLimits';
import {Refusal} from '../../server/src/features/common/refusal';
import {buildPerson, createUser} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

function requestCode(phone: string) {
  return server.call('requestCode', {body: {phone}});
}

async function startSignIn({phone} = buildPerson()) {
  await requestCode(phone);
  const code = server.getLatestCode(phone);
  return {
    phone,
    wrongCode: code === '000000' ? '111111' : '000000',
    verifyCode: (changes = {}) =>
      server.call('verifyCode', {body: {phone, code, ...changes}}),
  };
}

describe('a code', () => {
  test('gives a new number a token that can only register', async () => {
    const {body} = await (await startSignIn()).verifyCode();
    expect(body.user).toBeNull();
    expect(await server.call('getHome', {token: body.token})).toMatchObject({
      status: 403,
      body: {code: 'registration_required'},
    });
  });

  test('works once', async () => {
    const {verifyCode} = await startSignIn();
    const responses = await Promise.all([verifyCode(), verifyCode()]);
    expect(responses.map(({status}) => status).sort()).toEqual([200, 422]);
  });

  test('expires after 10 minutes', async () => {
    const {verifyCode} = await startSignIn();
    server.advanceTime(10 * MINUTE_MS);
    expect((await verifyCode()).body.code).toBe('code_expired');
  });

  test('allows five tries, simultaneous ones included', async () => {
    const {verifyCode, wrongCode} = await startSignIn();
    const responses = await Promise.all(
      Array.from({length: 8}, () => verifyCode({code: wrongCode})),
    );
    expect(
      responses.filter(({body}) => body.code === 'code_incorrect'),
    ).toHaveLength(5);
    expect((await verifyCode()).status).toBe(429);
  });

  test('can be resent after 60 seconds', async () => {
    const {phone} = await startSignIn();
    server.advanceTime(59_000);
    expect((await requestCode(phone)).body.code).toBe('code_resend_too_soon');
    server.advanceTime(1000);
    expect((await requestCode(phone)).status).toBe(200);
  });

  test('is sent once for simultaneous requests', async () => {
    const {phone} = buildPerson();
    await Promise.all([1, 2, 3].map(() => requestCode(phone)));
    expect(
      server.inbox.messages.filter(message => message.phone === phone),
    ).toHaveLength(1);
  });

  test('is sent at most ten times a day', async () => {
    const {phone} = buildPerson();
    const statuses = [];
    for (let attempt = 0; attempt < 11; attempt += 1) {
      statuses.push((await requestCode(phone)).status);
      server.advanceTime(MINUTE_MS);
    }
    expect(statuses).toEqual([...Array(10).fill(200), 429]);
  });

  test('is limited for each address', async () => {
    server.advanceTime(DAY_MS);
    await consumeRateLimit(server.getContext(), 'codesPerAddress', '127.0.0.1');
    await server
      .db('rate_limit_counters')
      .where('window_end', '>', server.getContext().now)
      .update({count: RATE_LIMITS.codesPerAddress.maxCount});
    expect((await requestCode(buildPerson().phone)).body.code).toBe(
      'rate_limited',
    );
  });

  test('can be requested again at once after a gateway failure', async () => {
    const {phone} = buildPerson();
    jest
      .spyOn(server.inbox, 'sendCode')
      .mockRejectedValueOnce(new Refusal('service_busy'));
    expect((await requestCode(phone)).status).toBe(503);
    expect((await requestCode(phone)).status).toBe(200);
  });
});

describe('a session', () => {
  test('lasts 30 days from its last use', async () => {
    const user = await createUser(server);
    const statuses = [];
    for (const idleDays of [29, 29, 30]) {
      server.advanceTime(idleDays * DAY_MS);
      statuses.push((await user.call('getHome')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('ends at sign-out', async () => {
    const user = await createUser(server);
    await user.call('signOut');
    expect((await user.call('getHome')).status).toBe(401);
  });
});

describe('a dormant account', () => {
  async function returnAfter(idleDays: number) {
    const user = await createUser(server);
    server.advanceTime(idleDays * DAY_MS);
    return {user, ...(await startSignIn(user))};
  }

  test('is one unused for 90 days, not 89', async () => {
    expect((await (await returnAfter(89)).verifyCode()).status).toBe(200);
    expect((await (await returnAfter(90)).verifyCode()).body.code).toBe(
      'id_number_required',
    );
  });

  test('opens with its ID number', async () => {
    const {user, verifyCode} = await returnAfter(90);
    expect((await verifyCode({idNumber: user.idNumber})).body.user.id).toBe(
      user.id,
    );
  });

  test("counts wrong ID numbers among the code's five tries", async () => {
    const {user, verifyCode} = await returnAfter(90);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      expect(
        (await verifyCode({idNumber: buildPerson().idNumber})).body.code,
      ).toBe('id_number_incorrect');
    }
    expect((await verifyCode({idNumber: user.idNumber})).status).toBe(429);
  });

  test('gives up its number to a new holder', async () => {
    const {user, verifyCode} = await returnAfter(90);
    const {token} = (await verifyCode({notMyAccount: true})).body;
    const {body} = await server.call('registerAccount', {
      token,
      body: buildPerson({phone: user.phone}),
    });
    expect(body).toMatchObject({
      phone: user.phone,
      verification: 'pending_verification',
    });
    expect(
      await server.db('accounts').where({id: user.id}).pluck('phone'),
    ).toEqual([null]);
  });
});

test('an active account cannot be detached from its number', async () => {
  const user = await createUser(server);
  const {body} = await (
    await startSignIn(user)
  ).verifyCode({notMyAccount: true});
  expect(body.user.id).toBe(user.id);
});
