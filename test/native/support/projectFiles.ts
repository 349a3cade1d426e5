import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath: string) {
  return path.resolve(__dirname, '../../..', relativePath);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Concatenates every TypeScript file under `src`. */
export function readAppSource() {
  return readdirSync(resolveProjectPath('src'), {recursive: true})
    .filter(fileName => /\.tsx?$/.test(fileName))
    .map(fileName => readProjectFile(`src/${fileName}`))
    .join('\n');
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export function readInfoPlistArray(key: string) {
  const [arrayBody] = findCaptures(
    readProjectFile('ios/Lutong/Info.plist'),
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs'),
  );
  return findCaptures(arrayBody, /<string>(.*)<\/string>/g);
}

export function listXcodeBuildPhaseFiles(phase: 'Resources' | 'Sources') {
  return findCaptures(
    readProjectFile('ios/Lutong.xcodeproj/project.pbxproj'),
    new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'),
  );
}
