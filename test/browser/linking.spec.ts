import {QINGHAI} from '../../dev/sampleData/regions';
import {
  createLinkedLicence,
  createLinkedVehicle,
  createUser,
  importLicence,
  importVehicle,
  importViolation,
} from '../support/factories';
import {expect, test} from './support/fixtures';

async function fillVehicleForm(phone, {plateNumber, vinTail6}) {
  await phone.openTile('Vehicles');
  await phone.pressButton('Add a vehicle');
  await phone.getField('Plate number').fill(plateNumber);
  await phone.getField('Last 6 characters of the VIN').fill(vinTail6);
}

test('acceptance check 1: vehicle binding', async ({server, phone}) => {
  const user = await createUser(server);
  const {link} = await importVehicle(server, user, {
    plate_number: '沪AD12345',
    plate_type: '52',
    inspection_due: '2027-09-30',
    insurance_due: '2027-02-01',
  });
  await phone.signIn(user);
  await phone.auditScreen('home-new');
  await fillVehicleForm(phone, {...link, plateNumber: '沪ａ·d12345'});
  await expect(
    phone.getButton('Plate type: Small new-energy car'),
  ).toBeVisible();
  await phone.auditScreen('add-vehicle');
  await phone.pressButton('Link vehicle');

  await expect(phone.getByRole('heading', 'My Vehicles')).toBeVisible();
  await expect(phone.getText('沪A·D12345')).toBeVisible();
  await expect(phone.getText('Inspection due 30 Sep 2027')).toBeVisible();
});

test('the province and plate type are chosen from sheets', async ({
  server,
  phone,
}) => {
  await phone.signIn(await createUser(server));
  await fillVehicleForm(phone, {plateNumber: 'B12345', vinTail6: '204518'});
  await phone.pressButton('Province: 京');
  await phone.auditScreen('province-sheet');
  await phone.chooseOption('鲁 Shandong');
  await phone.pressButton('Plate type: Small car');
  await phone.auditScreen('plate-type-sheet');
  await phone.chooseOption('Motorcycle');

  await expect(phone.getButton('Province: 鲁')).toBeVisible();
  await expect(phone.getButton('Plate type: Motorcycle')).toBeVisible();
});

test('acceptance check 2: owner mismatch', async ({server, phone}) => {
  const {link} = await importVehicle(server, await createUser(server));
  await phone.signIn(await createUser(server));
  await fillVehicleForm(phone, link);
  await phone.pressButton('Link vehicle');

  await expect(phone.getText('Vehicle not registered to you')).toBeVisible();
  await phone.auditScreen('add-vehicle-refused');
  expect(await server.db('vehicle_links')).toEqual([]);
});

test("a sold car passes to its buyer, who sees none of the seller's violations", async ({
  server,
  phone,
}) => {
  const [seller, buyer] = [await createUser(server), await createUser(server)];
  const car = await createLinkedVehicle(seller, {plate_number: '京A8K526'});
  await importViolation(server, car, {
    occurred_at: '2026-12-01 09:00',
    description: '卖方的违法',
  });
  const {link} = await importVehicle(server, buyer, {
    vin: car.row.vin,
    plate_number: '京A8K526',
    owned_since: '2026-12-20',
  });
  await importViolation(server, car, {
    occurred_at: '2027-01-02 09:00',
    description: '不按导向车道行驶',
  });

  await phone.signIn(buyer);
  await fillVehicleForm(phone, link);
  await phone.pressButton('Link vehicle');
  await phone.pressButton(/^京A·8K526/);
  await expect(phone.getText('不按导向车道行驶')).toBeVisible();
  await expect(phone.getText('卖方的违法')).toBeHidden();
  expect((await seller.call('getHome')).body).toMatchObject({
    vehicles: [],
    violations: {unhandledCount: 0},
  });
});

