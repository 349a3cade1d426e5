export const PHOTO = {
  uri: 'file:///photo.jpg',
  width: 800,
  height: 600,
  byteCount: 90_000,
};

/** A `Device` whose results a test scripts through Jest's mock functions. */
export function createScriptedDevice() {
  const storedItems = new Map<string, string>();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let token = null;
  let isOnline = true;

  return {
    storedItems,
    setOnline(value: boolean) {
      isOnline = value;
      networkListeners.forEach(listener => listener(value));
    },

    apiOrigin: 'https://api.lutong.example',
    appVersion: '1.0.0',
    platform: {os: 'android', osVersion: '14'},
    storage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => storedItems.set(key, value),
      removeItem: async key => storedItems.delete(key),
    },
    tokenStorage: {
      readToken: async () => token,
      writeToken: async value => (token = value),
      clearToken: async () => (token = null),
    },
    network: {
      subscribe(listener) {
        listener(isOnline);
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    permissions: {
      checkPermission: jest.fn(async () => 'requestable'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(),
    },
    location: {
      getPosition: jest.fn(async () => ({status: 'denied'})),
      openLocationSettings: jest.fn(),
    },
    photos: {
      pickPhotos: jest.fn(async () => ({
        status: 'picked',
        photos: [PHOTO],
        unreadableCount: 0,
      })),
      isPhotoAvailable: jest.fn(async () => true),
      createUploadBody: jest.fn(async () => new FormData()),
    },
    links: {
      canOpenUrl: jest.fn(async () => false),
      openUrl: jest.fn(async () => true),
      shareText: jest.fn(),
    },
    copyText: jest.fn(),
    triggerHaptic: jest.fn(),
    setColorScheme: jest.fn(),
    getLanguage: jest.fn(() => 'en'),
    MarkerMap: null,
    PaymentView: jest.fn(() => null),
  };
}
