import {screen} from '@testing-library/react-native';
import {USER} from './support/records';
import {
  fillField,
  launchSignedIn,
  pressButton,
  pressByRole,
} from './support/renderApp';
import {PLATE_HOLD} from './support/responders/plates';

const ACTIONS = ['Refresh', 'Find matching numbers', 'Hold this plate'];

async function openPlatePick(records = {}) {
  const app = await launchSignedIn(records);
  await pressButton(/^Plate pick/);
  return app;
}

async function submitInvoice(invoiceNumber = '04300001') {
  await fillField('Invoice number', invoiceNumber);
  await fillField('VIN', PLATE_HOLD.vin);
  await pressButton('Show numbers');
}

async function chooseCandidate(records = {}) {
  const app = await openPlatePick(records);
  await submitInvoice();
  await pressByRole('radio', /6K018/);
  return app;
}

function listEnabledActions() {
  return ACTIONS.filter(
    name => !screen.queryByRole('button', {name, disabled: true}),
  );
}

test('an invoice code is named as such without a request', async () => {
  const {backend} = await openPlatePick();
  await submitInvoice('111002720011');
  expect(
    screen.getByText(/^These 12 digits are the invoice code/),
  ).toBeOnTheScreen();
  expect(backend.listRequests('openPlatePick')).toEqual([]);
});

test('an unknown invoice keeps the input and offers an office', async () => {
  const {backend} = await openPlatePick();
  backend.refuseEndpoint('openPlatePick', 'invoice_not_owned');
  await submitInvoice();
  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(PLATE_HOLD.vin);
  expect(
    screen.getByRole('button', {name: 'Find an office'}),
  ).toBeOnTheScreen();
});

test('an unverified user cannot look up an invoice', async () => {
  await openPlatePick({user: {...USER, verification: 'pending_verification'}});
  expect(screen.getByRole('button', {name: 'Show numbers'})).toBeDisabled();
});

test('every action is disabled offline', async () => {
  const {setOnline} = await chooseCandidate();
  expect(listEnabledActions()).toEqual(ACTIONS);
  await setOnline(false);
  expect(listEnabledActions()).toEqual([]);
});

test('every action is disabled when the region is switched off after Home loaded', async () => {
  const regionFeatures = [
    {region: USER.homeRegion, feature: 'plate_pick', enabled: true},
  ];
  await chooseCandidate({regionsEnabled: false, home: {regionFeatures}});
  expect(listEnabledActions()).toEqual([]);
});

test('with no refreshes left, a candidate can still be held', async () => {
  await chooseCandidate({platePick: {refreshesLeft: 0}});
  expect(listEnabledActions()).toEqual(['Hold this plate']);
});

test('a hold past its end is shown as expired', async () => {
  await openPlatePick({
    plateHolds: [{...PLATE_HOLD, heldUntil: '2027-01-08T09:00:00+08:00'}],
  });
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('the invoice form is disabled behind a grey tile', async () => {
  await openPlatePick({regionsEnabled: false});
  expect(screen.getByRole('button', {name: 'Show numbers'})).toBeDisabled();
});
