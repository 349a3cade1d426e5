import supertest from 'supertest';
import {RATE_LIMITS} from '@lutong/contract';
import {serverSettingsSchema} from '../../server/src/settings';
import {buildEndpointPath} from '../support/apiClient';
import {buildPerson} from '../support/factories';
import {startAppVariant} from './support/appVariant';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

/** Whether two `X-Forwarded-For` values count against one address limit. */
async function isLimitShared(trustedProxies, firstHeader, secondHeader) {
  const {origin} = await startAppVariant(server, {trustedProxies});
  const requestCode = header =>
    supertest(origin)
      .post(buildEndpointPath('requestCode'))
      .set('x-forwarded-for', header)
      .send(buildPerson());
  await server.db('rate_limit_counters').delete();
  await requestCode(firstHeader).expect(200);
  await server
    .db('rate_limit_counters')
    .update({count: RATE_LIMITS.codesPerAddress.maxCount});
  return (await requestCode(secondHeader)).status === 429;
}

test.each([undefined, '', '192.0.2.0/24'])(
  'with TRUSTED_PROXIES %p, a header from loopback is ignored',
  async trustedProxies => {
    expect(
      await isLimitShared(trustedProxies, '203.0.113.1', '203.0.113.2'),
    ).toBe(true);
  },
);

describe('behind a trusted proxy', () => {
  test.each([
    ['203.0.113.1', '203.0.113.2'],
    ['::ffff:203.0.113.1', '::ffff:203.0.113.2'],
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
    ['2001:db8::1:2:3:4:5', '2001:db8::2:2:3:4:5'],
  ])('%s and %s have separate limits', async (first, second) => {
    expect(await isLimitShared('loopback', first, second)).toBe(false);
  });

  test('an address that the client prepends is ignored', async () => {
    expect(
      await isLimitShared(
        'loopback',
        '203.0.113.1',
        '198.51.100.9, 203.0.113.1',
      ),
    ).toBe(true);
  });

  test("the addresses of one subscriber's IPv6 network share a limit", async () => {
    expect(
      await isLimitShared('loopback', '2001:db8::1', '2001:0DB8:0:0:a:b:c:d'),
    ).toBe(true);
  });

  test("the desk's cookie is Secure over HTTPS", async () => {
    const {origin} = await startAppVariant(server, {
      trustedProxies: 'loopback',
    });
    const {headers} = await supertest(origin)
      .get('/desk/sign-in')
      .set('x-forwarded-proto', 'https');
    expect(headers['set-cookie'][0]).toContain('; Secure');
  });
});

test.each([
  ['', true],
  ['loopback, 192.0.2.0/24,2001:db8::1', true],
  ['true', false],
  ['1', false],
  ['proxy.example', false],
  ['0.0.0.0/0', false],
])('TRUSTED_PROXIES %p is accepted: %s', (value, expected) => {
  expect(
    serverSettingsSchema.shape.TRUSTED_PROXIES.safeParse(value).success,
  ).toBe(expected);
});
