import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {Appearance, Platform} from 'react-native';
import {version as appVersion} from '../../app.json';
import type {Device} from '../types/device';
import {readBuildSettings} from './buildSettings';
import {triggerHaptic} from './haptics';
import {getLanguage} from './language';
import {linkService} from './links';
import {createLocationService} from './location';
import {MarkerMap} from './MarkerMap';
import {createNetworkMonitor} from './network';
import {PaymentView} from './PaymentView';
import {createPermissionService} from './permissions';
import {createPhotoService} from './photos';
import {createTokenStorage} from './tokenStorage';

/** Call once per process: it sets the libraries' global configuration. */
export function createNativeDevice(): Device {
  const {apiOrigin, hasGoogleMapsKey} = readBuildSettings();
  const os = Platform.OS === 'ios' ? 'ios' : 'android';
  const permissions = createPermissionService();

  return {
    apiOrigin,
    appVersion,
    platform: {os, osVersion: String(Platform.Version)},
    // iOS excludes the default instance, but no named one, from backups.
    storage: AsyncStorage,
    tokenStorage: createTokenStorage(AsyncStorage),
    network: createNetworkMonitor(),
    permissions,
    location: createLocationService(permissions),
    photos: createPhotoService(permissions),
    links: linkService,
    copyText: text => Clipboard.setString(text),
    triggerHaptic,
    getLanguage,
    setColorScheme: scheme =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    // Android crashes when a map mounts without an API key.
    MarkerMap: os === 'ios' || hasGoogleMapsKey ? MarkerMap : null,
    PaymentView,
  };
}
