import {loadOffices} from '../../dev/sampleData/offices';
import {SHANGHAI, SHENZHEN} from '../../dev/sampleData/regions';
import {importRows} from '../../dev/seeding/importRows';
import {
  createLinkedLicence,
  createLinkedVehicle,
  createUser,
} from '../support/factories';
import {buildOffice} from '../support/officeFactories';
import {expect, test} from './support/fixtures';

const NEAREST = '东城区交通服务大厅';
const DISTANCE = /\d (km|m)$/;

function getCards(phone) {
  return phone.getByRole('radio', /^\d+ /);
}

async function openLocated(phone, position = 'Beijing') {
  await phone.setSwitch('Location permission', 'granted');
  await phone.setSwitch('Position', position);
  await phone.pressButton(/^Find an office/);
  await expect(phone.getText(/^Nearest first/)).toBeVisible();
}

async function scrollList(phone, distance: number) {
  const {x, y, width, height} = await phone.frame.boundingBox();
  await phone.page.mouse.move(x + width / 2, y + height - 100);
  await phone.page.mouse.wheel(0, distance);
}

test.beforeEach(({server}) => loadOffices(server.getContext()));

test('acceptance check 12: locations without location access', async ({
  server,
  phone,
}) => {
  await phone.setSwitch('Location permission', 'denied');
  await phone.signIn(await createUser(server, {homeRegion: SHENZHEN}));
  await phone.openTile('Locations');

  await expect(phone.getByRole('heading', 'Shenzhen')).toBeInViewport();
  await expect(phone.getText(DISTANCE)).toHaveCount(0);
  await phone.auditScreen('locations-denied');
  for (const region of ['Guangzhou', 'Beijing', 'Langfang']) {
    await expect(async () => {
      await scrollList(phone, 300);
      await expect(phone.getByRole('heading', region)).toBeInViewport({
        timeout: 200,
      });
    }).toPass({intervals: [0]});
    await expect(phone.getText(DISTANCE)).toHaveCount(0);
  }
});

test('lists the nearest offices once the user allows location', async ({
  phone,
}) => {
  await phone.pressButton(/^Find an office/);
  await expect(phone.getByRole('heading', 'Beijing')).toBeVisible();
  await phone.auditScreen('locations-not-asked');
  await phone.pressButton('Use my location');

  await expect(
    phone.getByRole(
      'radio',
      new RegExp(`^1 ${NEAREST} 1.6 km Open until 12:00`),
    ),
  ).toBeInViewport();
  await phone.chooseOption(/^1 /);
  await expect(phone.getByRole('radio', /^Marker 1:/)).toBeChecked();
  await phone.auditScreen('locations-located');
});

test('a marker scrolls to its card, also on a small phone', async ({phone}) => {
  await openLocated(phone, 'Beijing, approximate');
  await phone.page.setViewportSize({width: 320, height: 568});
  await phone.chooseOption(/^Marker 6:/);

  await expect(phone.getByRole('radio', /^6 /)).toBeChecked();
  await expect(phone.getByRole('radio', /^6 /)).toBeInViewport({ratio: 0.9});
});

test('the markers follow the cards as the list scrolls', async ({phone}) => {
  await openLocated(phone);
  await scrollList(phone, 1400);
  await expect(phone.getByRole('radio', /^Marker 8:/)).toBeVisible();
  await phone.auditScreen('locations-scrolled');
});

test('filters by business, region and day', async ({phone}) => {
  await phone.pressButton(/^Find an office/);
  await phone.pressButton('Business');
  await phone.auditScreen('business-sheet');
  await phone.chooseOption('Exams');
  await phone.pressButton('Region');
  await phone.chooseOption('Qinghai');
  await phone.chooseOption('Xining');
  await expect(getCards(phone)).toHaveCount(2);

  await phone.pressButton('Day');
  await phone.auditScreen('day-sheet');
  await phone.chooseOption(/^Mon 8 Feb/);
  await expect(phone.getText('No office is open on Mon 8 Feb')).toBeVisible();
  await phone.auditScreen('locations-empty');
  await phone.pressButton('Show Sun 14 Feb');
  await expect(getCards(phone)).toHaveCount(2);
});

