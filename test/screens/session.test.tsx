import {screen} from '@testing-library/react-native';
import {ENDPOINT_NAMES} from '@lutong/contract';
import {USER, VEHICLE} from './support/records';
import {
  advanceTime,
  confirmDialog,
  fillField,
  launchApp,
  launchSignedIn,
  pressButton,
  pressByRole,
  signIn,
} from './support/renderApp';
import {responders} from './support/responders';

function readStorage(device) {
  return [...device.storedItems.values()].join();
}

async function signOut() {
  await pressByRole('tab', 'Profile');
  await pressButton('Sign out');
  await confirmDialog('Sign out');
}

test('the in-memory backend answers every endpoint', () => {
  expect(Object.keys(responders).sort()).toEqual([...ENDPOINT_NAMES].sort());
});

test('a foreign number is refused without a request', async () => {
  const {backend} = await launchApp();
  await fillField('Mobile number', '+44 7700 900123');
  await pressButton('Send code');
  expect(
    screen.getByText(/Only mainland China mobile numbers/),
  ).toBeOnTheScreen();
  expect(backend.requests).toEqual([]);
});

test('a new code can be requested only after 60 seconds', async () => {
  await launchApp();
  await fillField('Mobile number', USER.phone);
  await pressButton('Send code');
  expect(
    screen.getByRole('button', {name: /^Send a new code in/}),
  ).toBeDisabled();
  await advanceTime(60_000);
  expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
});

test('the token goes out as a bearer header and stays out of plain storage', async () => {
  const {backend, device} = await launchSignedIn();
  const token = await device.tokenStorage.readToken();
  expect(backend.listRequests('getHome')[0].headers.Authorization).toBe(
    `Bearer ${token}`,
  );
  expect(readStorage(device)).not.toContain(token);
});

test("a returning user's Home is painted before any answer, with one request", async () => {
  const app = await launchSignedIn({vehicles: [VEHICLE]});
  app.backend.requests.length = 0;
  app.backend.delayEndpoint('getHome', 10_000);
  await launchApp(app);
  expect(screen.getByText('1 linked')).toBeOnTheScreen();
  await advanceTime(10_000);
  expect(app.backend.requests.map(({name}) => name)).toEqual(['getHome']);
});

test('a 401 wipes the phone and returns to Welcome', async () => {
  const {backend, device} = await launchSignedIn({vehicles: [VEHICLE]});
  backend.refuseEndpoint('listVehicles', 'session_expired');
  await pressButton('Vehicles');
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  expect(await device.tokenStorage.readToken()).toBeNull();
  expect(readStorage(device)).not.toContain(VEHICLE.plateNumber);
});

test("signing out ends the server's session", async () => {
  const {backend, device} = await launchSignedIn();
  const token = await device.tokenStorage.readToken();
  await signOut();
  expect(backend.listRequests('signOut')[0].headers.Authorization).toBe(
    `Bearer ${token}`,
  );
});

test('signing out offline wipes the phone', async () => {
  const {device, setOnline} = await launchSignedIn();
  await setOnline(false);
  await signOut();
  expect(await device.tokenStorage.readToken()).toBeNull();
  expect(readStorage(device)).not.toContain(USER.name);
});

test('a late answer from the old session does not reach the next user', async () => {
  const app = await launchSignedIn({vehicles: [VEHICLE]});
  app.backend.delayEndpoint('getHome', 10_000);
  await launchApp(app);
  await signOut();
  app.backend.clearFault('getHome');
  app.backend.records.vehicles = [];
  await signIn();
  await advanceTime(10_000);
  expect(screen.getByText('None linked')).toBeOnTheScreen();
  expect(readStorage(app.device)).not.toContain(VEHICLE.plateNumber);
});

test('a token left by an earlier installation is discarded', async () => {
  const app = await launchSignedIn();
  app.device.storedItems.clear();
  await launchApp(app);
  expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
  expect(await app.device.tokenStorage.readToken()).toBeNull();
});