test('a swipe unlinks a vehicle and makes room at the limit', async ({
  server,
  phone,
}) => {
  const user = await createUser(server);
  await createLinkedVehicle(user, {
    plate_number: '京A00001D',
    plate_type: '51',
    inspection_due: '2026-12-27',
  });
  for (const plate of ['京B11111', '京C22222', '京E33333', '京F44444']) {
    await createLinkedVehicle(user, {plate_number: plate});
  }
  await phone.signIn(user);
  await phone.openTile('Vehicles');
  await expect(phone.getButton('Add a vehicle')).toBeDisabled();
  await phone.auditScreen('vehicles-full');

  const card = await phone.getButton(/^京A·00001D/).boundingBox();
  await phone.page.mouse.move(card.x + 300, card.y + 60);
  await phone.page.mouse.down();
  await phone.page.mouse.move(card.x + 100, card.y + 60, {steps: 10});
  await phone.page.mouse.up();
  await phone.pressButton('Unlink 京A·00001D');
  await expect(
    phone.getText(/violations, fines and open applications stay open/),
  ).toBeVisible();
  await phone.auditScreen('unlink-dialog');
  await phone.confirmDialog('Unlink');

  await expect(phone.getText('4 of 5 linked')).toBeVisible();
  await expect(phone.getButton('Add a vehicle')).toBeEnabled();
});

test('a pending user can browse but not link', async ({server, phone}) => {
  await phone.signIn(
    await createUser(server, {verification: 'pending_verification'}),
  );
  await phone.auditScreen('home-pending');
  await phone.openTile('Vehicles');
  await expect(phone.getText('No vehicles linked')).toBeVisible();
  await expect(
    phone.getText('Your identity must be verified first'),
  ).toBeVisible();
  await expect(phone.getButton('Add a vehicle')).toBeDisabled();
  await phone.auditScreen('vehicles-pending');
});

test('a grey tile gives the region notice and still opens', async ({
  server,
  phone,
}) => {
  await phone.signIn(await createUser(server, {homeRegion: QINGHAI}));
  await expect(phone.getText('Not yet available in your region')).toHaveCount(
    7,
  );
  await phone.auditScreen('home-gated');
  await phone.pressButton('Vehicles Not yet available in your region');
  await expect(phone.getButton('Add a vehicle')).toBeEnabled();
});

test('a licence is linked by its file number, and unlinked', async ({
  server,
  phone,
}) => {
  const user = await createUser(server);
  const row = await importLicence(server, user, {
    class: 'C1D',
    valid_until: '2027-03-08',
    points_used: 6,
    as_of: '2027-01-05',
  });
  await phone.signIn(user);
  await phone.openTile('Licence');
  await phone.getField('File number').fill(row.file_number);
  await phone.auditScreen('link-licence');
  await phone.pressButton('Link licence');

  await expect(phone.getText('Yes, you may drive')).toBeVisible();
  await expect(phone.getText('6 of 12 points used')).toBeVisible();
  await phone.auditScreen('licence');
  await phone.pressButton('Unlink licence');
  await phone.confirmDialog('Unlink licence');
  await expect(phone.getField('File number')).toHaveValue('');
});

test('after an offline cold start, what was seen is readable and nothing can be submitted', async ({
  server,
  phone,
}) => {
  const user = await createUser(server);
  const vehicle = await createLinkedVehicle(user, {
    plate_number: '京A8K526',
    inspection_due: '2027-01-31',
  });
  await createLinkedLicence(user, {review_due: '2027-03-01'});
  await importViolation(server, vehicle);
  await phone.signIn(user);
  await phone.auditScreen('home');
  await phone.openTile('Vehicles');
  await phone.pressButton(/^京A·8K526/);
  await expect(phone.getText('Total fines')).toBeVisible();
  await phone.auditScreen('vehicle-detail');

  await phone.setSwitch('Network', 'off');
  await phone.page.reload();
  await expect(
    phone.getText(/^Offline – last updated at 8 Jan 2027/),
  ).toBeVisible();
  await phone.openTile('Vehicles');
  await expect(phone.getButton('Add a vehicle')).toBeDisabled();
  await phone.auditScreen('vehicles-offline');
  await phone.pressButton(/^京A·8K526/);
  await expect(phone.getText('Total fines')).toBeVisible();
  await expect(phone.getButton('Unlink')).toBeDisabled();

  await importViolation(server, vehicle, {fine: 150});
  await phone.setSwitch('Network', 'on');
  await expect(phone.getText('¥350')).toBeVisible();
});
