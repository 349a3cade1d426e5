import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {findToolingSources} from '../../../scripts/bundle/findToolingSources';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'lutong-bundle-'));

function inspectSources(relativePaths: string[]) {
  const sourceMapPath = path.join(projectDirectory, 'index.bundle.map');
  const sources = relativePaths.map(source =>
    path.join(projectDirectory, source),
  );
  writeFileSync(sourceMapPath, JSON.stringify({sources}));
  return findToolingSources(projectDirectory, sourceMapPath);
}

afterAll(() => rmSync(projectDirectory, {recursive: true}));

test.each(['dev/people.ts', 'test/factories.ts', 'bench/main.ts'])(
  'reports %s',
  source => {
    expect(inspectSources(['index.js', source])).toEqual([source]);
  },
);

test.each(['src/types/device.ts', 'node_modules/library/dev/index.js'])(
  'accepts %s',
  source => {
    expect(inspectSources(['index.js', source])).toEqual([]);
  },
);

test('throws on a source map without the entry file', () => {
  expect(() => inspectSources([])).toThrow('does not list the entry file');
});
