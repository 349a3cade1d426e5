import {GUANGDONG} from '../../dev/sampleData/regions';
import {createUser} from '../support/factories';
import {createDeskClient, signInReviewer} from './support/deskClient';
import {
  createDeskCases,
  DESK_ROUTES,
  sendDeskRequest,
} from './support/deskRoutes';
import {dumpDatabase} from './support/dumpDatabase';
import {setUpServer} from './support/setUpServer';

const QUEUE_ROUTES = DESK_ROUTES.filter(({path}) => !path.includes(':id'));
const CASE_ROUTES = DESK_ROUTES.filter(({path}) => path.includes(':id'));
const ACTION_ROUTES = DESK_ROUTES.filter(({method}) => method === 'post');

const server = setUpServer();
let cases;
let localReviewer;
let otherReviewer;

beforeAll(async () => {
  cases = await createDeskCases(server);
  localReviewer = await signInReviewer(server);
  otherReviewer = await signInReviewer(server, [GUANGDONG]);
});

function sendCaseRequest(client, route) {
  return sendDeskRequest(client, route, cases[route.section]);
}

async function sendExpectingNoWrite(client, route) {
  const expected = await dumpDatabase(server.db);
  const response = await sendCaseRequest(client, route);
  expect(await dumpDatabase(server.db)).toEqual(expected);
  return response;
}

test.each(DESK_ROUTES)('$method $path needs a sign-in', async route => {
  const response = await sendExpectingNoWrite(createDeskClient(server), route);
  expect(response.headers.location).toBe('/desk/sign-in');
});

test("an app user's token is no desk session", async () => {
  const {token} = await createUser(server);
  const response = await createDeskClient(server)
    .getPage('/desk/identity')
    .set('cookie', `desk_session=${token}`);
  expect(response.headers.location).toBe('/desk/sign-in');
});

test.each(ACTION_ROUTES)('$path needs the CSRF token', async route => {
  const client = {
    submitForm: (url, fields) =>
      localReviewer.submitForm(url, {...fields, csrfToken: 'wrong'}),
  };
  expect((await sendExpectingNoWrite(client, route)).status).toBe(403);
});

describe("for another region's reviewer", () => {
  test.each(CASE_ROUTES)('$method $path gives 404', async route => {
    expect((await sendExpectingNoWrite(otherReviewer, route)).status).toBe(404);
  });

  test.each(QUEUE_ROUTES)('$path omits the case', async route => {
    const {id} = cases[route.section];
    expect((await sendCaseRequest(localReviewer, route)).text).toContain(id);
    expect((await sendCaseRequest(otherReviewer, route)).text).not.toContain(
      id,
    );
  });

  test('a search by reference finds nothing', async () => {
    const {sequence} = await server.db('applications').first();
    const path = `/desk/applications?reference=${sequence}`;
    expect((await localReviewer.getPage(path)).redirect).toBe(true);
    expect((await otherReviewer.getPage(path)).redirect).toBe(false);
  });
});

test("a case's photo address serves no other photo", async () => {
  const path = `/desk/applications/${cases['/applications'].id}/photos/${cases['/identity'].id}`;
  expect((await localReviewer.getPage(path)).status).toBe(404);
});

test.each(CASE_ROUTES.filter(({method}) => method === 'get'))(
  "as a control, the region's reviewer opens $path",
  async route => {
    expect((await sendCaseRequest(localReviewer, route)).status).toBe(200);
  },
);
