import {MAX_PHOTO_BYTES} from '@lutong/contract';
import {importRows} from '../../dev/seeding/importRows';
import {drawJpeg} from '../../dev/seeding/pictures';
import {createDriver, importViolations} from '../support/violationFactories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

async function importEvidence(rows) {
  const jpeg = await drawJpeg(40, 30, () => [0, 0, 0]);
  return importRows(server.getContext(), 'evidence-photos', rows, {
    'a.jpg': jpeg,
    'b.jpg': await drawJpeg(40, 30, () => [255, 255, 255]),
    'truncated.jpg': jpeg.subarray(0, 100),
    'large.jpg': Buffer.alloc(MAX_PHOTO_BYTES + 1),
  });
}

async function createEvidence(files = 'a.jpg|b.jpg') {
  const driver = await createDriver(server);
  const {number} = driver.violation.row;
  await importEvidence([{number, files}]);
  return {
    driver,
    number,
    photoIds: (await driver.getViolation()).evidencePhotos,
  };
}

function getPhoto(user, id: string) {
  return user.call('getEvidencePhoto', {params: {id}});
}

test('the owner can read a photo', async () => {
  const {driver, photoIds} = await createEvidence();
  const {body} = await getPhoto(driver, photoIds[1]);
  expect(body.dataUri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

test('another driver cannot read it', async () => {
  const {photoIds} = await createEvidence();
  const {driver} = await createEvidence();
  expect((await getPhoto(driver, photoIds[0])).status).toBe(404);
});

test('unlinking the vehicle ends access to an unhandled violation', async () => {
  const {driver, photoIds} = await createEvidence();
  await driver.call('unlinkVehicle', {params: {id: driver.vehicle.id}});
  expect((await getPhoto(driver, photoIds[0])).status).toBe(404);
});

test('a repeated import changes nothing', async () => {
  const {number} = await createEvidence();
  expect(
    await importEvidence([{number, files: ' a.jpg ｜ .\\b.jpg'}]),
  ).toMatchObject({unchanged: 1});
});

test('a photo that a later row leaves out is deleted', async () => {
  const {driver, number, photoIds} = await createEvidence();
  await importEvidence([{number, files: 'b.jpg'}]);
  expect((await driver.getViolation()).evidencePhotos).toEqual([photoIds[1]]);
  expect(await server.db('photos').whereIn('id', photoIds).pluck('id')).toEqual(
    [photoIds[1]],
  );
});

test('"none" removes every photo', async () => {
  const {driver, number} = await createEvidence();
  await importEvidence([{number, files: 'none'}]);
  expect((await driver.getViolation()).evidencePhotos).toEqual([]);
});

test('a file named twice is stored once', async () => {
  expect((await createEvidence('a.jpg|a.jpg')).photoIds).toHaveLength(1);
});

test('every batch of a long file is stored', async () => {
  const {vehicle} = await createDriver(server);
  const rows = Array.from({length: 40}, (_item, index) => ({
    number: `BATCH${index}`,
    files: 'a.jpg',
  }));
  await importViolations(server, vehicle, 40, index => ({
    number: rows[index].number,
  }));
  expect(await importEvidence(rows)).toMatchObject({added: 40});
});

test.each([
  ['b.jpg|missing.jpg', 'missing.jpg is missing or unreadable'],
  ['truncated.jpg', 'truncated.jpg is not a complete JPEG'],
  ['large.jpg', 'large.jpg is larger than 5 MB'],
  ['../a.jpg', 'Use relative paths'],
  ['C:\\photos\\a.jpg', 'Use relative paths'],
  ['', 'Name 1 to 6 files'],
])('files "%s" is refused and nothing changes', async (files, cause) => {
  const {driver, number, photoIds} = await createEvidence('a.jpg');
  await expect(importEvidence([{number, files}])).rejects.toThrow(
    `Row 2, column files: ${cause}`,
  );
  expect((await driver.getViolation()).evidencePhotos).toEqual(photoIds);
});

test('an unknown violation number is refused', async () => {
  await expect(
    importEvidence([{number: 'UNKNOWN', files: 'a.jpg'}]),
  ).rejects.toThrow('No violation has this number');
});
