import {BEIJING, GUANGDONG, SHENZHEN} from '../../dev/sampleData/regions';
import {drawPortrait} from '../../dev/seeding/pictures';
import {disableStaff} from '../../server/src/features/staff/staffAccounts';
import {
  buildPerson,
  createLinkedVehicle,
  createReviewer,
  createUser,
  importLicence,
  importVehicle,
} from '../support/factories';
import {createDeskClient, signInReviewer} from './support/deskClient';
import {dumpDatabase} from './support/dumpDatabase';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

async function confirmPhone({phone}) {
  await server.call('requestCode', {body: {phone}});
  const {token} = (
    await server.call('verifyCode', {
      body: {phone, code: server.getLatestCode(phone)},
    })
  ).body;
  return {
    token,
    call: (name, request = {}) => server.call(name, {...request, token}),
  };
}

async function submitClaim(overrides = {}) {
  const person = buildPerson(overrides);
  const session = await confirmPhone(person);
  await session.call('registerAccount', {body: person});
  const {body} = await session.call('uploadFacePhoto', {
    photo: await drawPortrait(),
  });
  const {face_photo_id: claimId} = await server
    .db('accounts')
    .where({id: body.id})
    .first();
  return {...session, person, claimId, casePath: `/desk/identity/${claimId}`};
}

describe('registration', () => {
  test('needs the confirmed phone number', async () => {
    const {call} = await confirmPhone(buildPerson());
    expect(
      (await call('registerAccount', {body: buildPerson()})).body.code,
    ).toBe('phone_not_confirmed');
  });

  test('sent twice at once makes one account', async () => {
    const body = buildPerson();
    const {call} = await confirmPhone(body);
    const [first, second] = await Promise.all([
      call('registerAccount', {body}),
      call('registerAccount', {body}),
    ]);
    expect(second).toEqual({status: 200, body: first.body});
  });

  test('cannot change a verified identity', async () => {
    const user = await createUser(server);
    expect(
      (
        await user.call('registerAccount', {
          body: buildPerson({phone: user.phone}),
        })
      ).body.code,
    ).toBe('already_verified');
  });
});

describe('a decision', () => {
  test('of rejection shows the user its reason', async () => {
    const {call, casePath} = await submitClaim();
    await (
      await signInReviewer(server)
    ).submitForm(`${casePath}/reject`, {reason: '照片过暗'});
    expect((await call('getAccount')).body).toMatchObject({
      verification: 'rejected',
      rejectReason: '照片过暗',
    });
  });

  test('of rejection needs a reason', async () => {
    const {casePath} = await submitClaim();
    const response = await (
      await signInReviewer(server)
    ).submitForm(`${casePath}/reject`, {reason: ' '});
    expect(response.status).toBe(422);
  });

  test('applies only to the claim that the reviewer saw', async () => {
    const {call, person, casePath} = await submitClaim();
    await call('registerAccount', {body: buildPerson({phone: person.phone})});
    await call('uploadFacePhoto', {photo: await drawPortrait()});
    expect(
      (await (await signInReviewer(server)).submitForm(`${casePath}/approve`))
        .status,
    ).toBe(404);
    expect((await call('getAccount')).body.verification).toBe(
      'pending_verification',
    );
  });

  test('by two reviewers at once has one winner', async () => {
    const {casePath} = await submitClaim();
    const [first, second] = [
      await signInReviewer(server),
      await signInReviewer(server),
    ];
    const responses = await Promise.all([
      first.submitForm(`${casePath}/approve`),
      second.submitForm(`${casePath}/reject`, {reason: '不符'}),
    ]);
    expect(responses.map(({status}) => status).sort()).toEqual([303, 404]);
  });

  test('and each view are recorded', async () => {
    const {claimId, casePath} = await submitClaim();
    const reviewer = await signInReviewer(server);
    await reviewer.getPage(casePath);
    await reviewer.getPage(`${casePath}/photos/claimant`);
    await reviewer.submitForm(`${casePath}/approve`);
    const actions = await server
      .db('audit_events')
      .where({subject_id: claimId})
      .orderBy('sequence')
      .pluck('action');
    expect(actions).toEqual([
      'identity_viewed',
      'photo_viewed',
      'identity_verified',
    ]);
  });
});

