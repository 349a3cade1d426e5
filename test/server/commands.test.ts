import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {
  createDatabase,
  dropDatabase,
  openDevServices,
} from '../../dev/database';
import {createBatchPool} from '../../server/src/db/connection';
import {openDatabase} from '../../server/src/db/openDatabase';
import {callEndpoint} from '../support/apiClient';
import {startChildServer} from '../support/childServer';
import {createThrowawayDatabaseUrl, SECRET_KEY} from '../support/testServer';
import {createDeskClient} from './support/deskClient';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();
const databaseUrl = createThrowawayDatabaseUrl();

afterEach(() => dropDatabase(databaseUrl));

async function runAdmin(...args: string[]) {
  const env = {...process.env, DATABASE_URL: server.databaseUrl, SECRET_KEY};
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/admin.ts', ...args],
    {env},
  );
  return stdout;
}

test('`region enable` switches a function on', async () => {
  await runAdmin('region', 'enable', '630100', 'exams');
  const {body} = await server.call('listRegionFeatures', {
    query: {region: '630100'},
  });
  expect(body.items.filter(({enabled}) => enabled)).toEqual([
    {region: '630100', feature: 'exams', enabled: true},
  ]);
});

test('`region enable` refuses a city that was not imported', async () => {
  await expect(runAdmin('region', 'enable', '632200', 'exams')).rejects.toThrow(
    '632200 is neither a province',
  );
});

test('`staff add` prints a password that signs in', async () => {
  const [, password] = /Password: (\S+)/.exec(
    await runAdmin('staff', 'add', 'Zhao', '110000'),
  );
  const response = await createDeskClient(server).submitForm('/desk/sign-in', {
    username: 'zhao',
    password,
  });
  expect(response.headers.location).toBe('/desk');
});

test('the dev entry creates its database and signs in a sample person', async () => {
  const env = {...process.env, DATABASE_URL: databaseUrl, PORT: '0'};
  const {origin, stop} = await startChildServer(
    ['--import', 'tsx', 'dev/main.ts'],
    {env},
    /App +http:\S+:(\d+)/,
  );
  try {
    const [{phone, name}] = await (await fetch(`${origin}/dev/people`)).json();
    await callEndpoint(origin, 'requestCode', {body: {phone}});
    const [message] = await (await fetch(`${origin}/dev/inbox`)).json();
    expect(
      (await callEndpoint(origin, 'verifyCode', {body: message})).body.user
        .name,
    ).toBe(name);
  } finally {
    await stop('SIGKILL');
  }
});

test("development refuses another program's database", async () => {
  await createDatabase(databaseUrl);
  const db = createBatchPool(databaseUrl);
  await db.raw('create table orders (id integer)');
  await db.destroy();
  await expect(openDevServices(databaseUrl)).rejects.toThrow(
    "another program's tables",
  );
});

test('development refuses a production database', async () => {
  await createDatabase(databaseUrl);
  await (
    await openDatabase(databaseUrl, {
      environment: 'production',
      keyFingerprint: 'key',
    })
  ).destroy();
  await expect(openDevServices(databaseUrl)).rejects.toThrow(
    'names a production database',
  );
});

test('production refuses a development database', async () => {
  await expect(
    openDatabase(server.databaseUrl, {
      environment: 'production',
      keyFingerprint: 'key',
    }),
  ).rejects.toThrow('names a development database');
});

test('a database written under another key is refused', async () => {
  await expect(
    openDatabase(server.databaseUrl, {
      environment: 'development',
      keyFingerprint: 'other',
    }),
  ).rejects.toThrow('SECRET_KEY differs');
});

test('a failed connection names the address, without its password, and the fix', async () => {
  const attempt = openDevServices(
    `postgresql://user:hidden@localhost/lutong?host=${__dirname}`,
  );
  await expect(attempt).rejects.toThrow(
    /postgresql:\/\/user@localhost\/lutong[^]*DATABASE_URL/,
  );
});
