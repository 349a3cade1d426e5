import {version} from '../../../package.json';
import type {
  Device,
  PermissionName,
  PermissionStatus,
} from '../../../src/types/device';
import {
  getPhoneState,
  subscribeToPhoneState,
  updatePhoneState,
} from '../phoneState';
import {browserLocation} from './location';
import {PaymentFrame} from './PaymentFrame';
import {browserPhotos} from './photos';

const TOKEN_KEY = 'preview:keychain';
const PERMISSION_SWITCHES = {
  camera: 'Camera permission',
  location: 'Location permission',
} as const;
const PERMISSION_STATUSES = {
  'not asked': 'requestable',
  granted: 'granted',
  denied: 'blocked',
} as const;
const INSTALLED_SCHEMES = {
  all: /^/,
  'Amap and Baidu': /^(tel|https|geo|amapuri|baidumap):/,
  none: /^(tel|https):/,
};

async function checkPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  return PERMISSION_STATUSES[getPhoneState()[PERMISSION_SWITCHES[name]]];
}

async function canOpenUrl(url: string): Promise<boolean> {
  return INSTALLED_SCHEMES[getPhoneState()['Map apps']].test(url);
}

/** An Android phone without Google's map, driven by the panel's switches. */
export const browserDevice: Device = {
  apiOrigin: window.location.origin,
  appVersion: version,
  platform: {os: 'android', osVersion: '14'},
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  network: {
    subscribe(listener) {
      const reportState = (): void =>
        listener(getPhoneState().Network === 'on');
      reportState();
      return subscribeToPhoneState(reportState);
    },
  },
  permissions: {
    checkPermission,
    async requestPermission(name) {
      if ((await checkPermission(name)) === 'requestable') {
        updatePhoneState({[PERMISSION_SWITCHES[name]]: 'granted'});
      }
      return checkPermission(name);
    },
    openSettings: async () => updatePhoneState({lastHandOff: 'App settings'}),
  },
  location: browserLocation,
  photos: browserPhotos,
  links: {
    canOpenUrl,
    openUrl(url) {
      updatePhoneState({lastHandOff: url});
      return canOpenUrl(url);
    },
    shareText: async text => updatePhoneState({lastHandOff: `Shared: ${text}`}),
  },
  copyText: text => updatePhoneState({lastHandOff: `Copied: ${text}`}),
  triggerHaptic() {},
  setColorScheme() {},
  getLanguage() {
    const choice = getPhoneState()['Phone language'];
    return (choice === 'browser' ? navigator.language : choice).startsWith('zh')
      ? 'zh'
      : 'en';
  },
  MarkerMap: null,
  PaymentView: PaymentFrame,
};
