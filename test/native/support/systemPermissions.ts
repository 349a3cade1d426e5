// The importing test must mock react-native-permissions with its `/mock` entry.
import {check, checkMultiple, requestMultiple} from 'react-native-permissions';
import {createPermissionService} from '../../../src/native/permissions';
import {setPlatform} from './platform';

/** Sets the result of checks and requests. Unlisted permissions are `denied`. */
export function setSystemStatuses(statuses: Record<string, string>) {
  const getStatus = permission => statuses[permission] ?? 'denied';
  const getStatuses = async permissions =>
    Object.fromEntries(permissions.map(name => [name, getStatus(name)]));
  check.mockImplementation(async permission => getStatus(permission));
  checkMultiple.mockImplementation(getStatuses);
  requestMultiple.mockImplementation(getStatuses);
}

/** Lists every system permission that the adapter requests on `os`. */
export async function listRequestedPermissions(os: 'android' | 'ios') {
  setPlatform(os);
  requestMultiple.mockClear();
  const permissions = createPermissionService();
  await permissions.requestPermission('camera');
  await permissions.requestPermission('location');
  return requestMultiple.mock.calls.flat(2);
}
