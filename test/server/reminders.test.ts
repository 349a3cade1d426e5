import {addToDate, DAY_MS, PAGE_SIZE} from '@lutong/contract';
import {drawPortrait} from '../../dev/seeding/pictures';
import {
  runDailyJob,
  runDailyJobIfDue,
} from '../../server/src/features/daily/dailyJob';
import {createReminder} from '../../server/src/features/reminders/createReminder';
import {TODAY} from '../support/clock';
import {
  createLinkedLicence,
  createLinkedVehicle,
  createUser,
  importLicence,
  importViolation,
} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

function listReminderKinds(user) {
  return server
    .db('reminders')
    .where({account_id: user.id})
    .orderBy('kind')
    .pluck('kind');
}

function runJobOn(date: string) {
  server.setTime(`${date}T00:10:00+08:00`);
  return runDailyJob(server.getContext());
}

describe('date reminders', () => {
  test('come once at 30 days and once at 7', async () => {
    const user = await createUser(server);
    await createLinkedVehicle(user, {inspection_due: '2027-03-01'});
    const counts = [];
    for (const daysAhead of [31, 30, 29, 8, 7, 7, 0, -1]) {
      await runJobOn(addToDate('2027-03-01', -daysAhead, 'days'));
      counts.push((await listReminderKinds(user)).length);
    }
    expect(counts).toEqual([0, 1, 1, 1, 2, 2, 2, 2]);
  });

  test('cover every kind of date, after a late link too', async () => {
    const user = await createUser(server);
    const date = '2027-01-20';
    await createLinkedVehicle(user, {
      inspection_due: date,
      insurance_due: date,
    });
    await createLinkedLicence(user, {
      valid_until: date,
      review_due: date,
      medical_due: date,
    });
    await runJobOn(TODAY);
    expect(await listReminderKinds(user)).toEqual([
      'inspection_due',
      'insurance_due',
      'licence_expiry',
      'medical_due',
      'review_due',
    ]);
  });

  test('skip scrapped vehicles and revoked licences', async () => {
    const user = await createUser(server);
    await createLinkedVehicle(user, {
      status: 'scrapped',
      inspection_due: '2027-01-20',
    });
    await createLinkedLicence(user, {
      status: 'revoked',
      valid_until: '2027-01-20',
    });
    await runJobOn(TODAY);
    expect(await listReminderKinds(user)).toEqual([]);
  });

  test('follow a deferred date instead of the original', async () => {
    const user = await createUser(server);
    const licence = await createLinkedLicence(user, {
      valid_until: '2027-01-20',
    });
    await server.db('licence_deferrals').insert({
      licence_id: licence.id,
      obligation: 'renewal',
      original_date: '2027-01-20',
      deferred_until: '2027-02-05',
      granted_at: TODAY,
    });
    await runJobOn(TODAY);
    const {body} = await user.call('listReminders');
    expect(body.items.map(({message}) => message)).toEqual([
      'Your licence must be renewed by 2027-02-05.',
    ]);
  });
});

describe('points_high', () => {
  test.each([
    [8, []],
    [9, ['points_high']],
  ])('linking a licence with %i points gives %j', async (points, expected) => {
    const user = await createUser(server);
    await createLinkedLicence(user, {points_used: points});
    expect(await listReminderKinds(user)).toEqual(expected);
  });

  test('comes each time an import raises the points to 9 or more', async () => {
    const user = await createUser(server);
    await createLinkedLicence(user);
    const counts = [];
    for (const points of [9, 9, 0, 9]) {
      await importLicence(server, user, {points_used: points});
      counts.push((await listReminderKinds(user)).length);
    }
    expect(counts).toEqual([1, 1, 1, 2]);
  });
});

describe('new_violation', () => {
  test("skips the old violations of a region's first import only", async () => {
    const user = await createUser(server);
    const car = await createLinkedVehicle(user);
    const oldViolation = {region: '120000', occurred_at: '2026-10-01'};
    await importViolation(server, car, oldViolation);
    expect(await listReminderKinds(user)).toEqual([]);
    await importViolation(server, car, oldViolation);
    expect(await listReminderKinds(user)).toEqual(['new_violation']);
  });

  test('is not repeated by a repeated import', async () => {
    const user = await createUser(server);
    const car = await createLinkedVehicle(user);
    const {row} = await importViolation(server, car);
    await importViolation(server, car, row);
    expect(await listReminderKinds(user)).toEqual(['new_violation']);
  });
});

test('reminders are paged newest first, without gaps or repeats', async () => {
  const user = await createUser(server);
  const values = Array.from({length: PAGE_SIZE + 1}, (_item, index) => index);
  for (const pointsUsed of values) {
    await createReminder(server.getContext(), {
      accountId: user.id,
      targetId: user.id,
      kind: 'points_high',
      details: {pointsUsed},
    });
  }
  const first = (await user.call('listReminders')).body;
  const second = (
    await user.call('listReminders', {query: {after: first.next}})
  ).body;
  expect(
    [...first.items, ...second.items].map(({details}) => details.pointsUsed),
  ).toEqual(values.reverse());
  expect(second.next).toBeNull();
});

describe('the daily job', () => {
  test('runs once a day however many servers ask', async () => {
    server.setTime('2027-06-01T00:10:00+08:00');
    const results = await Promise.all(
      [1, 2, 3, 4].map(() => runDailyJobIfDue(server.getContext())),
    );
    results.push(await runDailyJobIfDue(server.getContext()));
    expect(results.filter(Boolean)).toHaveLength(1);
  });

  test('deletes a photo that stays unattached for more than 30 days', async () => {
    const user = await createUser(server);
    const {body} = await user.call('uploadAttachment', {
      photo: await drawPortrait(),
    });
    server.advanceTime(30 * DAY_MS);
    expect(await runDailyJob(server.getContext())).toMatchObject({
      deletedPhotos: 0,
    });
    server.advanceTime(1000);
    expect(await runDailyJob(server.getContext())).toMatchObject({
      deletedPhotos: 1,
    });
    expect(await server.db('photos').where(body)).toEqual([]);
  });

  test('deletes expired sessions and keeps live ones', async () => {
    await createUser(server);
    server.advanceTime(31 * DAY_MS);
    const activeUser = await createUser(server);
    await runDailyJob(server.getContext());
    expect(await server.db('sessions').pluck('account_id')).toEqual([
      activeUser.id,
    ]);
  });
});
