import Geolocation from '@react-native-community/geolocation';
import {Linking} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import {createLocationService} from '../../../src/native/location';
import {createPermissionService} from '../../../src/native/permissions';
import {setPlatform} from '../support/platform';
import {setSystemStatuses} from '../support/systemPermissions';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.useFakeTimers();

const {ANDROID, IOS} = PERMISSIONS;
const ERROR_CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const {getCurrentPosition} = Geolocation;
let location;

function queuePosition() {
  getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({coords: {latitude: 39.9, longitude: 116.4, accuracy: 65}}),
  );
}

function queueError(errorName) {
  getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({code: ERROR_CODES[errorName]}),
  );
}

function listHighAccuracyFlags() {
  return getCurrentPosition.mock.calls.map(call => call[2].enableHighAccuracy);
}

beforeEach(() => {
  jest.clearAllMocks();
  getCurrentPosition.mockReset();
  setPlatform('android');
  setSystemStatuses({
    [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    [ANDROID.ACCESS_FINE_LOCATION]: 'granted',
    [IOS.LOCATION_WHEN_IN_USE]: 'granted',
  });
  location = createLocationService(createPermissionService());
});

test('configures the library without Play services or its own prompts', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      locationProvider: 'android',
      skipPermissionRequests: true,
    }),
  );
});

test('returns the position of one low-accuracy request', async () => {
  queuePosition();
  expect(await location.getPosition()).toEqual({
    status: 'located',
    wgs84: {lat: 39.9, lng: 116.4},
    accuracyMeters: 65,
  });
  expect(listHighAccuracyFlags()).toEqual([false]);
});

test('limits the timeout and the age of a cached position', async () => {
  queuePosition();
  await location.getPosition();
  expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({
    timeout: 10_000,
    maximumAge: 300_000,
  });
});

test('retries with high accuracy after a timeout', async () => {
  queueError('TIMEOUT');
  queuePosition();
  expect(await location.getPosition()).toMatchObject({status: 'located'});
  expect(listHighAccuracyFlags()).toEqual([false, true]);
});

test('does not retry with only approximate permission', async () => {
  setSystemStatuses({[ANDROID.ACCESS_COARSE_LOCATION]: 'granted'});
  queueError('TIMEOUT');
  queuePosition();
  expect(await location.getPosition()).toEqual({status: 'timeout'});
});

test('times out when the library invokes neither callback', async () => {
  const pendingResult = location.getPosition();
  await jest.advanceTimersByTimeAsync(22_000);
  expect(await pendingResult).toEqual({status: 'timeout'});
});

test('returns denied without prompting when permission is missing', async () => {
  setSystemStatuses({});
  expect(await location.getPosition()).toEqual({status: 'denied'});
  expect(requestMultiple).not.toHaveBeenCalled();
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
  ['android', 'PERMISSION_DENIED', 'denied'],
  ['android', 'POSITION_UNAVAILABLE', 'disabled'],
  ['ios', 'POSITION_UNAVAILABLE', 'timeout'],
])('on %s, maps %s to %s', async (os, errorName, expectedStatus) => {
  setPlatform(os);
  queueError(errorName);
  queueError(errorName);
  expect(await location.getPosition()).toEqual({status: expectedStatus});
});

test('resolves even when the permission check rejects', async () => {
  checkMultiple.mockRejectedValue(new Error('No activity'));
  expect(await location.getPosition()).toEqual({status: 'timeout'});
});

describe('openLocationSettings', () => {
  test('opens the location switch on Android', async () => {
    await location.openLocationSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });

  test('falls back to the app settings when the intent fails', async () => {
    Linking.sendIntent.mockRejectedValueOnce(new Error('No activity'));
    await location.openLocationSettings();
    expect(openSettings).toHaveBeenCalled();
  });

  test('opens the app settings on iOS', async () => {
    setPlatform('ios');
    await location.openLocationSettings();
    expect(openSettings).toHaveBeenCalled();
  });
});
