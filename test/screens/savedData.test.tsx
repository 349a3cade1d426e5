import {AppState} from 'react-native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS} from '@lutong/contract';
import {rootReducer} from '../../src/store/rootReducer';
import {officesLoaded} from '../../src/store/savedOffices';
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
import {APPLICATION} from './support/responders/applications';

const DEFERRABLE_LICENCE = {...LICENCE, validUntil: '2027-03-08'};

beforeEach(() => AppState.addEventListener.mockClear());

function changeAppState(state) {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

async function relaunchOffline(app) {
  await app.setOnline(false);
  await launchApp(app);
}

async function openReasonStep() {
  await pressButton(/^Deferrals/);
  await pressButton('Defer renewal');
  await pressButton('Continue');
}

describe('after a write whose refetch fails, an offline launch shows', () => {
  test('the linked vehicle', async () => {
    const app = await launchSignedIn();
    await pressButton('Link a vehicle');
    await fillField('Plate number', 'A12345');
    await fillField('Last 6 characters of the VIN', '204518');
    app.backend.failEndpoint('getHome');
    app.backend.failEndpoint('listVehicles');
    await pressButton('Link vehicle');
    await relaunchOffline(app);
    await pressButton('Vehicles');
    expect(screen.getByText(VEHICLE.model)).toBeOnTheScreen();
  });

  test('the withdrawn application', async () => {
    const app = await launchSignedIn({applications: [APPLICATION]});
    await pressByRole('tab', 'Applications');
    await pressButton(/Renewal deferral/);
    app.backend.failEndpoint('listApplications');
    app.backend.failEndpoint('getApplication');
    await pressButton(/^Withdraw/);
    await confirmDialog(/^Withdraw/);
    await relaunchOffline(app);
    await pressByRole('tab', 'Applications');
    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });
});

test("Home's newer licence replaces the saved one", async () => {
  const app = await launchSignedIn({licence: LICENCE});
  await pressButton('Licence');
  app.backend.records.licence = {...LICENCE, status: 'suspended'};
  await relaunchOffline(await launchApp(app));
  await pressButton('Licence');
  expect(screen.getByText('No, you may not drive')).toBeOnTheScreen();
});

test('leaving the app stores the draft before any timer runs', async () => {
  const {device} = await launchSignedIn({licence: DEFERRABLE_LICENCE});
  await openReasonStep();
  fireEvent.changeText(screen.getByLabelText(/^Note for/), '住院治疗');
  changeAppState('background');
  expect([...device.storedItems.values()].join()).toContain('住院治疗');
});

test('retrying the list of applications keeps the deferral form mounted', async () => {
  const {backend} = await launchSignedIn({licence: DEFERRABLE_LICENCE});
  backend.failEndpoint('listApplications');
  await openReasonStep();
  backend.delayEndpoint('listApplications', 10_000);
  changeAppState('active');
  await advanceTime();
  expect(screen.getByLabelText(/^Note for/)).toBeOnTheScreen();
});

test('a saved response that crashed a screen does not crash the next launch', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const app = await launchSignedIn({
    vehicles: [{...VEHICLE, plateNumber: null}],
  });
  consoleError.mockRestore();
  app.backend.records.vehicles = [VEHICLE];
  await launchApp(app);
  expect(screen.getByText('1 linked')).toBeOnTheScreen();
});

test('a response delivered after a suspension does not set the clock back', async () => {
  const app = await launchSignedIn({
    vehicles: [{...VEHICLE, inspectionDue: '2027-01-09'}],
  });
  async function adapter(config) {
    const response = await app.backend.adapter(config);
    jest.setSystemTime(Date.now() + DAY_MS);
    return response;
  }
  await launchApp({...app, backend: {...app.backend, adapter}});
  await advanceTime(30_000);
  expect(screen.getByText('Due today')).toBeOnTheScreen();
});

test("saved Chinese text stays under Android's 2 MB limit for a value", () => {
  const text = '路'.repeat(10_000);
  const ids = Array.from({length: 100}, (_value, index) => String(index));
  const state = [
    officesLoaded({
      offices: ids.map(id => ({id, name: text})),
      calendar: [],
      loadedAt: 0,
    }),
    ...ids.map(id => ({
      type: 'api/executeQuery/fulfilled',
      payload: {text},
      meta: {
        arg: {endpointName: 'getHome', queryCacheKey: id},
        fulfilledTimeStamp: 0,
      },
    })),
  ].reduce((current, action) => rootReducer(current, action), undefined);
  expect(Buffer.byteLength(JSON.stringify(state))).toBeLessThan(2_000_000);
});