test('the list and an office open after an offline restart', async ({
  phone,
}) => {
  await openLocated(phone);
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(NEAREST);
  await phone.setSwitch('Network', 'off');
  await phone.page.reload();
  await openLocated(phone, 'Beijing, approximate');

  await expect(phone.getText(/^Offline – last updated at/)).toBeVisible();
  await expect(phone.getByRole('radio', /^1 /)).toContainText('About 2 km');
  await phone.auditScreen('locations-offline');
  await phone.pressButton(`Details of ${NEAREST}`);
  await expect(phone.getText('下午系统维护')).toBeVisible();
});

test('Navigate hands the office to the chosen map app', async ({phone}) => {
  await openLocated(phone);
  await phone.pressButton(`Navigate to ${NEAREST}`);
  await phone.chooseOption('Baidu Maps');
  await phone.chooseOption('Transit');
  await phone.auditScreen('navigate');
  await phone.pressButton('Open Baidu Maps');

  await expect(phone.getLastHandOff()).toHaveText(
    /^baidumap:.*latlng:39.938800,116.410400&coord_type=gcj02&mode=transit/,
  );
});

test('Navigate offers the address when there is no map app', async ({
  phone,
}) => {
  await phone.setSwitch('Map apps', 'none');
  await openLocated(phone);
  await phone.pressButton(`Navigate to ${NEAREST}`);
  await phone.pressButton('Copy address');

  await expect(phone.getLastHandOff()).toHaveText(
    'Copied: 北京市东城区安行街25号',
  );
  await phone.auditScreen('navigate-no-app');
});

test('an expired licence leads to the licence offices of its region', async ({
  server,
  phone,
}) => {
  server.setTime('2027-02-09T10:00:00+08:00');
  const user = await createUser(server);
  await createLinkedVehicle(user);
  await createLinkedLicence(user, {
    region: SHANGHAI,
    valid_until: '2026-12-01',
  });
  await phone.signIn(user);
  await phone.openTile('Licence');
  await phone.pressButton(/^Find an office/);

  await expect(phone.getButton('Business: Licence')).toBeVisible();
  await expect(phone.getByRole('heading', 'Shanghai')).toBeVisible();
  await phone.auditScreen('locations-errand');
  await phone
    .getButton(/^Details of/)
    .first()
    .click();
  await expect(phone.getText('Same region')).toBeVisible();
  await phone.auditScreen('office');
  await phone.getText('Make-up working day').scrollIntoViewIfNeeded();
  await phone.auditScreen('office-hours');
});

test('a list of 1,000 offices mounts fewer than 50 rows', async ({
  server,
  phone,
}) => {
  const rows = Array.from({length: 1000}, () => buildOffice());
  await importRows(server.getContext(), 'offices', rows);
  const mountedRows = phone.frame.locator('[aria-label^="Details of"]');
  await phone.pressButton(/^Find an office/);
  await expect(phone.getByRole('radio', /^1 /)).toBeVisible();
  expect(await mountedRows.count()).toBeLessThan(50);

  await scrollList(phone, 100_000);
  await expect(phone.getByRole('radio', /^\d{3} /).first()).toBeVisible();
  expect(await mountedRows.count()).toBeLessThan(50);
});

test.describe('on a phone in another time zone', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('hours follow the day and time in Beijing', async ({server, phone}) => {
    // It is Sunday evening on the phone.
    server.setTime('2027-01-11T12:10:00+08:00');
    await openLocated(phone);

    await expect(phone.getByRole('radio', /^1 /)).toContainText(
      'Lunch break until 13:30',
    );
    await expect(phone.getText('Hours are in Beijing time.')).toBeVisible();
  });
});
