import {DAY_MS} from '@lutong/contract';
import {
  buildPerson,
  createLinkedVehicle,
  createUser,
  importVehicle,
  importViolation,
} from '../support/factories';
import {auditDeskPage} from './support/audit';
import {expect, test} from './support/fixtures';

async function submitFacePhoto(phone) {
  await phone.pressButton('Add a photo');
  await phone.chooseLibraryPhotos();
  await expect(phone.getButton('View Face photo')).toBeVisible();
  await phone.pressButton('Submit for review');
}

function readPhoneStorage(phone) {
  return phone.page.evaluate(() => JSON.stringify(localStorage));
}

test('a new user registers, is approved at the desk and links an imported vehicle', async ({
  server,
  phone,
  desk,
}) => {
  const person = buildPerson({name: '陈思远'});
  const {link} = await importVehicle(server, person, {
    plate_number: '京N6T208',
  });

  await phone.auditScreen('welcome');
  await phone.enterCode(person);
  await phone.getField('Legal name').fill(person.name);
  await phone.getField('ID number').fill(person.idNumber);
  await phone.pressButton('Home region: Choose');
  await expect(phone.getByRole('radio', 'Beijing')).toBeInViewport();
  await phone.auditScreen('region-sheet');
  await phone.chooseOption('Beijing');
  await phone.getByRole('checkbox').click();
  await phone.auditScreen('register');
  await phone.pressButton('Continue');
  await expect(phone.getText('Step 2 of 2')).toBeVisible();
  await phone.auditScreen('register-photo');
  await submitFacePhoto(phone);
  await expect(phone.getText('Identity check pending')).toBeVisible();

  await desk.goto('/desk/identity');
  await auditDeskPage(desk, 'desk-identity-queue');
  await desk.getByRole('link', {name: person.name}).click();
  await expect(desk.getByText('Matches')).toBeVisible();
  await auditDeskPage(desk, 'desk-identity-case');
  await desk.getByRole('button', {name: 'Approve'}).click();
  await expect(desk.getByText('Your decision is recorded.')).toBeVisible();

  await phone.pressButton('Check again');
  await phone.pressButton('Link a vehicle');
  await phone.pressButton('Use 京N·6T208, Small car');
  await expect(phone.getField('Last 6 characters of the VIN')).toBeFocused();
  await phone.page.keyboard.type(link.vinTail6);
  await phone.pressButton('Link vehicle');
  await expect(phone.getText('1 of 5 linked')).toBeVisible();
  expect(await readPhoneStorage(phone)).not.toContain(person.idNumber);
});

test('a wrong code shows an inline error', async ({server, phone}) => {
  await phone.getField('Mobile number').fill('139 0000 0001');
  await phone.pressButton('Send code');
  await expect(phone.getButton(/^Send a new code in/)).toBeDisabled();
  const wrongCode =
    server.getLatestCode('13900000001') === '000000' ? '111111' : '000000';
  await phone.getField('Six-digit code').fill(wrongCode);
  await expect(phone.getByRole('alert')).toHaveText(/That code is not right/);
  await phone.auditScreen('code');
});

test('a rejected user sees the reason, corrects the identity and resubmits', async ({
  server,
  phone,
}) => {
  const user = await createUser(server, {verification: 'rejected'});
  await phone.signIn(user);
  await expect(phone.getText('照片模糊，无法辨认面部。')).toBeVisible();
  await phone.auditScreen('home-rejected');
  await phone.pressButton('Correct and resubmit');
  await phone.getField('ID number').fill(user.idNumber);
  await phone.getByRole('checkbox').click();
  await phone.pressButton('Continue');
  await submitFacePhoto(phone);
  await expect(phone.getText('Identity check pending')).toBeVisible();
});

test('a dormant account asks for the ID number before it opens', async ({
  server,
  phone,
}) => {
  const user = await createUser(server);
  server.advanceTime(90 * DAY_MS);
  await phone.enterCode(user);
  await phone.getField('ID number').fill(user.idNumber);
  await phone.auditScreen('code-dormant');
  await phone.pressButton('Sign in');
  await expect(phone.getText(`Hello, ${user.name}`)).toBeVisible();
});

test('the new holder of a recycled number is led to Register', async ({
  server,
  phone,
}) => {
  const user = await createUser(server);
  server.advanceTime(90 * DAY_MS);
  await phone.enterCode(user);
  await phone.pressButton('This is not my account');
  await phone.confirmDialog('Register as new');
  await expect(phone.getField('Legal name')).toHaveValue('');
});

test('a second user on the same phone sees nothing of the first', async ({
  server,
  phone,
}) => {
  const first = await createUser(server, {name: '王晓明'});
  await createLinkedVehicle(first, {plate_number: '京A8K526'});
  await phone.signIn(first);
  await phone.openTile('Vehicles');
  await expect(phone.getText('京A·8K526')).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Profile');
  await phone.pressButton('Sign out');
  await phone.confirmDialog('Sign out');

  await phone.signIn(await createUser(server, {name: '刘雨桐'}));
  await phone.setSwitch('Network', 'off');
  await phone.openTile('Vehicles');
  await expect(phone.getText('No vehicles linked')).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTile('Violations');
  await expect(phone.getText('Not loaded yet')).toBeVisible();
  await phone.auditScreen('never-loaded');
  expect(await readPhoneStorage(phone)).not.toMatch(/8K526|王晓明/);
});

test('Profile changes the home region, theme and language, and they survive a restart', async ({
  server,
  phone,
}) => {
  await phone.signIn(await createUser(server));
  await phone.openTab('Profile');
  await phone.auditScreen('profile');
  await phone.pressButton(/^Home region/);
  await phone.chooseOption('Guangdong');
  await phone.chooseOption('Shenzhen');
  await expect(phone.getButton('Home region Shenzhen')).toBeVisible();
  await phone.pressButton(/^Theme/);
  await phone.chooseOption('Dark');
  await phone.pressButton(/^Language/);
  await phone.chooseOption('简体中文');
  await expect
    .poll(() => readPhoneStorage(phone))
    .toMatch(/language\W+zh\W+theme/);

  await phone.page.reload();
  await phone.getByRole('tab', '我的').click();
  await expect(phone.getText('深圳市')).toBeVisible();
  await expect(phone.getText('深色')).toBeVisible();
});

test('the privacy notice opens before sign-in', async ({phone}) => {
  await phone.pressButton('Privacy notice');
  await expect(phone.getText('What we keep')).toBeVisible();
  await phone.auditScreen('privacy');
});

test('a reviewer signs out of the desk', async ({desk}) => {
  await desk.goto('/desk/unknown');
  await auditDeskPage(desk, 'desk-error');
  await desk.getByRole('button', {name: 'Sign out'}).click();
  await expect(desk.getByLabel('Password')).toBeVisible();
  await auditDeskPage(desk, 'desk-sign-in');
});

test('deleting the account previews what is owed, then wipes the phone', async ({
  server,
  phone,
}) => {
  const user = await createUser(server);
  await importViolation(server, await createLinkedVehicle(user));
  await phone.signIn(user);
  await phone.openTab('Profile');
  await phone.pressButton('Delete account');
  await expect(phone.getText('¥200')).toBeVisible();
  await phone.auditScreen('delete-account');
  await phone.pressButton('Delete my account');
  await phone.confirmDialog('Delete');

  await expect(phone.getField('Mobile number')).toBeVisible();
  await expect.poll(() => readPhoneStorage(phone)).not.toContain(user.phone);
  expect(await server.db('accounts')).toEqual([]);
});
