import {QINGHAI} from '../../dev/sampleData/regions';
import {buildPerson, createUser, importLicence} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

async function createHolder(columns = {}) {
  const user = await createUser(server);
  const row = await importLicence(server, user, columns);
  return {
    user,
    linkLicence: (changes = {}) =>
      user.call('linkLicence', {
        body: {fileNumber: row.file_number, ...changes},
      }),
  };
}

test('a long-term licence links with absent dates and a masked number', async () => {
  const {linkLicence} = await createHolder({valid_until: '长期'});
  expect((await linkLicence()).body).toMatchObject({
    number: expect.stringMatching(/^\d{3}\*{12}\w{3}$/),
    validUntil: null,
    reviewDue: null,
    status: 'valid',
  });
});

test("a licence links by the 15-digit form of the user's number", async () => {
  const {user, linkLicence} = await createHolder();
  expect(
    (
      await linkLicence({
        number: user.idNumber.slice(0, 6) + user.idNumber.slice(8, 17),
      })
    ).status,
  ).toBe(200);
});

test("someone else's licence is refused even with its file number", async () => {
  const {linkLicence} = await createHolder();
  const other = await importLicence(server, buildPerson());
  expect(
    (await linkLicence({number: other.number, fileNumber: other.file_number}))
      .body.code,
  ).toBe('licence_not_owned');
});

test('a wrong file number is refused', async () => {
  const {linkLicence} = await createHolder();
  expect((await linkLicence({fileNumber: '999999999999'})).body.code).toBe(
    'file_number_incorrect',
  );
});

test("linking is gated by the licence's region", async () => {
  const {linkLicence} = await createHolder({region: QINGHAI});
  expect((await linkLicence()).body.code).toBe('region_disabled');
});

test('a revoked licence can be linked and read', async () => {
  const {linkLicence} = await createHolder({status: 'revoked'});
  expect((await linkLicence()).body.status).toBe('revoked');
});

test('points show as at most 12', async () => {
  const {linkLicence} = await createHolder({points_used: 18});
  expect((await linkLicence()).body.pointsUsed).toBe(12);
});

test('an unlinked licence reads as null', async () => {
  const {user, linkLicence} = await createHolder();
  await linkLicence();
  await user.call('unlinkLicence');
  expect(await user.call('getLicence')).toEqual({status: 200, body: null});
});
