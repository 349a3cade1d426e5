import {randomUUID} from 'node:crypto';
import {QINGHAI, SHANGHAI} from '../../dev/sampleData/regions';
import {
  buildPerson,
  createLinkedVehicle,
  createUser,
  importLicence,
  importVehicle,
  importViolation,
} from '../support/factories';
import {createDriver, importViolations} from '../support/violationFactories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

async function listAllViolations(user, query = {}) {
  const {items, next} = (await user.call('listViolations', {query})).body;
  return next
    ? [...items, ...(await listAllViolations(user, {...query, after: next}))]
    : items;
}

function createDriverWithPoints(pointsUsed: number, violationColumns = {}) {
  return createDriver(server, {
    licenceColumns: {points_used: pointsUsed},
    violationColumns,
  });
}

function listReminders(user, kind: string) {
  return server.db('reminders').where({account_id: user.id, kind});
}

function sellVehicle(vehicle, buyer = buildPerson()) {
  return importVehicle(server, buyer, {
    ...vehicle.row,
    owner_id: buyer.idNumber,
    owned_since: '2027-01-07',
  });
}

describe('reading', () => {
  test('the unhandled filter leaves out handled violations', async () => {
    const driver = await createDriver(server);
    await importViolation(server, driver.vehicle, {state: 'handled_unpaid'});
    expect(
      await listAllViolations(driver, {filter: 'unhandled'}),
    ).toMatchObject([{id: driver.violation.id}]);
  });

  test('the handled filter pages through unpaid, then paid, newest first', async () => {
    const driver = await createDriver(server);
    await importViolations(server, driver.vehicle, 120, index => ({
      state: index % 2 === 0 ? 'paid' : 'handled_unpaid',
      occurred_at: index < 60 ? '2026-05-01 12:00' : '2026-06-01 12:00',
    }));
    const items = await listAllViolations(driver, {filter: 'handled'});
    expect(new Set(items.map(item => item.id)).size).toBe(120);
    expect(
      items.map(item => `${item.state} ${item.occurredAt.slice(0, 7)}`),
    ).toEqual(
      [
        'handled_unpaid 2026-06',
        'handled_unpaid 2026-05',
        'paid 2026-06',
        'paid 2026-05',
      ].flatMap(group => Array(30).fill(group)),
    );
  });

  test.each([
    'x',
    `lost.1.${randomUUID()}`,
    `paid.${'9'.repeat(20)}.${randomUUID()}`,
  ])('malformed cursor %# is refused', async after => {
    const user = await createUser(server);
    const {status} = await user.call('listViolations', {query: {after}});
    expect(status).toBe(422);
  });

  test.each(['getViolation', 'handleViolation', 'startPayment'])(
    "%s answers 404 for someone else's violation",
    async name => {
      const {violation} = await createDriver(server);
      const stranger = await createDriver(server);
      const {status} = await stranger.call(name, {
        params: {id: violation.id},
        body:
          name === 'handleViolation'
            ? {licenceId: stranger.licence.id}
            : undefined,
      });
      expect(status).toBe(404);
    },
  );

  test("an unverified claim to the driver's ID number reveals nothing", async () => {
    const driver = await createDriver(server);
    await driver.handleViolation();
    const claimant = await createUser(server, {
      idNumber: driver.idNumber,
      verification: 'pending_verification',
    });
    expect(await listAllViolations(claimant)).toEqual([]);
    expect((await claimant.call('getHome')).body.violations.unpaidCount).toBe(
      0,
    );
  });

  test('a new violation creates one reminder, however often it is imported', async () => {
    const driver = await createDriver(server);
    await driver.reimportViolation({fine: 100});
    expect(await listReminders(driver, 'new_violation')).toMatchObject([
      {target_id: driver.violation.id},
    ]);
  });

  test('a violation corrected to another vehicle reminds its owner', async () => {
    const driver = await createDriver(server);
    const owner = await createUser(server);
    const {row} = await createLinkedVehicle(owner);
    await driver.reimportViolation({vin: row.vin});
    expect(await listReminders(owner, 'new_violation')).toHaveLength(1);
  });
});

