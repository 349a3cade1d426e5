import {createDeskClient, signInReviewer} from './support/deskClient';
import {
  createDeskCases,
  DESK_ROUTES,
  sendDeskRequest,
} from './support/deskRoutes';
import {dumpDatabase} from './support/dumpDatabase';
import {MALFORMED_BODIES, MALFORMED_TEXTS} from './support/malformedValues';
import {setUpServer} from './support/setUpServer';

const TEXTS = MALFORMED_TEXTS.map(text => text.toWellFormed());
const REPEATED_FIELD = ['a', 'b'];

const server = setUpServer();
let cases;
let reviewer;

beforeAll(async () => {
  cases = await createDeskCases(server);
  reviewer = await signInReviewer(server);
});

/** Views are audited and sign-in attempts are counted, whatever their outcome. */
async function dumpRecords() {
  return {
    ...(await dumpDatabase(server.db)),
    audit_events: [],
    rate_limit_counters: [],
  };
}

async function listStatusesExpectingNoWrite(inputs, sendInput) {
  const expected = await dumpRecords();
  const statuses = new Set();
  for (const input of inputs) {
    statuses.add((await sendInput(input)).status);
  }
  expect(await dumpRecords()).toEqual(expected);
  return [...statuses].sort();
}

test.each(DESK_ROUTES.filter(({path}) => path.includes(':id')))(
  '$method $path refuses malformed ids',
  async route => {
    const statuses = await listStatusesExpectingNoWrite(
      TEXTS.filter(Boolean),
      text => sendDeskRequest(reviewer, route, {id: text, photoId: text}),
    );
    expect(statuses).toEqual([422]);
  },
);

test.each([
  ['filter', [422]],
  ['after', [200, 422]],
  ['reference', [200, 422]],
  ['language', [200]],
])('the queue answers a malformed %s with %j', async (field, expected) => {
  const statuses = await listStatusesExpectingNoWrite(
    [...TEXTS, REPEATED_FIELD],
    value => reviewer.getPage('/desk/applications').query({[field]: value}),
  );
  expect(statuses).toEqual(expected);
});

test.each(DESK_ROUTES.filter(({path}) => path.endsWith('/reject')))(
  '$path refuses a malformed reason',
  async route => {
    const statuses = await listStatusesExpectingNoWrite(
      [undefined, ' ', 'a\0b', '字'.repeat(501), REPEATED_FIELD],
      reason =>
        sendDeskRequest(reviewer, route, cases[route.section], {reason}),
    );
    expect(statuses).toEqual([422]);
  },
);

test.each(['username', 'password'])(
  'sign-in refuses a malformed %s',
  async field => {
    const {username, password} = reviewer;
    const statuses = await listStatusesExpectingNoWrite(
      [undefined, 'a\0b', '字'.repeat(501), REPEATED_FIELD],
      value =>
        createDeskClient(server).submitForm('/desk/sign-in', {
          username,
          password,
          [field]: value,
        }),
    );
    expect(statuses).toEqual([422]);
  },
);

test('unreadable bodies are refused', async () => {
  const statuses = await listStatusesExpectingNoWrite(
    MALFORMED_BODIES,
    options =>
      fetch(`${server.origin}/desk/sign-in`, {method: 'POST', ...options}),
  );
  expect(statuses).toEqual([400, 403]);
});

test.each(['j:{"toString":1}', 'j:[]', '%E0%A4%A', '%00'])(
  'the cookie value %s leads to sign-in',
  async value => {
    const response = await createDeskClient(server)
      .getPage('/desk/identity')
      .set('cookie', `desk_session=${value}; desk_language=${value}`);
    expect(response.headers.location).toBe('/desk/sign-in');
  },
);

test.each([
  ['range', 'bytes=999999-'],
  ['if-match', '"other"'],
])(
  'an asset request with an unsatisfiable %s gets the error page',
  async (header, value) => {
    const response = await createDeskClient(server)
      .getPage('/desk/assets/desk.css')
      .set(header, value);
    expect(response.status).toBe(400);
    expect(response.text).toContain('The request could not be carried out');
  },
);
