import {createDatabase} from '../../dev/database';
import {importRows} from '../../dev/seeding/importRows';
import {version} from '../../package.json';
import {createBatchPool} from '../../server/src/db/connection';
import {listReleases, readFixture} from '../releases/releaseFiles';
import {describeSchema} from '../support/describeSchema';
import {
  createThrowawayDatabaseUrl,
  startTestServer,
} from '../support/testServer';
import {createDeskClient} from './support/deskClient';
import {setUpServer} from './support/setUpServer';

const newServer = setUpServer();

test('`npm run fixtures` has been run for this version', () => {
  expect(listReleases()).toContain(version);
});

describe.each(listReleases())('the database of release %s', release => {
  const {token, calls, claim, reviewerLogin, licenceRow} = JSON.parse(
    readFixture(release, 'server.json'),
  );
  let server;

  beforeAll(async () => {
    const databaseUrl = createThrowawayDatabaseUrl();
    await createDatabase(databaseUrl);
    const db = createBatchPool(databaseUrl);
    // Knex would take each ? for a binding.
    await db.raw(readFixture(release, 'database.sql').replaceAll('?', '\\?'));
    await db.destroy();
    server = await startTestServer(databaseUrl);
  });

  afterAll(() => server.close());

  // A failure means that a released migration was edited. Add a new one instead.
  test('migrates to the schema of a new database', async () => {
    expect(await describeSchema(server.db)).toEqual(
      await describeSchema(newServer.db),
    );
  });

  test.each(calls)(
    'answers $name as it did',
    async ({name, request, response}) => {
      expect(await server.call(name, {...request, token})).toMatchObject({
        status: 200,
        body: response,
      });
    },
  );

  test("opens a sealed ID number for a reviewer's stored password", async () => {
    const reviewer = createDeskClient(server);
    await reviewer.submitForm('/desk/sign-in', reviewerLogin);
    expect(
      (await reviewer.getPage(`/desk/identity/${claim.id}`)).text,
    ).toContain(claim.idNumber);
  });

  test('recognises its people in a later import', async () => {
    expect(
      await importRows(server.getContext(), 'licences', [licenceRow]),
    ).toMatchObject({added: 0, unchanged: 1});
  });
});
