import {
  convertDatum,
  formatCoordinates,
  type Coordinates,
} from '@lutong/contract';
import type {Device} from '../../types/device';
import type {MapAppId, TravelMode} from '../../types/mapApps';

type DevicePlatform = Device['platform'];

/** The coordinates are GCJ-02. */
interface Destination extends Coordinates {
  name: string;
}

interface LinkParts extends DevicePlatform {
  gcj02: Coordinates;
  latLng: string;
  encodedName: string;
  modeValue: string | undefined;
}

interface MapApp {
  /** The link's value for each travel mode that the app supports. */
  getModeValues(platform: DevicePlatform): Partial<Record<TravelMode, string>>;
  buildLink(parts: LinkParts): string;
}

const SOURCE_APP = 'lutong';
// Baidu requires an origin, and resolves this phrase to the phone's position.
const BAIDU_ORIGIN = encodeURIComponent('我的位置');
// Some apps decode a link before they split it, so encoding is not enough.
const LINK_DELIMITERS = /[\s|:,;()&=?#%+]+/g;

export const MAP_APPS_BY_OS: Record<DevicePlatform['os'], MapAppId[]> = {
  android: ['amap', 'baidu', 'tencent', 'petal', 'google', 'other'],
  ios: ['amap', 'baidu', 'tencent', 'apple', 'google'],
};

/** Apple introduced `/directions` links in iOS 18.4. */
function hasAppleDirectionsPath({osVersion}: DevicePlatform): boolean {
  const [major = 0, minor = 0] = osVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

const LONG_MODES = {drive: 'driving', transit: 'transit', walk: 'walking'};
const SHORT_MODES = {drive: 'drive', transit: 'bus', walk: 'walk'};

const MAP_APPS: Record<MapAppId, MapApp> = {
  amap: {
    getModeValues: () => ({drive: '0', transit: '1', walk: '2'}),
    buildLink: ({os, gcj02, encodedName, modeValue}) =>
      `${os === 'ios' ? 'iosamap://path' : 'amapuri://route/plan/'}?sourceApplication=${SOURCE_APP}` +
      `&dlat=${gcj02.lat.toFixed(6)}&dlon=${gcj02.lng.toFixed(6)}&dname=${encodedName}&dev=0&t=${modeValue}`,
  },
  baidu: {
    getModeValues: () => LONG_MODES,
    buildLink: ({os, latLng, encodedName, modeValue}) =>
      `baidumap://map/direction?origin=${BAIDU_ORIGIN}&destination=name:${encodedName}%7Clatlng:${latLng}` +
      `&coord_type=gcj02&mode=${modeValue}&src=${os === 'ios' ? 'ios' : 'andr'}.${SOURCE_APP}.app`,
  },
  tencent: {
    getModeValues: () => SHORT_MODES,
    buildLink: ({latLng, encodedName, modeValue}) =>
      `qqmap://map/routeplan?type=${modeValue}&fromcoord=CurrentLocation` +
      `&to=${encodedName}&tocoord=${latLng}&referer=${SOURCE_APP}`,
  },
  petal: {
    getModeValues: () => SHORT_MODES,
    buildLink: ({latLng, encodedName, modeValue}) =>
      `petalmaps://route?daddr=${latLng}(${encodedName})&type=${modeValue}`,
  },
  apple: {
    getModeValues: platform =>
      hasAppleDirectionsPath(platform)
        ? LONG_MODES
        : {drive: 'd', transit: 'r', walk: 'w'},
    buildLink: parts =>
      hasAppleDirectionsPath(parts)
        ? `https://maps.apple.com/directions?destination=${parts.latLng}&mode=${parts.modeValue}`
        : `https://maps.apple.com/?daddr=${parts.latLng}&dirflg=${parts.modeValue}`,
  },
  google: {
    getModeValues: ({os}) =>
      os === 'ios' ? LONG_MODES : {drive: 'd', walk: 'w'},
    buildLink: ({os, latLng, modeValue}) =>
      os === 'ios'
        ? `comgooglemaps://?daddr=${latLng}&directionsmode=${modeValue}`
        : `google.navigation:q=${latLng}&mode=${modeValue}`,
  },
  // RFC 5870 specifies WGS-84, and only places a marker.
  other: {
    getModeValues: () => ({}),
    buildLink: ({gcj02, encodedName}) =>
      `geo:0,0?q=${formatCoordinates(convertDatum(gcj02, 'gcj02', 'wgs84'))}(${encodedName})`,
  },
};

export function listTravelModes(
  appId: MapAppId,
  platform: DevicePlatform,
): TravelMode[] {
  return Object.keys(MAP_APPS[appId].getModeValues(platform)) as TravelMode[];
}

/** `mode` must be `drive` or one of `listTravelModes`. */
export function buildMapLink(
  appId: MapAppId,
  platform: DevicePlatform,
  destination: Destination,
  mode: TravelMode,
): string {
  const app = MAP_APPS[appId];
  return app.buildLink({
    ...platform,
    gcj02: destination,
    latLng: formatCoordinates(destination),
    encodedName: encodeURIComponent(
      destination.name.replace(LINK_DELIMITERS, ' ').trim(),
    ),
    modeValue: app.getModeValues(platform)[mode],
  });
}

/** `other` is the last resort, because apps disagree on the datum of `geo:`. */
export async function listInstalledMapApps(
  {platform, links}: Device,
  destination: Destination,
): Promise<MapAppId[]> {
  const candidates = MAP_APPS_BY_OS[platform.os];
  const canOpen = await Promise.all(
    candidates.map(appId =>
      links.canOpenUrl(buildMapLink(appId, platform, destination, 'drive')),
    ),
  );
  const installed = candidates.filter((_appId, index) => canOpen[index]);
  const named = installed.filter(appId => appId !== 'other');
  return named.length > 0 ? named : installed;
}
