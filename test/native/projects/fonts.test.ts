import {readdirSync, readFileSync} from 'node:fs';
import {
  findCaptures,
  listXcodeBuildPhaseFiles,
  readAppSource,
  readInfoPlistArray,
  resolveProjectPath,
} from '../support/projectFiles';

const fontFileNames = readdirSync(
  resolveProjectPath('src/assets/fonts'),
).filter(fileName => fileName.endsWith('.ttf'));

test('the code uses exactly the fonts in src/assets/fonts', () => {
  const fontNames = findCaptures(readAppSource(), /'(PlusJakartaSans-\w+)'/g);
  expect(new Set(fontNames.map(name => `${name}.ttf`))).toEqual(
    new Set(fontFileNames),
  );
});

describe.each(fontFileNames)('%s', fileName => {
  test('has an identical copy in the Android assets', () => {
    const readFont = directory =>
      readFileSync(resolveProjectPath(`${directory}/assets/fonts/${fileName}`));
    expect(readFont('android/app/src/main').equals(readFont('src'))).toBe(true);
  });

  test('is copied into the iOS app', () => {
    expect(listXcodeBuildPhaseFiles('Resources')).toContain(fileName);
  });
});

// The icon package copies its own font, but iOS loads only registered fonts.
test('Info.plist registers the text fonts and the icon font', () => {
  const iconFontFileNames = readdirSync(
    resolveProjectPath(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    ),
  );
  expect(new Set(readInfoPlistArray('UIAppFonts'))).toEqual(
    new Set([...fontFileNames, ...iconFontFileNames]),
  );
});
