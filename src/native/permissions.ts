import {Platform} from 'react-native';
import {
  check,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import type {
  Permission,
  PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../types/device';

const {ANDROID, IOS} = PERMISSIONS;

const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [ANDROID.CAMERA],
  // Android 12 ignores a request for fine location without coarse location.
  location: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
};

const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [IOS.CAMERA],
  location: [IOS.LOCATION_WHEN_IN_USE],
};

function getSystemPermissions(name: PermissionName): Permission[] {
  return (Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS)[name];
}

/** The most permissive status wins, so coarse location alone is `granted`. */
function mergeStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  // The library's `denied` means that the system prompt can still appear.
  if (statuses.includes('denied')) {
    return 'requestable';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

/** Android fails a high-accuracy request that has only coarse permission. */
export async function isHighAccuracyAllowed(): Promise<boolean> {
  return (
    Platform.OS === 'ios' ||
    (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted'
  );
}

export function createPermissionService(): PermissionService {
  const lastRequestStatuses = new Map<PermissionName, PermissionStatus>();

  async function checkPermission(
    name: PermissionName,
  ): Promise<PermissionStatus> {
    const results = await checkMultiple(getSystemPermissions(name));
    const status = mergeStatuses(Object.values(results));
    if (status === 'granted') {
      lastRequestStatuses.delete(name);
    }
    // Android reports `blocked` only from a request, never from a check.
    const isBlockedOnAndroid =
      Platform.OS === 'android' && lastRequestStatuses.get(name) === 'blocked';
    return isBlockedOnAndroid ? 'blocked' : status;
  }

  async function requestPermission(
    name: PermissionName,
  ): Promise<PermissionStatus> {
    const results = await requestMultiple(getSystemPermissions(name));
    const status = mergeStatuses(Object.values(results));
    lastRequestStatuses.set(name, status);
    return status;
  }

  return {
    checkPermission,
    requestPermission,
    openSettings: () => openSettings('application'),
  };
}
