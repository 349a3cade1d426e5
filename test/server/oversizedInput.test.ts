import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {gzipSync} from 'node:zlib';
import {ENDPOINTS, MAX_JSON_BODY_BYTES} from '@lutong/contract';
import {CONFIRMATION_PATH} from '../../server/src/gateways/paymentProtocol';
import {buildEndpointPath} from '../support/apiClient';
import {createUser} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const PARAMS = {id: '00000000-0000-4000-8000-000000000001'};
const JSON_ROUTE = {
  method: 'post',
  path: buildEndpointPath('linkVehicle'),
  type: 'application/json',
};
const ROUTES = [
  ...Object.entries(ENDPOINTS)
    .filter(([, {body, upload}]) => body || upload)
    .map(([name, {method, upload}]) => ({
      method,
      path: buildEndpointPath(name, PARAMS),
      type: upload ? 'multipart/form-data; boundary=b' : 'application/json',
    })),
  {method: 'post', path: CONFIRMATION_PATH, type: 'application/json'},
  {
    method: 'post',
    path: '/desk/sign-in',
    type: 'application/x-www-form-urlencoded',
  },
];

const server = setUpServer();

async function readStatus({method, path, type}, headers, writeBody) {
  const {token} = await createUser(server);
  const request = createRequest(server.origin + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': type,
      ...headers,
    },
  });
  writeBody(request);
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

test.each(ROUTES)(
  '$method $path refuses a declared gigabyte before it arrives',
  async route => {
    const status = await readStatus(
      route,
      {'content-length': 1024 ** 3},
      request => request.flushHeaders(),
    );
    expect(status).toBe(413);
  },
);

test('an oversized body of undeclared length gives 413', async () => {
  const status = await readStatus(
    JSON_ROUTE,
    {'transfer-encoding': 'chunked'},
    request => request.end(' '.repeat(MAX_JSON_BODY_BYTES + 1)),
  );
  expect(status).toBe(413);
});

test('the limit applies after decompression', async () => {
  const status = await readStatus(
    JSON_ROUTE,
    {'content-encoding': 'gzip'},
    request => request.end(gzipSync(' '.repeat(MAX_JSON_BODY_BYTES + 1))),
  );
  expect(status).toBe(413);
});
