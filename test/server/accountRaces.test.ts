import {drawPortrait} from '../../dev/seeding/pictures';
import {importRows} from '../../dev/seeding/importRows';
import {closeAccount} from '../../server/src/features/accounts/closeAccount';
import {createSession} from '../../server/src/features/auth/sessions';
import {runDailyJob} from '../../server/src/features/daily/dailyJob';
import {
  buildPerson,
  createLinkedVehicle,
  createUser,
  importLicence,
  importVehicle,
  importViolation,
} from '../support/factories';
import {createPlateHolder, importPlateSeries} from '../support/plateFactories';
import {createDriver} from '../support/violationFactories';
import {signInReviewer} from './support/deskClient';
import {runBehindLocks} from './support/locks';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

async function prepareRegistration(person) {
  const token = await createSession(server.getContext(), person.phone, null);
  return () => server.call('registerAccount', {token, body: person});
}

describe('while an account is being deleted', () => {
  async function runDuringDeletion(user, operation) {
    const [result] = await runBehindLocks(
      server,
      context => closeAccount(context, user.id),
      [operation],
    );
    return result;
  }

  test('its new violation is imported', async () => {
    const driver = await createDriver(server);
    const violation = await runDuringDeletion(driver, () =>
      importViolation(server, driver.vehicle),
    );
    expect(violation.id).toBeDefined();
  });

  test('an import ends its plate hold', async () => {
    await importPlateSeries(server, 10);
    const {buyer, hold} = await createPlateHolder(server);
    await runDuringDeletion(buyer, () =>
      importVehicle(server, buildPerson(), {plate_number: hold.number}),
    );
    expect(
      await server.db('plate_candidates').where({id: hold.id}).pluck('state'),
    ).toEqual(['expired']);
  });

  test('a reviewer takes its application', async () => {
    const driver = await createDriver(server);
    const {body} = await driver.call('submitApplication', {
      body: {
        kind: 'reissue_cert',
        targetId: driver.vehicle.id,
        reason: 'lost',
        deliveryAddress: '示范路 1 号',
      },
    });
    const reviewer = await signInReviewer(server);
    const response = await runDuringDeletion(driver, () =>
      reviewer.submitForm(`/desk/applications/${body.id}/take`),
    );
    expect(response.status).toBe(303);
  });

  test('the daily job skips it', async () => {
    const user = await createUser(server);
    await createLinkedVehicle(user, {inspection_due: '2027-01-20'});
    const counts = await runDuringDeletion(user, () =>
      runDailyJob(server.getContext()),
    );
    expect(counts.vehicleReminders).toBe(0);
  });

  test('its ID number is registered again', async () => {
    const user = await createUser(server);
    const register = await prepareRegistration(
      buildPerson({idNumber: user.idNumber}),
    );
    const [response] = await runBehindLocks(
      server,
      ({db}) => db('accounts').where({id: user.id}).delete(),
      [register],
    );
    expect(response.status).toBe(200);
  });

  test('its upload is refused and leaves no photo', async () => {
    const driver = await createDriver(server);
    await driver.handleViolation();
    const photo = await drawPortrait();
    const response = await runDuringDeletion(driver, () =>
      driver.call('uploadAttachment', {photo}),
    );
    expect(response.status).toBe(401);
    expect(
      await server.db('photos').where({sender_person_id: driver.personId}),
    ).toEqual([]);
  });
});

test('a sign-in during the registration of its number opens that account', async () => {
  const person = buildPerson();
  const register = await prepareRegistration(person);
  await server.call('requestCode', {body: person});
  const code = server.getLatestCode(person.phone);
  // A recovery's reminder is the registration's last write, so it waits there.
  await createUser(server, {idNumber: person.idNumber});
  const [registration, signIn] = await runBehindLocks(
    server,
    ({db}) => db.raw('lock table reminders'),
    [
      register,
      () => server.call('verifyCode', {body: {phone: person.phone, code}}),
    ],
  );
  expect(signIn.body.user).toEqual(registration.body);
});

test('a correction during the approval of a recovery does not deadlock', async () => {
  const holder = await createUser(server);
  const claimant = await createUser(server, {
    idNumber: holder.idNumber,
    verification: 'pending_verification',
  });
  const {phone, idNumber, homeRegion} = claimant;
  const claim = await server.db('accounts').where({id: claimant.id}).first();
  const reviewer = await signInReviewer(server);
  const [approval, correction] = await runBehindLocks(
    server,
    ({db}) => db('accounts').where({id: holder.id}).forUpdate(),
    [
      () =>
        reviewer.submitForm(`/desk/identity/${claim.face_photo_id}/approve`, {
          holderId: holder.id,
        }),
      () =>
        claimant.call('registerAccount', {
          body: {phone, idNumber, homeRegion, name: '李娜'},
        }),
    ],
  );
  expect([approval.status, correction.body.code]).toEqual([
    303,
    'already_verified',
  ]);
});

test('a violation that an import is moving to another vehicle cannot be handled', async () => {
  const driver = await createDriver(server);
  const {row} = await importVehicle(server, buildPerson());
  const [response] = await runBehindLocks(
    server,
    context =>
      importRows(context, 'violations', [
        {...driver.violation.row, vin: row.vin},
      ]),
    [driver.handleViolation],
  );
  expect(response.status).toBe(404);
  expect(await driver.getPoints()).toBe(0);
});

test('a licence linked while an import raises its points gets points_high', async () => {
  const user = await createUser(server);
  const row = await importLicence(server, user);
  await runBehindLocks(
    server,
    context => importRows(context, 'licences', [{...row, points_used: 9}]),
    [() => user.call('linkLicence', {body: {fileNumber: row.file_number}})],
  );
  expect((await user.call('listReminders')).body.items).toMatchObject([
    {kind: 'points_high'},
  ]);
});