describe('a recovery', () => {
  async function claimHeldIdNumber() {
    const holder = await createUser(server);
    await createLinkedVehicle(holder);
    return {
      holder,
      reviewer: await signInReviewer(server),
      ...(await submitClaim({idNumber: holder.idNumber})),
    };
  }

  test('tells the old account at once', async () => {
    const {holder} = await claimHeldIdNumber();
    expect((await holder.call('listReminders')).body.items).toMatchObject([
      {details: {notice: 'recovery_requested'}},
    ]);
  });

  test('tells it again when a rejected claim returns with a new photo', async () => {
    const {holder, reviewer, casePath, call} = await claimHeldIdNumber();
    await reviewer.submitForm(`${casePath}/reject`, {reason: '非本人'});
    server.setTime('2027-01-20T10:00:00+08:00');
    await call('uploadFacePhoto', {photo: await drawPortrait()});
    expect((await holder.call('listReminders')).body.items).toHaveLength(2);
  });

  test('shows the desk both face photos', async () => {
    const {reviewer, casePath} = await claimHeldIdNumber();
    expect((await reviewer.getPage(casePath)).text).toContain(
      `${casePath}/photos/holder`,
    );
    expect((await reviewer.getPage(`${casePath}/photos/holder`)).type).toBe(
      'image/jpeg',
    );
  });

  test('closes the old account on approval, without moving its links', async () => {
    const {holder, reviewer, casePath, call} = await claimHeldIdNumber();
    const {text} = await reviewer.getPage(casePath);
    const holderId = /name="holderId" value="(.+?)"/.exec(text)[1];
    await reviewer.submitForm(`${casePath}/approve`, {holderId});
    expect((await holder.call('getHome')).status).toBe(401);
    expect((await call('getHome')).body).toMatchObject({
      user: {verification: 'verified'},
      vehicles: [],
    });
  });
});

describe('of two pending claims to one ID number', () => {
  async function approveFirstClaim() {
    const first = await submitClaim();
    const second = await submitClaim({idNumber: first.person.idNumber});
    const reviewer = await signInReviewer(server);
    await reviewer.submitForm(`${first.casePath}/approve`);
    return {first, second, reviewer};
  }

  test('the approved one is told of the other', async () => {
    const {first} = await approveFirstClaim();
    expect((await first.call('listReminders')).body.items).toMatchObject([
      {details: {notice: 'recovery_requested'}},
      {details: {notice: 'identity_verified'}},
    ]);
  });

  test('the other cannot be approved from a page that showed no recovery', async () => {
    const {first, second, reviewer} = await approveFirstClaim();
    const {status} = await reviewer.submitForm(`${second.casePath}/approve`);
    expect(status).toBe(409);
    expect((await first.call('getAccount')).body.verification).toBe('verified');
  });
});

describe('the desk', () => {
  test.each([
    [GUANGDONG, true],
    [SHENZHEN, true],
    ['440100', false],
    [BEIJING, false],
  ])('for region %s lists a Shenzhen case: %s', async (region, expected) => {
    const {casePath} = await submitClaim({homeRegion: SHENZHEN});
    const {text} = await (
      await signInReviewer(server, [region])
    ).getPage('/desk/identity');
    expect(text.includes(casePath)).toBe(expected);
  });

  test('says when the registry has another name', async () => {
    const {person, casePath} = await submitClaim();
    await importLicence(server, {...person, name: '李娜'});
    expect(
      (await (await signInReviewer(server)).getPage(casePath)).text,
    ).toContain('Does not match');
  });

  test('refuses a form without its CSRF token', async () => {
    const {casePath} = await submitClaim();
    const {agent} = await signInReviewer(server);
    expect((await agent.post(`${casePath}/approve`)).status).toBe(403);
  });

  test('shows typed markup as text', async () => {
    const {text} = await createDeskClient(server).submitForm('/desk/sign-in', {
      username: '"><b>',
      password: 'wrong',
    });
    expect(text).toContain('&quot;&gt;&lt;b&gt;');
  });

  test('blocks a username after ten wrong passwords', async () => {
    const login = await createReviewer(server);
    const {submitForm} = createDeskClient(server);
    for (let attempt = 0; attempt < 10; attempt += 1) {
      expect(
        (await submitForm('/desk/sign-in', {...login, password: 'wrong'}))
          .status,
      ).toBe(422);
    }
    expect((await submitForm('/desk/sign-in', login)).status).toBe(429);
  });

  test('signs out a disabled reviewer', async () => {
    const reviewer = await signInReviewer(server);
    await disableStaff(server.getContext(), reviewer.username);
    expect((await reviewer.getPage('/desk/identity')).headers.location).toBe(
      '/desk/sign-in',
    );
  });
});

test('no full ID number or token is in the answers, the logs or the database', async () => {
  const {call, token, person, casePath} = await submitClaim();
  await (await signInReviewer(server)).submitForm(`${casePath}/approve`);
  const {link} = await importVehicle(server, person);
  const licence = await importLicence(server, person);
  const responses = [
    await call('linkVehicle', {body: link, idempotencyKey: 'vehicle'}),
    await call('linkLicence', {
      body: {number: person.idNumber, fileNumber: licence.file_number},
      idempotencyKey: 'licence',
    }),
    await call('linkLicence', {body: {fileNumber: person.idNumber}}),
    await call('getVehicle', {params: {id: person.idNumber}}),
    await call('getHome'),
  ];
  expect(responses.map(({status}) => status)).toEqual([
    200, 200, 422, 422, 200,
  ]);

  const output = JSON.stringify([
    responses,
    server.logLines,
    await dumpDatabase(server.db),
  ]);
  for (const secret of [person.idNumber, token]) {
    expect(output).not.toContain(secret);
    expect(output).not.toContain(Buffer.from(secret).toString('hex'));
  }
  expect(server.logLines.join()).not.toContain(person.phone);
});
