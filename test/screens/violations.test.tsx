import {AppState} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {LICENCE, VEHICLE, VIOLATION} from './support/records';
import {
  advanceTime,
  confirmDialog,
  launchSignedIn,
  pressButton,
  pressByRole,
} from './support/renderApp';

async function openViolation(changes = {}, licence = LICENCE) {
  const violation = {...VIOLATION, ...changes};
  const app = await launchSignedIn({
    vehicles: [VEHICLE],
    licence,
    violations: [violation],
  });
  await pressButton(/^Violations/);
  if (violation.state !== 'unhandled') {
    await pressByRole('radio', 'Handled');
  }
  await pressButton(/超速行驶/);
  return {...app, violation};
}

async function confirmHandling() {
  await pressButton('Handle');
  await pressByRole('checkbox', /^I was driving/);
  await pressButton('Confirm and handle');
}

async function openPaymentPage() {
  const app = await openViolation({state: 'handled_unpaid'});
  await pressButton('Pay ¥200');
  return {...app, view: app.device.PaymentView.mock.lastCall[0]};
}

test('handling is disabled until the driver is confirmed', async () => {
  await openViolation();
  await pressButton('Handle');
  expect(
    screen.getByRole('button', {name: 'Confirm and handle'}),
  ).toBeDisabled();
});

test('exactly 12 points is sent only after the warning is accepted', async () => {
  const {backend} = await openViolation({}, {...LICENCE, pointsUsed: 9});
  await confirmHandling();
  expect(screen.getByText('Your licence will be withheld')).toBeOnTheScreen();
  expect(backend.listRequests('handleViolation')).toEqual([]);
  await confirmDialog('Take the points');
  expect(backend.listRequests('handleViolation')).toMatchObject([
    {body: {licenceId: LICENCE.id, expectedTotalPoints: 12}},
  ]);
});

test('without a licence, handling offers to link one', async () => {
  await openViolation({}, null);
  await pressButton('Handle');
  await pressButton('Link licence');
  expect(screen.getByLabelText('File number')).toBeOnTheScreen();
});

test('a failed request keeps the confirmed driver', async () => {
  const {backend} = await openViolation();
  backend.failEndpoint('handleViolation');
  await confirmHandling();
  expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('after a lost answer, the screen shows that handling succeeded', async () => {
  const {backend} = await openViolation();
  backend.delayEndpoint('handleViolation', 16_000);
  await confirmHandling();
  await advanceTime(15_000);
  expect(screen.getByText('This violation has been handled')).toBeOnTheScreen();
});

test('a handled warning offers no payment', async () => {
  await openViolation({state: 'handled_unpaid', fine: 0});
  expect(screen.getByText('Handled, no fine')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Pay/})).toBeNull();
});

test('a violation that the server no longer shows is not read from the saved list', async () => {
  const {backend} = await openViolation();
  await pressButton('Back');
  backend.refuseEndpoint('getViolation', 'not_found');
  await pressButton(/超速行驶/);
  expect(screen.getByText('This record is not available')).toBeOnTheScreen();
});

test('Pay is disabled offline', async () => {
  const {setOnline} = await openViolation({state: 'handled_unpaid'});
  await setOnline(false);
  expect(screen.getByRole('button', {name: 'Pay ¥200'})).toBeDisabled();
});

test('starting a payment times out after 15 seconds', async () => {
  const {backend} = await openViolation({state: 'handled_unpaid'});
  backend.delayEndpoint('startPayment', 16_000);
  await pressButton('Pay ¥200');
  await advanceTime(15_000);
  expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
});

test('reaching the return address does not show the fine as paid', async () => {
  const {view} = await openPaymentPage();
  act(view.onReturn);
  await advanceTime();
  expect(screen.getByText('Handled, unpaid')).toBeOnTheScreen();
});

test('closing the payment page re-reads the violation', async () => {
  const {violation} = await openPaymentPage();
  violation.state = 'paid';
  await pressButton('Back');
  expect(screen.getByText('Paid')).toBeOnTheScreen();
});

test('coming back from a wallet app closes the page of a paid fine', async () => {
  AppState.addEventListener.mockClear();
  const {violation} = await openPaymentPage();
  violation.state = 'paid';
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
  await advanceTime();
  expect(screen.getByText('Paid')).toBeOnTheScreen();
});

test('a payment page that fails to load leads back to Pay', async () => {
  const {view} = await openPaymentPage();
  act(view.onLoadError);
  await pressButton('Go back');
  expect(screen.getByRole('button', {name: 'Pay ¥200'})).toBeEnabled();
});
