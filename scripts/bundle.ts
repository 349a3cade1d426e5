import path from 'node:path';
import {compileBundle} from './bundle/compileBundle';
import {findToolingSources} from './bundle/findToolingSources';
import {formatShippedSize, measureShippedSize} from './bundle/shippedSize';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const sizeReports: string[] = [];
for (const platform of ['android', 'ios'] as const) {
  const output = compileBundle(PROJECT_DIRECTORY, platform);
  const toolingSources = findToolingSources(
    PROJECT_DIRECTORY,
    output.sourceMapPath,
  );
  if (toolingSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${toolingSources.join(', ')}`,
    );
  }
  const size = measureShippedSize(PROJECT_DIRECTORY, output);
  sizeReports.push(`${platform}: ${formatShippedSize(size)}`);
}
console.log(sizeReports.join('\n'));
