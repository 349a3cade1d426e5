// Runs under Node's test runner, after `npm run build -w server`.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {cpSync, existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import express from 'express';
import {createDatabase, dropDatabase} from '../../dev/database';
import {startHttpServer} from '../../server/src/httpServer';
import {callEndpoint} from '../support/apiClient';
import {startChildServer} from '../support/childServer';
import {createThrowawayDatabaseUrl} from '../support/testServer';

const DEPLOYED_PATHS = [
  'package.json',
  'package-lock.json',
  'contract/package.json',
  'server/package.json',
  'server/dist',
];

const directory = mkdtempSync(path.join(tmpdir(), 'lutong-deployment-'));
const gatewayMessages = [];
let gateway;
let settings;
let server;

function startBuiltServer(overrides = {}) {
  return startChildServer(
    ['server/dist/main.js'],
    {cwd: directory, env: {...settings, ...overrides}},
    /"port":(\d+)/,
  );
}

before(async () => {
  for (const deployedPath of DEPLOYED_PATHS) {
    cpSync(deployedPath, path.join(directory, deployedPath), {recursive: true});
  }
  execFileSync(
    'npm',
    ['ci', '--omit=dev', '--ignore-scripts', '-w', 'server'],
    {cwd: directory},
  );

  const gatewayApp = express().post(
    '/sms',
    express.json(),
    (request, response) => {
      gatewayMessages.push({
        ...request.body,
        authorization: request.headers.authorization,
      });
      response.end();
    },
  );
  gateway = await startHttpServer(gatewayApp, 0, '127.0.0.1');
  settings = {
    DATABASE_URL: createThrowawayDatabaseUrl(),
    HOST: '127.0.0.1',
    PORT: '0',
    SECRET_KEY: randomBytes(32).toString('base64'),
    SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.port}/sms`,
    SMS_GATEWAY_TOKEN: 'gateway-token',
    PUBLIC_ORIGIN: 'http://127.0.0.1',
    PAYMENT_GATEWAY_URL: `http://127.0.0.1:${gateway.port}/payments`,
    PAYMENT_GATEWAY_KEY: randomBytes(32).toString('base64'),
  };
  await createDatabase(settings.DATABASE_URL);
  server = await startBuiltServer();
});

after(async () => {
  await server?.stop();
  await gateway?.close();
  rmSync(directory, {recursive: true});
  await dropDatabase(settings.DATABASE_URL);
});

test('the copy has no development or phone dependencies', () => {
  const installed = ['express', 'tsx', 'esbuild', 'react-native'].filter(name =>
    existsSync(path.join(directory, 'node_modules', name)),
  );
  assert.deepEqual(installed, ['express']);
});

test('it delivers a working code to the gateway', async () => {
  await callEndpoint(server.origin, 'requestCode', {
    body: {phone: '13900000001'},
  });
  const [{phone, code, authorization}] = gatewayMessages;
  assert.equal(authorization, 'Bearer gateway-token');
  assert.equal(
    (await callEndpoint(server.origin, 'verifyCode', {body: {phone, code}}))
      .status,
    200,
  );
});

for (const [urlPath, status] of [
  ['/desk/sign-in', 200],
  ['/desk/assets/desk.css', 200],
  ['/health/ready', 200],
  ['/dev/inbox', 404],
]) {
  test(`${urlPath} answers ${status}`, async () => {
    assert.equal((await fetch(server.origin + urlPath)).status, status);
  });
}

test('its admin commands run', () => {
  const output = execFileSync(
    process.execPath,
    ['server/dist/admin.js', 'region', 'enable', '110000', 'exams'],
    {cwd: directory, env: settings},
  );
  assert.match(String(output), /Enabled in 110000: exams/);
});

test('it names each missing or weak setting', async () => {
  await assert.rejects(
    startBuiltServer({SECRET_KEY: 'secret', SMS_GATEWAY_URL: undefined}),
    /SECRET_KEY is too weak[^]*SMS_GATEWAY_URL is not set/,
  );
});

test('it exits cleanly on SIGTERM', async () => {
  assert.equal(await (await startBuiltServer()).stop(), 0);
});
