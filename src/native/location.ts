import Geolocation from '@react-native-community/geolocation';
import type {GeolocationError} from '@react-native-community/geolocation';
import {Linking, Platform} from 'react-native';
import type {
  LocationService,
  PermissionService,
  PositionResult,
} from '../types/device';
import {isHighAccuracyAllowed} from './permissions';

const PROVIDER_TIMEOUT_MS = 10_000;
// The library sometimes invokes neither callback.
const CALLBACK_TIMEOUT_MS = PROVIDER_TIMEOUT_MS + 1_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

const PERMISSION_DENIED_CODE = 1;
const POSITION_UNAVAILABLE_CODE = 2;

function mapPositionError({code}: GeolocationError): PositionResult {
  if (code === PERMISSION_DENIED_CODE) {
    return {status: 'denied'};
  }
  // On Android no provider is enabled. On iOS this code is a transient failure.
  if (code === POSITION_UNAVAILABLE_CODE && Platform.OS === 'android') {
    return {status: 'disabled'};
  }
  return {status: 'timeout'};
}

function requestPosition(accuracy: 'low' | 'high'): Promise<PositionResult> {
  return new Promise(resolve => {
    const timer = setTimeout(
      () => resolve({status: 'timeout'}),
      CALLBACK_TIMEOUT_MS,
    );
    function settleRequest(result: PositionResult): void {
      clearTimeout(timer);
      resolve(result);
    }

    Geolocation.getCurrentPosition(
      ({coords}) =>
        settleRequest({
          status: 'located',
          wgs84: {lat: coords.latitude, lng: coords.longitude},
          accuracyMeters: coords.accuracy,
        }),
      error => settleRequest(mapPositionError(error)),
      {
        enableHighAccuracy: accuracy === 'high',
        timeout: PROVIDER_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

/** Android never switches from an unresponsive network provider to GPS. */
async function requestPositionWithFallback(): Promise<PositionResult> {
  const result = await requestPosition('low');
  if (result.status === 'timeout' && (await isHighAccuracyAllowed())) {
    return requestPosition('high');
  }
  return result;
}

export function createLocationService(
  permissions: PermissionService,
): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Most mainland phones have no Google Play services.
    locationProvider: 'android',
  });

  async function getPosition(): Promise<PositionResult> {
    try {
      const permissionStatus = await permissions.checkPermission('location');
      if (permissionStatus === 'granted') {
        return await requestPositionWithFallback();
      }
      return {
        status: permissionStatus === 'unavailable' ? 'disabled' : 'denied',
      };
    } catch {
      // `timeout` is the status for which the caller offers a retry.
      return {status: 'timeout'};
    }
  }

  async function openLocationSettings(): Promise<void> {
    if (Platform.OS === 'ios') {
      // iOS has no public URL for the Location Services switch.
      return permissions.openSettings();
    }
    try {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } catch {
      await permissions.openSettings();
    }
  }

  return {getPosition, openLocationSettings};
}
