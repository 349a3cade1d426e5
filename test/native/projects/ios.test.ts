import {existsSync} from 'node:fs';
import appConfig from '../../../app.json';
import {WALLET_SCHEMES} from '../../../src/native/paymentNavigation';
import {
  findCaptures,
  listXcodeBuildPhaseFiles,
  readInfoPlistArray,
  readProjectFile,
  resolveProjectPath,
} from '../support/projectFiles';
import {listRequestedPermissions} from '../support/systemPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PERMISSION_REQUIREMENTS = {
  'ios.permission.CAMERA': {
    handler: 'Camera',
    usageKey: 'NSCameraUsageDescription',
  },
  'ios.permission.LOCATION_WHEN_IN_USE': {
    handler: 'LocationWhenInUse',
    usageKey: 'NSLocationWhenInUseUsageDescription',
  },
};

const infoPlist = readProjectFile('ios/Lutong/Info.plist');
const xcodeProject = readProjectFile('ios/Lutong.xcodeproj/project.pbxproj');
const usageKeys = findCaptures(
  infoPlist,
  /<key>(\w+UsageDescription)<\/key>\s*<string>.+<\/string>/g,
);

async function listPermissionRequirements() {
  const permissions = await listRequestedPermissions('ios');
  return permissions.map(permission => PERMISSION_REQUIREMENTS[permission]);
}

test('the Podfile links exactly the permission handlers that the code uses', async () => {
  const [handlerList] = findCaptures(
    readProjectFile('ios/Podfile'),
    /^setup_permissions\((.*?)\)/gms,
  );
  const requirements = await listPermissionRequirements();
  expect(findCaptures(handlerList, /'(\w+)'/g)).toEqual(
    requirements.map(({handler}) => handler),
  );
});

test('Info.plist explains only the photo picker and the requested permissions', async () => {
  const requirements = await listPermissionRequirements();
  expect(new Set(usageKeys)).toEqual(
    new Set([
      'NSPhotoLibraryUsageDescription',
      ...requirements.map(({usageKey}) => usageKey),
    ]),
  );
});

describe.each([
  ['en', 'Lutong'],
  ['zh-Hans', '路通'],
])('the %s localization', (locale, expectedName) => {
  const stringsPath = `Lutong/${locale}.lproj/InfoPlist.strings`;
  const strings = readProjectFile(`ios/${stringsPath}`);

  test('is declared in Info.plist and the Xcode project', () => {
    expect(readInfoPlistArray('CFBundleLocalizations')).toContain(locale);
    expect(xcodeProject).toContain(stringsPath);
  });

  test(`names the app ${expectedName}`, () => {
    expect(strings).toContain(`"CFBundleDisplayName" = "${expectedName}";`);
  });

  test('has every usage description', () => {
    expect(findCaptures(strings, /"(\w+UsageDescription)" = ".+";/g)).toEqual(
      usageKeys,
    );
  });
});

test.each(['tel', ...WALLET_SCHEMES])(
  'declares a query for the %s scheme',
  scheme => {
    expect(readInfoPlistArray('LSApplicationQueriesSchemes')).toContain(scheme);
  },
);

test.each([
  'Images.xcassets',
  'InfoPlist.strings',
  'LaunchScreen.storyboard',
  'PrivacyInfo.xcprivacy',
])('copies %s into the app', fileName => {
  expect(listXcodeBuildPhaseFiles('Resources')).toContain(fileName);
});

test('compiles the scene delegate that Info.plist names', () => {
  const [className] = findCaptures(
    infoPlist,
    /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  );
  expect(listXcodeBuildPhaseFiles('Sources')).toContain(`${className}.swift`);
});

test('starts the component that index.js registers', () => {
  expect(readProjectFile('ios/Lutong/SceneDelegate.swift')).toContain(
    `withModuleName: "${appConfig.name}"`,
  );
});

test.each(findCaptures(xcodeProject, /path = "?((?:Lutong|\.\.)\/[^";]+)/g))(
  'the referenced file %s exists',
  filePath => {
    expect(existsSync(resolveProjectPath(`ios/${filePath}`))).toBe(true);
  },
);

test.each([
  ['MARKETING_VERSION', appConfig.version],
  ['CURRENT_PROJECT_VERSION', String(appConfig.buildNumber)],
])('%s matches app.json', (setting, expectedValue) => {
  const values = findCaptures(
    xcodeProject,
    new RegExp(`${setting} = (.+);`, 'g'),
  );
  expect(new Set(values)).toEqual(new Set([expectedValue]));
});
