import {readFileSync} from 'node:fs';
import path from 'node:path';

const TOOLING_PATH_PATTERN = /^(dev|test|bench|scripts)[\\/]/;

/** Lists the source map's modules that must not ship, relative to the project. */
export function findToolingSources(
  projectDirectory: string,
  sourceMapPath: string,
): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const relativePaths = sourceMap.sources.map(source =>
    path.relative(projectDirectory, path.resolve(projectDirectory, source)),
  );
  // With paths in an unexpected format, the pattern would silently match nothing.
  if (!relativePaths.includes('index.js')) {
    throw new Error(`${sourceMapPath} does not list the entry file index.js`);
  }
  return relativePaths.filter(source => TOOLING_PATH_PATTERN.test(source));
}
