import {runDailyJob} from '../../server/src/features/daily/dailyJob';
import {
  createLinkedLicence,
  createLinkedVehicle,
  createUser,
} from '../support/factories';
import {expect, test} from './support/fixtures';

test('opening a reminder marks it read and leads to its record', async ({
  server,
  phone,
}) => {
  const user = await createUser(server);
  await createLinkedVehicle(user, {
    plate_number: '京A8K526',
    inspection_due: '2027-01-31',
  });
  await createLinkedLicence(user, {points_used: 9});
  await runDailyJob(server.getContext());
  await phone.signIn(user);
  await phone.pressButton('Reminders, 2 unread');
  await phone.pressButton(/^The inspection of 京A·8K526 is due by 31 Jan 2027/);
  await expect(phone.getText('VIN ends in')).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getByRole('tab', 'Reminders, 1 unread')).toBeVisible();
  await phone.auditScreen('reminders');

  await phone.setSwitch('Phone language', 'zh');
  await expect(
    phone.getText(/^京A·8K526 的检验有效期至 2027年1月31日/),
  ).toBeVisible();
});

test('a list of 1,000 reminders mounts under 50 rows', async ({
  server,
  phone,
}) => {
  const user = await createUser(server);
  await server.db('reminders').insert(
    Array.from({length: 1000}, (_item, index) => ({
      account_id: user.id,
      target_id: user.id,
      kind: 'new_violation',
      details: {plateNumber: `京A${10000 + index}`},
      created_at: server.getContext().now,
    })),
  );
  await phone.signIn(user);
  await phone.openTab('Reminders');
  const rows = phone.getText(/^A new violation was recorded/);
  await rows.first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    await expect(phone.getText(/京A·10000/)).toBeVisible({timeout: 200});
  }).toPass({intervals: [0]});
  expect(await rows.count()).toBeLessThan(50);
});