describe('handling', () => {
  test("adds the violation's points to the licence", async () => {
    const driver = await createDriverWithPoints(2);
    expect((await driver.handleViolation()).body).toMatchObject({
      state: 'handled_unpaid',
      driverLicenceId: driver.licence.id,
    });
    expect(await driver.getPoints()).toBe(5);
  });

  test.each([
    [9, 3],
    [12, 0],
  ])('allows %i + %i points', async (pointsUsed, points) => {
    const driver = await createDriverWithPoints(pointsUsed, {points});
    expect((await driver.handleViolation()).status).toBe(200);
  });

  test('refuses a total of 13 points', async () => {
    const driver = await createDriverWithPoints(10);
    expect((await driver.handleViolation()).body.code).toBe('points_limit');
    expect((await driver.getViolation()).state).toBe('unhandled');
  });

  test.each([
    {status: 'suspended'},
    {status: 'revoked'},
    {valid_until: '2027-01-07'},
  ])('refuses a licence with %j', async licenceColumns => {
    const driver = await createDriver(server, {licenceColumns});
    expect((await driver.handleViolation()).body.code).toBe(
      'driver_licence_invalid',
    );
  });

  test('accepts a licence on its last valid day', async () => {
    const driver = await createDriver(server, {
      licenceColumns: {valid_until: '2027-01-08'},
    });
    expect((await driver.handleViolation()).status).toBe(200);
  });

  test('refuses an unlinked licence', async () => {
    const driver = await createDriver(server);
    await driver.call('unlinkLicence');
    expect((await driver.handleViolation()).body.code).toBe(
      'driver_licence_required',
    );
  });

  test("refuses someone else's licence", async () => {
    const driver = await createDriver(server);
    const {licence} = await createDriver(server);
    expect((await driver.handleViolation({licenceId: licence.id})).status).toBe(
      404,
    );
  });

  test.each(['handleViolation', 'startPayment'])(
    '%s needs a verified user',
    async name => {
      const user = await createUser(server, {
        verification: 'pending_verification',
      });
      const {body} = await user.call(name, {params: {id: randomUUID()}});
      expect(body.code).toBe('not_verified');
    },
  );

  test("is refused when the violation's region is off", async () => {
    const driver = await createDriver(server, {
      violationColumns: {region: QINGHAI},
    });
    expect((await driver.handleViolation()).body.code).toBe('region_disabled');
  });

  test("ignores the switch of the licence's region", async () => {
    const driver = await createDriver(server, {
      violationColumns: {region: SHANGHAI},
    });
    await importLicence(server, driver, {region: QINGHAI});
    expect((await driver.handleViolation()).status).toBe(200);
  });

  test('refuses a total other than the one that the user agreed to', async () => {
    const driver = await createDriverWithPoints(6);
    await driver.reimportViolation({points: 6});
    const {body} = await driver.handleViolation({expectedTotalPoints: 9});
    expect(body.code).toBe('points_changed');
  });

  test('takes no points for a violation that an office handled', async () => {
    const driver = await createDriver(server);
    await driver.reimportViolation({state: 'handled_unpaid'});
    expect((await driver.handleViolation()).body.code).toBe(
      'violation_already_handled',
    );
    expect(await driver.getPoints()).toBe(0);
  });

  test('a retry with the same key replays the answer', async () => {
    const driver = await createDriver(server);
    const first = await driver.handleViolation({idempotencyKey: 'key'});
    expect(await driver.handleViolation({idempotencyKey: 'key'})).toEqual(
      first,
    );
    expect(await driver.getPoints()).toBe(3);
  });

  test('a later import undoes neither the state nor the points', async () => {
    const driver = await createDriver(server);
    await driver.handleViolation();
    await driver.reimportViolation({state: 'unhandled', points: 1});
    await importLicence(server, driver);
    expect((await driver.getViolation()).state).toBe('handled_unpaid');
    expect(await driver.getPoints()).toBe(3);
  });

  test.each([
    [5, 0],
    [6, 1],
  ])(
    '%i + 3 points creates %i points_high reminders',
    async (pointsUsed, expectedCount) => {
      const driver = await createDriverWithPoints(pointsUsed);
      await driver.handleViolation();
      expect(await listReminders(driver, 'points_high')).toHaveLength(
        expectedCount,
      );
    },
  );

  test('a handled warning no longer counts as open', async () => {
    const driver = await createDriver(server, {violationColumns: {fine: 0}});
    await driver.handleViolation();
    const vehicle = await driver.call('getVehicle', {
      params: {id: driver.vehicle.id},
    });
    expect(vehicle.body.openViolations).toEqual([]);
    expect((await driver.call('getHome')).body.violations.unpaidCount).toBe(0);
  });
});

describe('races', () => {
  test('of six violations that each reach 12 points, one is handled', async () => {
    const driver = await createDriverWithPoints(9);
    await importViolations(server, driver.vehicle, 5, () => ({}));
    const violations = await listAllViolations(driver);
    const responses = await Promise.all(
      violations.map(({id}) => driver.handleViolation({id})),
    );
    expect(responses.map(({body}) => body.state ?? body.code).sort()).toEqual([
      'handled_unpaid',
      ...Array(5).fill('points_limit'),
    ]);
  });

  test('handling waits for an import that is raising the points', async () => {
    const driver = await createDriver(server);
    const importTransaction = await server.db.transaction();
    await importTransaction('licences')
      .where({id: driver.licence.id})
      .update({points_used: 11});
    let hasResponse = false;
    const response = driver
      .handleViolation()
      .finally(() => (hasResponse = true));
    const findBlockedQuery = () =>
      server
        .db('pg_stat_activity')
        .where({wait_event_type: 'Lock'})
        .whereRaw('datname = current_database()')
        .first();
    let isBlocked = false;
    while (!isBlocked && !hasResponse) {
      isBlocked = Boolean(await findBlockedQuery());
    }
    await importTransaction.commit();
    expect((await response).body.code).toBe('points_limit');
  });
});

describe('after the vehicle is gone', () => {
  test('a fine handled before unlinking can still be paid', async () => {
    const driver = await createDriver(server);
    await driver.handleViolation();
    await driver.call('unlinkVehicle', {params: {id: driver.vehicle.id}});
    expect((await driver.startPayment()).status).toBe(200);
  });

  test('the seller keeps only the violations that they handled', async () => {
    const driver = await createDriver(server);
    await importViolation(server, driver.vehicle);
    await driver.handleViolation();
    await sellVehicle(driver.vehicle);
    expect(await listAllViolations(driver)).toMatchObject([
      {id: driver.violation.id},
    ]);
  });

  test("the buyer sees none of the seller's violations", async () => {
    const driver = await createDriver(server);
    const buyer = await createUser(server);
    const {link} = await sellVehicle(driver.vehicle, buyer);
    expect((await buyer.call('linkVehicle', {body: link})).status).toBe(200);
    expect(await listAllViolations(buyer)).toEqual([]);
  });
});
