import {execFileSync} from 'node:child_process';
import {runDailyJob} from '../../server/src/features/daily/dailyJob';
import {reviewAtDesk} from '../support/applicationFactories';
import {createReviewer, createUser} from '../support/factories';
import {callOrThrow, createRecordOwner} from '../support/recordOwner';
import {startTestServer} from '../support/testServer';
import {listEndpointNames, listValidRequests} from '../support/validRequests';
import {writeFixture} from './releaseFiles';

/** Adds a granted deferral, a held plate and a paid fine. Returns the keyed write. */
async function completeBusiness(server, owner) {
  const [deferral] = listValidRequests('submitApplication', owner);
  const request = {...deferral, idempotencyKey: 'key-1'};
  await reviewAtDesk(
    server,
    await callOrThrow(owner, 'submitApplication', request),
    {action: 'approve'},
  );
  await callOrThrow(
    owner,
    'holdPlate',
    listValidRequests('holdPlate', owner)[0],
  );
  server.paymentAuthority.setStatus(owner.orderId, 'paid');
  await callOrThrow(owner, 'listViolations');
  await runDailyJob(server.getContext());
  return {name: 'submitApplication', request};
}

async function recordCalls(owner, keyedWrite) {
  const reads = listEndpointNames(({method}) => method === 'get').flatMap(
    name => listValidRequests(name, owner).map(request => ({name, request})),
  );
  const calls = [];
  for (const {name, request} of [...reads, keyedWrite]) {
    calls.push({
      name,
      request,
      response: await callOrThrow(owner, name, request),
    });
  }
  return calls;
}

async function addPendingClaim(server) {
  const {id, idNumber} = await createUser(server, {
    verification: 'pending_verification',
  });
  const account = await server.db('accounts').where({id}).first();
  return {id: account.face_photo_id, idNumber};
}

/** Drops comments, psql commands and the settings that differ between PostgreSQL versions. */
function dumpPortableSql(databaseUrl: string) {
  const sql = execFileSync(
    'pg_dump',
    ['--inserts', '--no-owner', '--no-privileges', databaseUrl],
    {encoding: 'utf8'},
  );
  return sql.replace(
    /^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*|)\n/gm,
    '',
  );
}

test('writes the database fixture', async () => {
  const server = await startTestServer();
  try {
    const owner = await createRecordOwner(server);
    const expectations = {
      token: owner.token,
      licenceRow: owner.licence.row,
      reviewerLogin: await createReviewer(server),
      claim: await addPendingClaim(server),
      calls: await recordCalls(owner, await completeBusiness(server, owner)),
    };
    writeFixture('database.sql', dumpPortableSql(server.databaseUrl));
    writeFixture('server.json', expectations);
  } finally {
    await server.close();
  }
});
