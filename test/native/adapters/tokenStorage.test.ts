import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {createTokenStorage} from '../../../src/native/tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKEN = 'session-token';
const keychainEntries = new Map();
const storageEntries = new Map();
const tokenStorage = createTokenStorage({
  getItem: async key => storageEntries.get(key) ?? null,
  setItem: async (key, value) => storageEntries.set(key, value),
  removeItem: async key => storageEntries.delete(key),
});

beforeEach(() => {
  keychainEntries.clear();
  storageEntries.clear();
  getGenericPassword.mockImplementation(
    async ({service}) => keychainEntries.get(service) ?? false,
  );
  resetGenericPassword.mockImplementation(async ({service}) =>
    keychainEntries.delete(service),
  );
  setGenericPassword.mockImplementation(
    async (username, password, {service}) => {
      if (!username) {
        throw new Error('username is empty');
      }
      keychainEntries.set(service, {username, password});
      return {service};
    },
  );
});

test('reads back the written token', async () => {
  await tokenStorage.writeToken(TOKEN);
  expect(await tokenStorage.readToken()).toBe(TOKEN);
});

test('reads null when the keychain has no entry', async () => {
  await tokenStorage.writeToken(TOKEN);
  keychainEntries.clear();
  expect(await tokenStorage.readToken()).toBeNull();
});

test('reads null when the entry cannot be decrypted', async () => {
  await tokenStorage.writeToken(TOKEN);
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'));
  expect(await tokenStorage.readToken()).toBeNull();
});

test('keeps the token out of plain storage', async () => {
  await tokenStorage.writeToken(TOKEN);
  expect(JSON.stringify([...storageEntries])).not.toContain(TOKEN);
});

test('binds the entry to this device, without a biometric prompt', async () => {
  await tokenStorage.writeToken(TOKEN);
  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain reports a failed write', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(tokenStorage.writeToken(TOKEN)).rejects.toThrow(
    'Keychain write failed',
  );
});

test('deletes a token that survived an uninstall', async () => {
  await tokenStorage.writeToken(TOKEN);
  storageEntries.clear();
  expect(await tokenStorage.readToken()).toBeNull();
  expect(keychainEntries.size).toBe(0);
});

test('clearToken deletes the keychain entry', async () => {
  await tokenStorage.writeToken(TOKEN);
  await tokenStorage.clearToken();
  expect(keychainEntries.size).toBe(0);
});

test('clearToken invalidates the token even if the keychain fails', async () => {
  await tokenStorage.writeToken(TOKEN);
  resetGenericPassword.mockRejectedValueOnce(new Error('Keystore error'));
  await expect(tokenStorage.clearToken()).rejects.toThrow('Keystore error');
  expect(await tokenStorage.readToken()).toBeNull();
});
