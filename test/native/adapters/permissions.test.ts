import {PERMISSIONS} from 'react-native-permissions';
import {createPermissionService} from '../../../src/native/permissions';
import {setPlatform} from '../support/platform';
import {setSystemStatuses} from '../support/systemPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {ANDROID, IOS} = PERMISSIONS;

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('maps the iOS status %s to %s', async (systemStatus, expectedStatus) => {
  setPlatform('ios');
  setSystemStatuses({[IOS.CAMERA]: systemStatus});
  expect(await createPermissionService().checkPermission('camera')).toBe(
    expectedStatus,
  );
});

test('accepts approximate location on Android', async () => {
  setPlatform('android');
  setSystemStatuses({
    [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    [ANDROID.ACCESS_FINE_LOCATION]: 'blocked',
  });
  expect(await createPermissionService().requestPermission('location')).toBe(
    'granted',
  );
});

describe('after an Android request was blocked', () => {
  let permissions;

  beforeEach(async () => {
    setPlatform('android');
    permissions = createPermissionService();
    setSystemStatuses({[ANDROID.CAMERA]: 'blocked'});
    await permissions.requestPermission('camera');
    setSystemStatuses({[ANDROID.CAMERA]: 'denied'});
  });

  test('a check stays blocked although the system reports denied', async () => {
    expect(await permissions.checkPermission('camera')).toBe('blocked');
  });

  test('another permission stays requestable', async () => {
    expect(await permissions.checkPermission('location')).toBe('requestable');
  });

  test('a check detects a grant made in Settings', async () => {
    setSystemStatuses({[ANDROID.CAMERA]: 'granted'});
    expect(await permissions.checkPermission('camera')).toBe('granted');
  });
});
