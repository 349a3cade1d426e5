import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {isDeepStrictEqual, promisify} from 'node:util';
import {CLIENT_TIMEOUT_MS} from '@lutong/contract';
import {dumpDatabase} from '../server/support/dumpDatabase';
import {callEndpoint} from '../support/apiClient';
import {describeSchema} from '../support/describeSchema';
import {checkPositive, checkZero} from './checks';

const runCommand = promisify(execFile);

const COMPARED_USER_COUNT = 20;
const COMPARED_ENDPOINTS = [
  'getHome',
  'listViolations',
  'listApplications',
  'listExamBookings',
  'listPlateHolds',
  'listReminders',
];

function callWithTimeout(origin: string, name, request) {
  return callEndpoint(origin, name, {
    ...request,
    signal: AbortSignal.timeout(CLIENT_TIMEOUT_MS),
  });
}

async function copyDatabase(sourceUrl: string, targetUrl: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lutong-backup-'));
  const file = path.join(directory, 'lutong.dump');
  try {
    await runCommand('pg_dump', [
      '--format=custom',
      `--file=${file}`,
      sourceUrl,
    ]);
    await runCommand('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${targetUrl}`,
      file,
    ]);
  } finally {
    await rm(directory, {recursive: true});
  }
}

async function readContents(db) {
  return {
    schema: await describeSchema(db),
    sequences: await db('pg_sequences')
      .select('sequencename', 'last_value')
      .orderBy('sequencename'),
    ...(await dumpDatabase(db)),
  };
}

async function readResponses(origin: string, users) {
  const responses = [];
  for (const {token} of users.slice(0, COMPARED_USER_COUNT)) {
    for (const name of COMPARED_ENDPOINTS) {
      responses.push(await callWithTimeout(origin, name, {token}));
    }
  }
  return responses;
}

function countDifferences(expected: object, actual: object) {
  return Object.keys(expected).filter(
    key => !isDeepStrictEqual(expected[key], actual[key]),
  ).length;
}

async function submitApplication(origin: string, {token}) {
  const {body} = await callWithTimeout(origin, 'listVehicles', {token});
  return callWithTimeout(origin, 'submitApplication', {
    token,
    body: {
      kind: 'reissue_sticker',
      targetId: body.items[0].id,
      reason: 'lost',
      deliveryAddress: '示范路 1 号',
    },
  });
}

/** Restores a backup of the idle `source` into a new database, and serves from it. */
export async function checkBackup(deployment, source, users) {
  const restoredUrl = await deployment.createDatabase();
  await copyDatabase(source.databaseUrl, restoredUrl);
  const {db} = await deployment.openContext(restoredUrl);
  const differenceCount = countDifferences(
    await readContents(source.db),
    await readContents(db),
  );
  const rowCount = Object.values(await dumpDatabase(db)).flat().length;
  const {rolsuper} = await db('pg_roles')
    .whereRaw('rolname = current_user')
    .first();

  const sourceServer = await deployment.startServer(source.databaseUrl);
  const {origin} = await deployment.startServer(restoredUrl);
  const responses = await readResponses(origin, users);
  const {status} = await submitApplication(origin, users[0]);
  return [
    checkPositive(
      `Rows restored ${rolsuper ? 'by a' : 'without a'} superuser`,
      rowCount,
    ),
    checkZero(
      'Restored tables, sequences or schema that differ',
      differenceCount,
    ),
    checkPositive(
      'Reads served from the restored database',
      responses.filter(response => response.status === 200).length,
    ),
    checkZero(
      'Those that differ from the original',
      countDifferences(
        await readResponses(sourceServer.origin, users),
        responses,
      ),
    ),
    {
      name: 'Status of a new write to it',
      figure: status,
      hasPassed: status === 200,
    },
  ];
}
