import {fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS} from '@lutong/contract';
import {LICENCE, VEHICLE} from './support/records';
import {
  advanceTime,
  confirmDialog,
  fillField,
  launchApp,
  launchSignedIn,
  pressButton,
  pressByRole,
} from './support/renderApp';

const VIN_LABEL = 'Last 6 characters of the VIN';

async function fillVehicleForm(plateNumber = 'a12345') {
  const app = await launchSignedIn();
  await pressButton('Link a vehicle');
  await fillField('Plate number', plateNumber);
  await fillField(VIN_LABEL, '204518');
  return app;
}

describe('adding a vehicle', () => {
  test.each([
    ['a12345', '京A12345', '02'],
    ['鲁B·1234挂', '鲁B1234挂', '15'],
    ['133046使', '133046使', '03'],
  ])('sends %s as %s of type %s', async (typed, plateNumber, plateType) => {
    const {backend} = await fillVehicleForm(typed);
    await pressButton('Link vehicle');
    expect(backend.listRequests('linkVehicle')[0].body).toEqual({
      plateNumber,
      plateType,
      vinTail6: '204518',
    });
  });

  test('says what to change in a mistyped plate', async () => {
    await fillVehicleForm('A1234O');
    await pressButton('Link vehicle');
    expect(screen.getByText(/Did you mean the digit 0/)).toBeOnTheScreen();
  });

  test('shows "Service busy" after 15 seconds and keeps the input', async () => {
    const {backend} = await fillVehicleForm();
    backend.delayEndpoint('linkVehicle', 20_000);
    await pressButton('Link vehicle');
    await advanceTime(13_000);
    expect(screen.queryByText('Service busy, try again')).toBeNull();
    await advanceTime(2000);
    expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText(VIN_LABEL)).toHaveDisplayValue('204518');
  });

  test('retries with the same idempotency key', async () => {
    const {backend} = await fillVehicleForm();
    backend.failEndpoint('linkVehicle');
    await pressButton('Link vehicle');
    await pressButton('Link vehicle');
    const keys = backend
      .listRequests('linkVehicle')
      .map(({headers}) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test.each([
    ['not_verified', /once your identity check is approved/],
    ['vehicle_not_owned', /A recent transfer may not be recorded yet/],
    ['vin_tail_incorrect', /Copy them from/],
    ['region_disabled', 'Find an office'],
    ['registry_check_limit', /after midnight/],
    ['vehicle_limit', /Unlink one to make room/],
  ])('gives %s a next step', async (code, nextStep) => {
    const {backend} = await fillVehicleForm();
    backend.refuseEndpoint('linkVehicle', code);
    await pressButton('Link vehicle');
    expect(screen.getByText(nextStep)).toBeOnTheScreen();
  });

  test('clears a wrong VIN tail error when the tail is edited', async () => {
    const {backend} = await fillVehicleForm();
    backend.refuseEndpoint('linkVehicle', 'vin_tail_incorrect');
    await pressButton('Link vehicle');
    expect(screen.getByRole('alert')).toHaveTextContent(/do not match/);
    fireEvent(screen.getByLabelText(VIN_LABEL), 'change');
    expect(screen.queryByText(/do not match/)).toBeNull();
  });

  test("shows the server's message for an unknown code", async () => {
    const {backend} = await fillVehicleForm();
    backend.refuseEndpoint('linkVehicle', 'added_later', {
      message: 'A newer rule applies',
    });
    await pressButton('Link vehicle');
    expect(screen.getByText('A newer rule applies')).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await fillVehicleForm();
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText(VIN_LABEL)).toHaveDisplayValue('204518');
  });
});

test('the screen-reader action unlinks a vehicle', async () => {
  await launchSignedIn({vehicles: [VEHICLE]});
  await pressButton('Vehicles');
  fireEvent(screen.getByText(VEHICLE.model), 'accessibilityAction', {
    nativeEvent: {actionName: 'unlink'},
  });
  await confirmDialog('Unlink');
  expect(screen.getByText('No vehicles linked')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const {backend} = await launchSignedIn({vehicles: [VEHICLE]});
  backend.failEndpoint('listVehicles');
  await pressButton('Vehicles');
  backend.clearFault('listVehicles');
  await pressButton('Try again');
  expect(screen.getByText(VEHICLE.model)).toBeOnTheScreen();
});

test("days left follow the server's clock, not the phone's", async () => {
  await launchSignedIn({
    vehicles: [{...VEHICLE, inspectionDue: '2027-01-18'}],
    clockOffsetMs: 10 * DAY_MS,
  });
  expect(screen.getByText('Due today')).toBeOnTheScreen();
});

test('a saved licence expires by its date while offline', async () => {
  const app = await launchSignedIn({
    licence: {...LICENCE, validUntil: '2027-01-08'},
  });
  await pressButton('Licence');
  await app.setOnline(false);
  jest.setSystemTime(Date.now() + DAY_MS);
  await launchApp(app);
  await pressButton('Licence');
  expect(screen.getByText('No, you may not drive')).toBeOnTheScreen();
});

test('a typed licence number is validated', async () => {
  await launchSignedIn();
  await pressButton('Link my licence');
  await pressByRole('checkbox', /same as my ID number/);
  await fillField('Licence number', '11019919880412001');
  await pressButton('Link licence');
  expect(screen.getByText(/An ID number has 18 characters/)).toBeOnTheScreen();
});

test('a screen that throws shows the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await launchSignedIn({vehicles: [{...VEHICLE, plateNumber: null}]});
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
