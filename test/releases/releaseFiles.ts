import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {version} from '../../package.json';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

export function listReleases() {
  return readdirSync(FIXTURE_DIRECTORY).filter(name => /^\d/.test(name));
}

export function readFixture(release: string, fileName: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, release, fileName), 'utf8');
}

/** Writes into the directory of the version in package.json. */
export function writeFixture(fileName: string, content: string | object) {
  const directory = path.join(FIXTURE_DIRECTORY, version);
  mkdirSync(directory, {recursive: true});
  writeFileSync(
    path.join(directory, fileName),
    typeof content === 'string'
      ? content
      : `${JSON.stringify(content, null, 2)}\n`,
  );
}
