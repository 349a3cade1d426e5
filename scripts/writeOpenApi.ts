import {writeFileSync} from 'node:fs';
import {buildOpenApiDocument} from './openApiDocument';

writeFileSync(
  'docs/openapi.json',
  `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`,
);
