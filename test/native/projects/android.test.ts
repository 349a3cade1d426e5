import {name as appName} from '../../../app.json';
import {WALLET_SCHEMES} from '../../../src/native/paymentNavigation';
import {findCaptures, readProjectFile} from '../support/projectFiles';
import {listRequestedPermissions} from '../support/systemPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const readMainFile = relativePath =>
  readProjectFile(`android/app/src/main/${relativePath}`);
const manifest = readMainFile('AndroidManifest.xml');
const mainActivity = readMainFile('java/cn/lutong/app/MainActivity.kt');

test('declares only INTERNET and the permissions that the code requests', async () => {
  const declared = findCaptures(
    manifest,
    /<uses-permission android:name="([^"]+)" \/>/g,
  );
  const expected = [
    'android.permission.INTERNET',
    ...(await listRequestedPermissions('android')),
  ];
  expect(declared.sort()).toEqual(expected.sort());
});

test('removes the unused permissions that libraries declare', () => {
  expect(
    findCaptures(manifest, /permission\.(\w+)" tools:node="remove"/g),
  ).toEqual(['ACCESS_WIFI_STATE', 'USE_BIOMETRIC', 'USE_FINGERPRINT']);
});

test.each(['tel', ...WALLET_SCHEMES])(
  'declares a query for the %s scheme',
  scheme => {
    const [queries] = findCaptures(manifest, /<queries>(.*)<\/queries>/gs);
    expect(queries).toContain(`android:scheme="${scheme}"`);
  },
);

test('disables backups', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes app data from %s',
  section => {
    const [rulesName] = findCaptures(
      manifest,
      /dataExtractionRules="@xml\/(\w+)"/g,
    );
    const [rules] = findCaptures(
      readMainFile(`res/xml/${rulesName}.xml`),
      new RegExp(`<${section}>(.*)</${section}>`, 'gs'),
    );
    expect(findCaptures(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]),
    );
  },
);

test('has no Google Maps key entry in the main manifest', () => {
  expect(manifest).not.toContain('com.google.android.geo.API_KEY');
});

test('uses the window settings that KeyboardAvoidingView depends on', () => {
  expect(manifest).toContain('android:windowSoftInputMode="adjustResize"');
  expect(readProjectFile('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('sets the fragment factory before the activity restores its state', () => {
  expect(mainActivity).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('starts the component that index.js registers', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test.each([
  ['values', 'Lutong'],
  ['values-zh', '路通'],
])('names the app in %s as %s', (directory, expectedName) => {
  expect(readMainFile(`res/${directory}/strings.xml`)).toContain(
    `<string name="app_name">${expectedName}</string>`,
  );
});
