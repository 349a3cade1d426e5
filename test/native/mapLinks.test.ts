import {
  buildMapLink,
  listInstalledMapApps,
  listTravelModes,
  MAP_APPS_BY_OS,
} from '../../src/screens/offices/mapLinks';
import {
  findCaptures,
  readInfoPlistArray,
  readProjectFile,
} from './support/projectFiles';

const ANDROID = {os: 'android', osVersion: '14'};
const IOS = {os: 'ios', osVersion: '18.4'};
const OFFICE = {name: '车管所', lat: 39.9215, lng: 116.4434};
const NAME = '%E8%BD%A6%E7%AE%A1%E6%89%80';
const LAT_LNG = '39.921500,116.443400';
const AMAP_QUERY = `sourceApplication=lutong&dlat=39.921500&dlon=116.443400&dname=${NAME}&dev=0&t=MODE`;
const BAIDU_LINK = `baidumap://map/direction?origin=%E6%88%91%E7%9A%84%E4%BD%8D%E7%BD%AE&destination=name:${NAME}%7Clatlng:${LAT_LNG}&coord_type=gcj02&mode=MODE`;

test.each([
  ['amap', ANDROID, `amapuri://route/plan/?${AMAP_QUERY}`, '0 1 2'],
  ['amap', IOS, `iosamap://path?${AMAP_QUERY}`, '0 1 2'],
  [
    'baidu',
    ANDROID,
    `${BAIDU_LINK}&src=andr.lutong.app`,
    'driving transit walking',
  ],
  ['baidu', IOS, `${BAIDU_LINK}&src=ios.lutong.app`, 'driving transit walking'],
  [
    'tencent',
    ANDROID,
    `qqmap://map/routeplan?type=MODE&fromcoord=CurrentLocation&to=${NAME}&tocoord=${LAT_LNG}&referer=lutong`,
    'drive bus walk',
  ],
  [
    'petal',
    ANDROID,
    `petalmaps://route?daddr=${LAT_LNG}(${NAME})&type=MODE`,
    'drive bus walk',
  ],
  [
    'apple',
    IOS,
    `https://maps.apple.com/directions?destination=${LAT_LNG}&mode=MODE`,
    'driving transit walking',
  ],
  [
    'apple',
    {...IOS, osVersion: '18.3.2'},
    `https://maps.apple.com/?daddr=${LAT_LNG}&dirflg=MODE`,
    'd r w',
  ],
  [
    'google',
    IOS,
    `comgooglemaps://?daddr=${LAT_LNG}&directionsmode=MODE`,
    'driving transit walking',
  ],
  ['google', ANDROID, `google.navigation:q=${LAT_LNG}&mode=MODE`, 'd w'],
])('links to %s on %j', (appId, platform, template, modeValues) => {
  expect(
    listTravelModes(appId, platform).map(mode =>
      buildMapLink(appId, platform, OFFICE, mode),
    ),
  ).toEqual(
    modeValues.split(' ').map(value => template.replace('MODE', value)),
  );
});

test('Google Maps on Android has no transit mode', () => {
  expect(listTravelModes('google', ANDROID)).toEqual(['drive', 'walk']);
});

test.each(['18.10', '26.0'])('iOS %s gets the newer Apple link', osVersion => {
  expect(buildMapLink('apple', {...IOS, osVersion}, OFFICE, 'drive')).toContain(
    '/directions?',
  );
});

test('a geo link is in WGS-84, which lies south-west of GCJ-02 in Beijing', () => {
  expect(buildMapLink('other', ANDROID, OFFICE, 'drive')).toMatch(
    new RegExp(`^geo:0,0\\?q=39\\.920\\d{3},116\\.437\\d{3}\\(${NAME}\\)$`),
  );
});

test('delimiters are dropped from the name', () => {
  const office = {...OFFICE, name: 'A&t=2|B:C,(D)#50%'};
  expect(buildMapLink('amap', ANDROID, office, 'drive')).toContain(
    '&dname=A%20t%202%20B%20C%20D%2050&',
  );
});

test.each([
  [/^(geo|qqmap|amapuri):/, ['amap', 'tencent']],
  [/^geo:/, ['other']],
  [/^tel:/, []],
])('a phone that opens %s is offered %j', async (pattern, expected) => {
  const device = {
    platform: ANDROID,
    links: {canOpenUrl: async url => pattern.test(url)},
  };
  expect(await listInstalledMapApps(device, OFFICE)).toEqual(expected);
});

function listSchemes(platform) {
  return MAP_APPS_BY_OS[platform.os]
    .map(appId => buildMapLink(appId, platform, OFFICE, 'drive').split(':')[0])
    .filter(scheme => scheme !== 'https');
}

test('AndroidManifest.xml declares a query for every map scheme', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const [queries] = findCaptures(manifest, /<queries>(.*)<\/queries>/gs);
  expect(findCaptures(queries, /android:scheme="(.*?)"/g)).toEqual(
    expect.arrayContaining(listSchemes(ANDROID)),
  );
});

test('Info.plist declares a query for every map scheme', () => {
  expect(readInfoPlistArray('LSApplicationQueriesSchemes')).toEqual(
    expect.arrayContaining(listSchemes(IOS)),
  );
});
