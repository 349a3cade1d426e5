import supertest from 'supertest';
import {ENDPOINT_NAMES} from '@lutong/contract';
import {createRequestPool} from '../../server/src/db/connection';
import {buildEndpointPath} from '../support/apiClient';
import {createRecordOwner} from '../support/recordOwner';
import {listValidRequests} from '../support/validRequests';
import {startAppVariant} from './support/appVariant';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();
let owner;
let personalValues: string[];

beforeAll(async () => {
  owner = await createRecordOwner(server);
  const {phone, name, idNumber, token, lookup, unlinkedVehicle} = owner;
  personalValues = [
    phone,
    name,
    idNumber,
    token,
    lookup.vin,
    unlinkedVehicle.link.plateNumber,
    '示范路',
    '116.42',
  ];
});

function expectNoPersonalData(output) {
  const text = JSON.stringify(output);
  expect(personalValues.filter(value => text.includes(value))).toEqual([]);
}

test('successful requests log no personal data', () => {
  expect(server.logLines).not.toHaveLength(0);
  expectNoPersonalData(server.logLines);
});

describe('when every query fails with an error that quotes personal data', () => {
  let failingPool;

  beforeAll(() => {
    failingPool = createRequestPool(server.databaseUrl);
    const {client} = failingPool;
    const acquireConnection = client.acquireRawConnection.bind(client);
    // The second line imitates a stack frame, as a user's note could.
    const value = `note\n    at ${personalValues.join(' ')}\n`;
    client.acquireRawConnection = async () => {
      const connection = await acquireConnection();
      const runQuery = connection.query.bind(connection);
      connection.query = (_config, callback) =>
        runQuery('select $1::integer', [value], callback);
      return connection;
    };
  });

  afterAll(() => failingPool.destroy());

  test('no endpoint logs or returns it', async () => {
    const app = await startAppVariant(server, {db: failingPool});
    const responses = [];
    for (const name of ENDPOINT_NAMES) {
      responses.push(
        await app.call(name, {
          ...listValidRequests(name, owner).at(-1),
          token: owner.token,
        }),
      );
    }
    expect(app.logLines.map(line => JSON.parse(line))).toMatchObject(
      ENDPOINT_NAMES.map(endpoint => ({
        endpoint,
        status: 500,
        error: {code: '22P02'},
      })),
    );
    expectNoPersonalData([app.logLines, responses]);
  });

  test('the desk neither logs nor shows it', async () => {
    const app = await startAppVariant(server, {db: failingPool});
    const {text} = await supertest(app.origin).get('/desk/identity');
    expect(JSON.parse(app.logLines[0])).toMatchObject({
      endpoint: 'desk',
      status: 500,
    });
    expectNoPersonalData([app.logLines, text]);
  });
});

test('a JSON syntax error does not quote the body', async () => {
  const app = await startAppVariant(server);
  const {status, text} = await supertest(app.origin)
    .post(buildEndpointPath('requestCode'))
    .type('json')
    .send(`{"name": ${owner.name}}`);
  expect(status).toBe(400);
  expectNoPersonalData([app.logLines, text]);
});

test("a gateway's error is logged without its message", async () => {
  const app = await startAppVariant(server, {
    codeSender: {
      sendCode: phone =>
        Promise.reject(new Error(phone, {cause: new Error(phone)})),
    },
  });
  await app.call('requestCode', {body: {phone: owner.phone}});
  expect(JSON.parse(app.logLines[0]).error.frames[0]).toContain(
    'errorLogs.test.ts',
  );
  expectNoPersonalData(app.logLines);
});
