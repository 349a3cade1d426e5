import Clipboard from '@react-native-clipboard/clipboard';
import {Appearance, Platform} from 'react-native';
import Config from 'react-native-config';
import {trigger} from 'react-native-haptic-feedback';
import {findBestLanguageTag} from 'react-native-localize';
import {createNativeDevice} from '../../../src/native/createNativeDevice';
import {MarkerMap} from '../../../src/native/MarkerMap';
import {setPlatform} from '../support/platform';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-webview', () => ({}));

beforeEach(() => {
  jest.restoreAllMocks();
  Config.API_ORIGIN = 'https://lutong.example';
  Config.GOOGLE_MAPS_API_KEY = '';
});

describe('apiOrigin', () => {
  test('has no trailing slash', () => {
    Config.API_ORIGIN = 'https://lutong.example:8443/';
    expect(createNativeDevice().apiOrigin).toBe('https://lutong.example:8443');
  });

  test.each([undefined, '', 'lutong.example', 'https://lutong.example/api/v1'])(
    'rejects %p',
    origin => {
      Config.API_ORIGIN = origin;
      expect(createNativeDevice).toThrow(
        'API_ORIGIN in .env must be an origin',
      );
    },
  );

  test('accepts http in a debug build', () => {
    Config.API_ORIGIN = 'http://localhost:3000';
    expect(createNativeDevice().apiOrigin).toBe('http://localhost:3000');
  });

  test('rejects http in a release build', () => {
    jest.replaceProperty(global, '__DEV__', false);
    Config.API_ORIGIN = 'http://lutong.example';
    expect(createNativeDevice).toThrow('must use https in a release build');
  });

  test('accepts https in a release build', () => {
    jest.replaceProperty(global, '__DEV__', false);
    expect(createNativeDevice().apiOrigin).toBe('https://lutong.example');
  });
});

describe('MarkerMap', () => {
  test('is null on Android without a Google Maps key', () => {
    setPlatform('android');
    expect(createNativeDevice().MarkerMap).toBeNull();
  });

  test('is supplied on Android with a key', () => {
    setPlatform('android');
    Config.GOOGLE_MAPS_API_KEY = 'test-key';
    expect(createNativeDevice().MarkerMap).toBe(MarkerMap);
  });

  test('is supplied on iOS without a key', () => {
    setPlatform('ios');
    expect(createNativeDevice().MarkerMap).toBe(MarkerMap);
  });
});

describe('getLanguage', () => {
  test('offers the plain zh tag, which matches zh-CN', () => {
    findBestLanguageTag.mockImplementation(tags =>
      tags.includes('zh') ? {languageTag: 'zh'} : undefined,
    );
    expect(createNativeDevice().getLanguage()).toBe('zh');
  });

  test('falls back to English when no locale matches', () => {
    findBestLanguageTag.mockReturnValue(undefined);
    expect(createNativeDevice().getLanguage()).toBe('en');
  });
});

test('reports the Android API level as a string', () => {
  setPlatform('android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  expect(createNativeDevice().platform).toEqual({
    os: 'android',
    osVersion: '35',
  });
});

test('copyText writes to the clipboard', () => {
  createNativeDevice().copyText('南四环东路18号');
  expect(Clipboard.setString).toHaveBeenCalledWith('南四环东路18号');
});

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
])('the %s haptic triggers %s', (kind, expectedType) => {
  createNativeDevice().triggerHaptic(kind);
  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the colour scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createNativeDevice().setColorScheme(theme);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
