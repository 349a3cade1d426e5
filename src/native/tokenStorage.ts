import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStorage, TokenStorage} from '../types/device';

const KEYCHAIN_SERVICE = 'cn.lutong.app.session';
// The library rejects an empty username.
const KEYCHAIN_USERNAME = 'session';
const INSTALL_MARKER_KEY = 'lutong.installMarker';

/**
 * iOS keychain entries survive an uninstall and `storage` does not, so a token
 * is valid only while `storage` holds the marker that was written with it.
 */
export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  async function readToken(): Promise<string | null> {
    try {
      if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
        await resetGenericPassword({service: KEYCHAIN_SERVICE});
        return null;
      }
      const entry = await getGenericPassword({service: KEYCHAIN_SERVICE});
      return entry ? entry.password : null;
    } catch {
      // An undecryptable entry must not block launch; sign-in overwrites it.
      return null;
    }
  }

  async function writeToken(token: string): Promise<void> {
    const result = await setGenericPassword(KEYCHAIN_USERNAME, token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed for service ${KEYCHAIN_SERVICE}`);
    }
    await storage.setItem(INSTALL_MARKER_KEY, 'true');
  }

  async function clearToken(): Promise<void> {
    // Either deletion alone invalidates the token, so both are always tried.
    await Promise.all([
      storage.removeItem(INSTALL_MARKER_KEY),
      resetGenericPassword({service: KEYCHAIN_SERVICE}),
    ]);
  }

  return {readToken, writeToken, clearToken};
}
