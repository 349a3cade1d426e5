import {createExamSlot} from '../support/examFactories';
import {createUser} from '../support/factories';
import {createDriver} from '../support/violationFactories';
import {dumpDatabase} from './support/dumpDatabase';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

async function createBusyUser() {
  const user = await createDriver(server);
  await user.handleViolation();
  await user.call('updateAccount', {
    body: {homeRegion: user.homeRegion},
    idempotencyKey: 'stores-the-profile',
  });
  await (await createExamSlot(server)).bookSeat(user);
  return user;
}

test('Home gives the preview of what stays open or owed', async () => {
  const user = await createBusyUser();
  expect((await user.call('getHome')).body).toMatchObject({
    violations: {unpaidCount: 1, totalFine: 200},
    openBusiness: {examCount: 1},
  });
});

test('deletion erases the profile, the phone number, the face photo and the links', async () => {
  const user = await createBusyUser();
  const {face_photo_id: photoId} = await server
    .db('accounts')
    .where({id: user.id})
    .first();
  await user.call('deleteAccount');
  expect(JSON.stringify(await dumpDatabase(server.db))).not.toMatch(
    new RegExp([user.id, user.phone, photoId].join('|')),
  );
});

test('official records stay with the person', async () => {
  const user = await createBusyUser();
  await user.call('deleteAccount');
  const successor = await createUser(server, {idNumber: user.idNumber});
  expect((await successor.call('getHome')).body).toMatchObject({
    vehicles: [],
    licence: null,
    violations: {unpaidCount: 1},
    openBusiness: {examCount: 1},
  });
});

test('the sealed ID number goes when no official record needs it', async () => {
  const user = await createUser(server);
  await user.call('deleteAccount');
  expect(await server.db('people').where({id: user.personId})).toEqual([]);
});
