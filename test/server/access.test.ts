import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {ENDPOINT_NAMES, ENDPOINTS} from '@lutong/contract';
import {createSession} from '../../server/src/features/auth/sessions';
import {buildPerson, createUser} from '../support/factories';
import {createRecordOwner} from '../support/recordOwner';
import {listEndpointNames, listValidRequests} from '../support/validRequests';
import {dumpDatabase} from './support/dumpDatabase';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();
let owner;

beforeAll(async () => {
  owner = await createRecordOwner(server);
});

function listByAccess(...levels) {
  return listEndpointNames(({access}) => levels.includes(access));
}

function sendOwnerRequests(name, token) {
  return Promise.all(
    listValidRequests(name, owner).map(request =>
      server.call(name, {...request, token}),
    ),
  );
}

async function expectRefusal(name, token, status, code) {
  for (const response of await sendOwnerRequests(name, token)) {
    expect(response).toMatchObject({status, body: {code}});
  }
}

describe.each([
  ['no token', undefined],
  ['an unknown token', 'A'.repeat(43)],
])('with %s', (_title, token) => {
  test.each(listByAccess('session', 'account', 'verified'))(
    '%s gives 401',
    name => expectRefusal(name, token, 401, 'session_expired'),
  );
});

test.each(listByAccess('account', 'verified'))(
  'before registration, %s gives 403',
  async name => {
    const token = await createSession(
      server.getContext(),
      buildPerson().phone,
      null,
    );
    await expectRefusal(name, token, 403, 'registration_required');
  },
);

describe.each(['pending_verification', 'rejected'])(
  "for a %s claim to a verified person's ID number",
  verification => {
    function createClaimant() {
      return createUser(server, {verification, idNumber: owner.idNumber});
    }

    /** The responses as text, without the caller's own profile. */
    async function readAnonymously(name, user) {
      const {body: profile} = await user.call('getAccount');
      return [profile.id, profile.phone, profile.idNumberMasked].reduce(
        (text, value) => text.replaceAll(value, ''),
        JSON.stringify(await sendOwnerRequests(name, user.token)),
      );
    }

    test.each(listByAccess('verified'))('%s gives 403', async name => {
      const {token} = await createClaimant();
      await expectRefusal(name, token, 403, 'not_verified');
    });

    test.each(listByAccess('session', 'account'))(
      '%s answers as for an unused ID number',
      async name => {
        const expected = await readAnonymously(
          name,
          await createUser(server, {verification}),
        );
        expect(await readAnonymously(name, await createClaimant())).toBe(
          expected,
        );
      },
    );

    test("no endpoint changes the person's rows", async () => {
      // A re-query on the claimant's behalf would store this status.
      server.paymentAuthority.setStatus(owner.orderId, 'pending');
      const rowsBefore = Object.values(await dumpDatabase(server.db)).flat();
      for (const name of listByAccess('session', 'account', 'verified')) {
        await sendOwnerRequests(name, (await createClaimant()).token);
      }
      const rowsAfter = new Set(
        Object.values(await dumpDatabase(server.db)).flat(),
      );
      expect(rowsBefore.filter(row => !rowsAfter.has(row))).toEqual([]);
    });
  },
);

describe('for another verified user', () => {
  let stranger;

  beforeAll(async () => {
    stranger = await createRecordOwner(server);
  });

  /** The stranger's own valid requests that name `record`, with `id` in its place. */
  function listRequestsWithId(name, record, id) {
    const ownRequests = listValidRequests(name, stranger);
    return listValidRequests(name, {
      ...stranger,
      ids: {...stranger.ids, [record]: id},
    }).filter(
      (request, index) => !isDeepStrictEqual(request, ownRequests[index]),
    );
  }

  async function listRefusalCodes(getId) {
    const codes = {};
    for (const name of ENDPOINT_NAMES) {
      for (const record of Object.keys(owner.ids)) {
        for (const request of listRequestsWithId(name, record, getId(record))) {
          const {status, body} = await stranger.call(name, request);
          (codes[name] ??= []).push(status === 200 ? 'accepted' : body.code);
        }
      }
    }
    return codes;
  }

  test("every use of the owner's ids is refused like an unknown id", async () => {
    const codes = await listRefusalCodes(record => owner.ids[record]);
    expect(codes).toEqual(await listRefusalCodes(() => randomUUID()));
    expect(new Set(Object.values(codes).flat())).toEqual(
      new Set(['not_found', 'attachment_missing', 'plate_not_offered']),
    );
    expect(Object.keys(codes)).toEqual(
      expect.arrayContaining(
        listEndpointNames(({params, access}) => params && access !== 'public'),
      ),
    );
  });

  test("no use of the owner's ids writes anything", async () => {
    const expected = await dumpDatabase(server.db);
    await listRefusalCodes(record => owner.ids[record]);
    expect(await dumpDatabase(server.db)).toEqual(expected);
  });

  test.each([
    ['linkVehicle', 'vehicle_not_owned'],
    ['linkLicence', 'licence_not_owned'],
    ['openPlatePick', 'invoice_not_owned'],
    ['registerAccount', 'phone_not_confirmed'],
  ])("%s refuses the owner's details", (name, code) =>
    expectRefusal(name, stranger.token, 422, code),
  );

  test("the owner's idempotency key replays nothing", async () => {
    const [request] = listValidRequests('linkLicence', owner);
    const keyedRequest = {...request, idempotencyKey: 'key-1'};
    expect((await owner.call('linkLicence', keyedRequest)).status).toBe(200);
    expect((await stranger.call('linkLicence', keyedRequest)).status).toBe(422);
  });
});

describe('for the owner, as a control', () => {
  // A verified account can send neither a new claim nor a guessed code.
  const REFUSED_NAMES = ['verifyCode', 'registerAccount', 'uploadFacePhoto'];
  // These remove something that the other requests need.
  const isDestructive = name =>
    ENDPOINTS[name].method === 'delete' || name === 'refreshPlateCandidates';

  beforeAll(async () => {
    owner = await createRecordOwner(server);
  });

  test.each(ENDPOINT_NAMES.filter(name => !REFUSED_NAMES.includes(name)))(
    '%s succeeds',
    async name => {
      const caller = isDestructive(name)
        ? await createRecordOwner(server)
        : owner;
      for (const request of listValidRequests(name, caller)) {
        expect(await caller.call(name, request)).toMatchObject({status: 200});
      }
    },
  );
});
