import {DAY_MS} from '@lutong/contract';
import {QINGHAI} from '../../dev/sampleData/regions';
import {
  buildPerson,
  createLinkedVehicle,
  createUser,
  importVehicle,
  importViolation,
} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

async function createOwner(columns = {}) {
  const user = await createUser(server);
  const {row, link} = await importVehicle(server, user, columns);
  const linkVehicle = (changes = {}, idempotencyKey?: string) =>
    user.call('linkVehicle', {body: {...link, ...changes}, idempotencyKey});
  return {user, row, link, linkVehicle};
}

describe('linking', () => {
  test('accepts the plate and VIN tail as people type them', async () => {
    const {linkVehicle} = await createOwner({
      plate_number: '京A8K526',
      vin: 'LZZAB41C7K0J04518',
    });
    const {body} = await linkVehicle({
      plateNumber: ' 京ａ·8k526',
      vinTail6: 'j04 518',
    });
    expect(body).toMatchObject({
      plateNumber: '京A8K526',
      vinTail6: 'J04518',
      inspectionDue: '2027-07-27',
    });
  });

  test("answers an unknown plate and someone else's plate identically", async () => {
    const {linkVehicle} = await createOwner();
    const {link} = await importVehicle(
      server,
      buildPerson({homeRegion: QINGHAI}),
    );
    const foreign = await linkVehicle(link);
    expect(foreign.body.message).toBe('Vehicle not registered to you');
    expect(await linkVehicle({plateNumber: '京Z99999'})).toEqual(foreign);
  });

  test('tells the true owner that the VIN tail is wrong', async () => {
    const {linkVehicle} = await createOwner();
    expect((await linkVehicle({vinTail6: '999999'})).body.code).toBe(
      'vin_tail_incorrect',
    );
  });

  test('needs the plate type to match', async () => {
    const {linkVehicle} = await createOwner();
    expect((await linkVehicle({plateType: '01'})).body.code).toBe(
      'vehicle_not_owned',
    );
  });

  test('lets the VIN tail choose between two cars with one plate', async () => {
    const {user, row, linkVehicle} = await createOwner({status: 'scrapped'});
    const {link} = await importVehicle(server, user, {
      plate_number: row.plate_number,
      model: '新车',
    });
    expect((await linkVehicle(link)).body.model).toBe('新车');
  });

  test("is gated by the vehicle's region, not the home region", async () => {
    const {linkVehicle} = await createOwner({region: QINGHAI});
    expect(await linkVehicle()).toMatchObject({
      status: 403,
      body: {code: 'region_disabled', details: {region: QINGHAI}},
    });
  });

  test('returns a vehicle that is already linked', async () => {
    const {linkVehicle} = await createOwner();
    const first = await linkVehicle();
    server.advanceTime(5000);
    expect(await linkVehicle()).toEqual({status: 200, body: first.body});
  });

  test('leaves exactly five vehicles after ten simultaneous links', async () => {
    const user = await createUser(server);
    const links = [];
    for (let index = 0; index < 10; index += 1) {
      links.push((await importVehicle(server, user)).link);
    }
    const responses = await Promise.all(
      links.map(body => user.call('linkVehicle', {body})),
    );
    expect(
      responses.filter(({body}) => body.code === 'vehicle_limit'),
    ).toHaveLength(5);
    expect((await user.call('listVehicles')).body.items).toHaveLength(5);
  });

  test('offers only the plate and type of unlinked vehicles', async () => {
    const {user, link} = await createOwner();
    await createLinkedVehicle(user);
    expect((await user.call('listUnlinkedVehicles')).body.items).toEqual([
      {plateNumber: link.plateNumber, plateType: '02'},
    ]);
  });
});

describe('failed registry checks', () => {
  async function failTenTimes(linkVehicle, vinTail6) {
    for (let attempt = 0; attempt < 10; attempt += 1) {
      expect((await linkVehicle({vinTail6}, 'one-form')).status).toBe(422);
    }
  }

  test('block linking after ten, until midnight in Beijing', async () => {
    const {linkVehicle} = await createOwner();
    await failTenTimes(linkVehicle, '999999');
    server.setTime('2027-01-08T23:59:59+08:00');
    expect(await linkVehicle()).toMatchObject({
      status: 429,
      body: {code: 'registry_check_limit'},
    });
    server.advanceTime(1000);
    expect((await linkVehicle()).status).toBe(200);
  });

  test('do not include malformed forms', async () => {
    const {linkVehicle} = await createOwner();
    await failTenTimes(linkVehicle, '99');
    expect((await linkVehicle()).status).toBe(200);
  });
});

