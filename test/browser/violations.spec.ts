import {QINGHAI} from '../../dev/sampleData/regions';
import {importEvidencePhotos} from '../../dev/seeding/evidencePhotos';
import {PENDING_DURATION_MS} from '../../dev/standIns/paymentAuthority';
import {createLinkedVehicle, createUser} from '../support/factories';
import {createDriver, importViolations} from '../support/violationFactories';
import {expect, test} from './support/fixtures';

const VIOLATION_CARD = /超过规定时速/;

async function openViolation(phone, driver) {
  await phone.signIn(driver);
  await phone.openTile('Violations');
  await phone.pressButton(VIOLATION_CARD);
}

function getPaymentButton(phone, name: string) {
  return phone.page.frameLocator('iframe').getByRole('button', {name});
}

test('acceptance check 3: region gate', async ({server, phone}) => {
  await openViolation(
    phone,
    await createDriver(server, {violationColumns: {region: QINGHAI}}),
  );
  await expect(phone.getText('Not yet available in your region')).toBeVisible();
  await expect(phone.getButton('Handle')).toBeDisabled();
  await phone.auditScreen('violation-gated');
});

test('acceptance check 4: handle and pay', async ({server, phone}) => {
  const driver = await createDriver(server, {licenceColumns: {points_used: 6}});
  await openViolation(phone, driver);
  await phone.pressButton('Handle');
  await expect(phone.getText('6 points')).toBeVisible();
  await expect(phone.getText('9 points')).toBeVisible();
  await phone.getByRole('checkbox', /^I was driving/).click();
  await phone.auditScreen('violation-handle');
  await phone.pressButton('Confirm and handle');

  await phone.pressButton('Pay ¥200');
  await expect(getPaymentButton(phone, 'Pay successfully')).toBeVisible();
  await phone.auditScreen('payment');
  await getPaymentButton(phone, 'Pay successfully').click();
  await expect(phone.getText('Paid')).toBeVisible();
  await phone.auditScreen('violation-paid');

  await phone.pressButton('Back');
  await expect(phone.getText('Nothing to handle')).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTile('Licence');
  await expect(phone.getByRole('heading', 'My Licence')).toBeVisible();
  await expect(phone.getText('9 of 12 points used')).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Reminders');
  await expect(phone.getText(/9 (of 12 )?points/)).toBeVisible();
  const {items} = (await driver.call('listReminders')).body;
  expect(items.map(item => item.kind)).toContain('points_high');
});

test('acceptance check 5: points over the limit', async ({server, phone}) => {
  const driver = await createDriver(server, {
    licenceColumns: {points_used: 11},
  });
  await openViolation(phone, driver);
  await phone.pressButton('Handle');
  await expect(
    phone.getText('This would take your licence over 12 points'),
  ).toBeVisible();
  await expect(phone.getButton('Confirm and handle')).toBeDisabled();
  await phone.auditScreen('violation-over-limit');

  expect((await driver.handleViolation()).body.code).toBe('points_limit');
  await phone.pressButton('Back');
  await expect(phone.getText('Unhandled')).toBeVisible();
});

test('acceptance check 11: offline', async ({server, phone}) => {
  await phone.signIn(await createDriver(server));
  await phone.openTile('Violations');
  await expect(phone.getButton(VIOLATION_CARD)).toBeVisible();
  await phone.pressButton('Back');
  await phone.setSwitch('Network', 'off');

  await phone.openTile('Violations');
  await expect(phone.getButton(VIOLATION_CARD)).toBeVisible();
  await expect(phone.getText(/^Offline – last updated at/)).toBeVisible();
  await phone.auditScreen('violations-offline');
  await phone.pressButton(VIOLATION_CARD);
  await expect(phone.getButton('Handle')).toBeDisabled();
  await expect(phone.getText(/^Offline – last updated at/)).toBeVisible();
});

test('a pending payment stays unpaid until a refresh finds it paid', async ({
  server,
  phone,
}) => {
  const driver = await createDriver(server);
  await driver.handleViolation();
  await phone.page.setViewportSize({width: 320, height: 568});
  await openViolation(phone, driver);
  await phone.pressButton('Pay ¥200');
  await getPaymentButton(phone, 'Leave pending').click();
  await expect(phone.getText('Your payment is being confirmed')).toBeVisible();
  await expect(phone.getText('Handled, unpaid')).toBeVisible();
  await expect(phone.getButton('Pay ¥200')).toBeHidden();
  await phone.auditScreen('violation-pending');

  server.advanceTime(PENDING_DURATION_MS);
  await phone.pressButton('Check again');
  await expect(phone.getText('Paid')).toBeVisible();
});

test('a failed payment can be tried again', async ({server, phone}) => {
  const driver = await createDriver(server);
  await driver.handleViolation();
  await openViolation(phone, driver);
  await phone.pressButton('Pay ¥200');
  await getPaymentButton(phone, 'Fail the payment').click();
  await expect(
    phone.getText('The last payment did not go through'),
  ).toBeVisible();
  await phone.pressButton('Pay ¥200');
  await getPaymentButton(phone, 'Pay successfully').click();
  await expect(phone.getText('Paid')).toBeVisible();
});

test('the detail shows the record and its evidence photos', async ({
  server,
  phone,
}) => {
  const driver = await createDriver(server);
  await importEvidencePhotos(server.getContext(), [
    driver.violation.row.number,
  ]);
  await openViolation(phone, driver);
  await expect(phone.getButton(/^View Evidence photo/)).toHaveCount(2);
  for (const text of [
    /^5 Jan 2027, 08:42/,
    /北四环中路学院桥东/,
    '1352',
    '¥200',
    '3 points',
  ]) {
    await expect(phone.getText(text)).toBeVisible();
  }
  await phone.auditScreen('violation');
});

test('without a vehicle, the list leads to My Vehicles', async ({
  server,
  phone,
}) => {
  await phone.signIn(await createUser(server));
  await phone.openTile('Violations');
  await expect(phone.getText('No vehicle linked')).toBeVisible();
  await phone.auditScreen('violations-empty');
  await phone.pressButton('Go to My Vehicles');
  await expect(phone.getButton('Add a vehicle')).toBeVisible();
});

test('a list of 1,000 violations mounts under 50 rows', async ({
  server,
  phone,
}) => {
  const user = await createUser(server);
  await importViolations(
    server,
    await createLinkedVehicle(user),
    1000,
    index =>
      index === 0 ? {place: '最早的地点', occurred_at: '2026-01-01 08:00'} : {},
  );
  await phone.signIn(user);
  await phone.openTile('Violations');

  const rows = phone.frame.getByText(VIOLATION_CARD);
  await rows.first().hover();
  let maxRowCount = 0;
  while (!(await phone.getText('最早的地点').isVisible())) {
    await phone.page.mouse.wheel(0, 10_000);
    maxRowCount = Math.max(maxRowCount, await rows.count());
  }
  expect(maxRowCount).toBeGreaterThan(0);
  expect(maxRowCount).toBeLessThan(50);
});
