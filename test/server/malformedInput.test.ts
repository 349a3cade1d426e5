import {API_BASE_PATH, ENDPOINTS} from '@lutong/contract';
import {
  CONFIRMATION_PATH,
  SIGNATURE_HEADER,
  signMessage,
} from '../../server/src/gateways/paymentProtocol';
import {buildEndpointPath} from '../support/apiClient';
import {createUser} from '../support/factories';
import {createRecordOwner} from '../support/recordOwner';
import {listEndpointNames, listValidRequests} from '../support/validRequests';
import {dumpDatabase} from './support/dumpDatabase';
import {
  MALFORMED_BODIES,
  MALFORMED_JSON_VALUES,
  MALFORMED_TEXTS,
} from './support/malformedValues';
import {setUpServer} from './support/setUpServer';

const VALUES_BY_PART = {
  params: MALFORMED_TEXTS.filter(text => text !== ''),
  query: MALFORMED_TEXTS,
  body: MALFORMED_JSON_VALUES,
};
const NAMES_WITH_FIELDS = listEndpointNames(
  ({params, query, body}) => params || query || body,
);

const server = setUpServer();
let owner;

beforeAll(async () => {
  owner = await createRecordOwner(server);
});

/** Each valid request of `name` with one field replaced, and whether its schema accepts that. */
function* mutateRequests(name) {
  for (const request of listValidRequests(name, owner)) {
    for (const [part, values] of Object.entries(VALUES_BY_PART)) {
      const schema = ENDPOINTS[name][part];
      for (const field of Object.keys({...schema?.shape, ...request[part]})) {
        for (const value of values) {
          const input = {...request[part], [field]: value};
          yield {
            request: {...request, [part]: input},
            isValid: schema.safeParse(input).success,
          };
        }
      }
    }
  }
}

async function sendRawRequest(
  path,
  {headers, ...options},
  token = owner.token,
) {
  const response = await fetch(server.origin + path, {
    method: 'POST',
    ...options,
    headers: {...headers, authorization: `Bearer ${token}`},
  });
  return {status: response.status, body: await response.json()};
}

async function expectRefusalsWithoutWrites(inputs, sendInput) {
  const expected = await dumpDatabase(server.db);
  expect(inputs).not.toHaveLength(0);
  for (const input of inputs) {
    const {status} = await sendInput(input);
    expect({input, statusClass: Math.floor(status / 100)}).toEqual({
      input,
      statusClass: 4,
    });
  }
  expect(await dumpDatabase(server.db)).toEqual(expected);
}

test.each(NAMES_WITH_FIELDS)(
  '%s refuses invalid fields and writes nothing',
  name =>
    expectRefusalsWithoutWrites(
      [...mutateRequests(name)].filter(({isValid}) => !isValid),
      ({request}) => owner.call(name, request),
    ),
);

test.each(listEndpointNames(({body, upload}) => body || upload))(
  '%s refuses unreadable bodies and writes nothing',
  async name => {
    const [{params}] = listValidRequests(name, owner);
    const {token} =
      name === 'uploadFacePhoto'
        ? await createUser(server, {verification: 'rejected'})
        : owner;
    const method = ENDPOINTS[name].method.toUpperCase();
    await expectRefusalsWithoutWrites(MALFORMED_BODIES, options =>
      sendRawRequest(
        buildEndpointPath(name, params),
        {...options, method},
        token,
      ),
    );
  },
);

test('malformed paths and repeated query fields are refused', () =>
  expectRefusalsWithoutWrites(
    [
      '/vehicles/%E0%A4%A',
      '/%00',
      '/locations?region=110000&region=110000',
      '/reminders?after=1&after=2',
    ],
    path => sendRawRequest(API_BASE_PATH + path, {method: 'GET'}),
  ));

test('an oversized idempotency key is refused', () =>
  expectRefusalsWithoutWrites(
    listEndpointNames(({businessWrite}) => businessWrite),
    name =>
      owner.call(name, {
        ...listValidRequests(name, owner)[0],
        idempotencyKey: 'k'.repeat(4000),
      }),
  ));

describe('a payment confirmation', () => {
  test('with an unreadable body is refused and writes nothing', () =>
    expectRefusalsWithoutWrites(MALFORMED_BODIES, options =>
      sendRawRequest(CONFIRMATION_PATH, options),
    ));

  test.each(['orderId', 'status', 'amountFen', 'paymentRef'])(
    'signed with an invalid %s is refused and writes nothing',
    field => {
      const report = {
        orderId: owner.orderId,
        status: 'paid',
        amountFen: 20_000,
        paymentRef: 'PAY1',
      };
      const key = server.paymentAuthority.settings.PAYMENT_GATEWAY_KEY;
      // Letters, digits and hyphens would make a valid paymentRef.
      const values = MALFORMED_JSON_VALUES.filter(
        value => typeof value !== 'string' || /[^\w-]/.test(value),
      );
      return expectRefusalsWithoutWrites(values, value => {
        const body = JSON.stringify({...report, [field]: value});
        return sendRawRequest(CONFIRMATION_PATH, {
          body,
          headers: {[SIGNATURE_HEADER]: signMessage(key, 'confirmation', body)},
        });
      });
    },
  );
});

// Last, because these requests may succeed and change the owner's records.
test('extreme values that the schemas accept cause no 5xx', async () => {
  const failures = [];
  let requestCount = 0;
  for (const name of NAMES_WITH_FIELDS) {
    for (const {request} of [...mutateRequests(name)].filter(
      ({isValid}) => isValid,
    )) {
      requestCount += 1;
      if ((await owner.call(name, request)).status >= 500) {
        failures.push({name, request});
      }
    }
  }
  expect(failures).toEqual([]);
  expect(requestCount).toBeGreaterThan(0);
});