describe('an idempotency key', () => {
  async function linkThenUnlink() {
    const owner = await createOwner();
    const first = await owner.linkVehicle({}, 'key');
    await owner.user.call('unlinkVehicle', {params: {id: first.body.id}});
    return {...owner, first};
  }

  test('replays the stored answer without repeating the write', async () => {
    const {user, linkVehicle, first} = await linkThenUnlink();
    expect(await linkVehicle({}, 'key')).toEqual(first);
    expect((await user.call('listVehicles')).body.items).toEqual([]);
  });

  test('refuses another body and names what was made', async () => {
    const {linkVehicle, first} = await linkThenUnlink();
    expect(await linkVehicle({vinTail6: '999999'}, 'key')).toMatchObject({
      status: 409,
      body: {details: {existingId: first.body.id}},
    });
  });

  test('expires after 24 hours', async () => {
    const {user, linkVehicle} = await linkThenUnlink();
    server.advanceTime(DAY_MS);
    await linkVehicle({}, 'key');
    expect((await user.call('listVehicles')).body.items).toHaveLength(1);
  });
});

describe('a sale', () => {
  async function sellCar() {
    const [seller, buyer] = [
      await createUser(server),
      await createUser(server),
    ];
    const car = await createLinkedVehicle(seller);
    const sale = await importVehicle(server, buyer, {
      vin: car.row.vin,
      owned_since: '2026-12-20',
    });
    await buyer.call('linkVehicle', {body: sale.link});
    return {seller, buyer, car};
  }

  test("ends the seller's link", async () => {
    const {seller, buyer, car} = await sellCar();
    expect(
      (await seller.call('getVehicle', {params: {id: car.id}})).status,
    ).toBe(404);
    expect(
      await server
        .db('vehicle_links')
        .where({vehicle_id: car.id})
        .pluck('account_id'),
    ).toEqual([buyer.id]);
  });

  test("tells the seller, with nothing but the seller's own plate", async () => {
    const {seller, car} = await sellCar();
    expect(
      await server
        .db('reminders')
        .where({account_id: seller.id})
        .pluck('details'),
    ).toEqual([{notice: 'vehicle_transferred', plateNumber: car.plateNumber}]);
  });

  test('shows the buyer only violations after the handover day', async () => {
    const {buyer, car} = await sellCar();
    await importViolation(server, car, {occurred_at: '2026-12-20 23:59'});
    const visible = await importViolation(server, car, {
      occurred_at: '2026-12-21 00:00',
    });
    const {body} = await buyer.call('getVehicle', {params: {id: car.id}});
    expect(body.openViolations.map(({id}) => id)).toEqual([visible.id]);
  });

  test('is not undone by an older file', async () => {
    const {seller, buyer, car} = await sellCar();
    await importVehicle(server, seller, car.row);
    expect((await buyer.call('listVehicles')).body.items).toHaveLength(1);
  });
});

test.each([
  ['normal', '2027-01-08', 'normal'],
  ['normal', '2027-01-07', 'inspection_overdue'],
  ['inspection_overdue', '2027-06-30', 'normal'],
  ['seized', '2027-01-07', 'seized'],
  ['scrapped', '2027-01-07', 'scrapped'],
])(
  'status %s with inspection due %s reads as %s',
  async (status, dueDate, expected) => {
    const {linkVehicle} = await createOwner({status, inspection_due: dueDate});
    expect((await linkVehicle()).body.status).toBe(expected);
  },
);

test('the totals cover unpaid fines and points not yet taken', async () => {
  const user = await createUser(server);
  const car = await createLinkedVehicle(user);
  for (const state of ['unhandled', 'handled_unpaid', 'paid']) {
    await importViolation(server, car, {state, fine: 200, points: 3});
  }
  const {body} = await user.call('getVehicle', {params: {id: car.id}});
  expect(body.openViolationTotals).toEqual({count: 2, fine: 400, points: 3});
});
