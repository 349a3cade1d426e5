import document from '../../docs/openapi.json';
import {buildOpenApiDocument} from '../../scripts/openApiDocument';

test('docs/openapi.json is current; `npm run openapi` rewrites it', () => {
  expect(document).toEqual(buildOpenApiDocument());
});
