import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {
  API_BASE_PATH,
  ENDPOINT_NAMES,
  ENDPOINTS,
  IDEMPOTENCY_KEY_HEADER,
  PHOTO_FIELD_NAME,
  refusalBodySchema,
  type AccessLevel,
  type Endpoint,
  type EndpointName,
} from '@lutong/contract';
import {version} from '../package.json';

const ACCESS_DESCRIPTIONS: Record<AccessLevel, string> = {
  public: 'Needs no token.',
  session: 'Needs a confirmed phone number.',
  account: 'Needs a registered account.',
  verified: 'Needs a verified account.',
};

const refusalSchema = refusalBodySchema.meta({id: 'Refusal'});
const uploadSchema = z.object({
  [PHOTO_FIELD_NAME]: z.string().meta({format: 'binary'}),
});
const idempotencyHeaderSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z.string().optional(),
});

function describeRequest(endpoint: Endpoint): RouteConfig['request'] {
  const mediaType = endpoint.upload
    ? 'multipart/form-data'
    : 'application/json';
  const schema = endpoint.upload ? uploadSchema : endpoint.body;
  return {
    params: endpoint.params,
    query: endpoint.query,
    headers: endpoint.businessWrite && idempotencyHeaderSchema,
    body: schema && {required: true, content: {[mediaType]: {schema}}},
  };
}

function describeRoute(name: EndpointName): RouteConfig {
  const endpoint: Endpoint = ENDPOINTS[name];
  return {
    operationId: name,
    method: endpoint.method,
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    summary: endpoint.summary,
    description: ACCESS_DESCRIPTIONS[endpoint.access],
    security: endpoint.access === 'public' ? [] : [{sessionToken: []}],
    request: describeRequest(endpoint),
    responses: {
      200: {
        description: 'Success',
        content: {'application/json': {schema: endpoint.response}},
      },
      default: {
        description: 'A refusal',
        content: {'application/json': {schema: refusalSchema}},
      },
    },
  };
}

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', {
    type: 'http',
    scheme: 'bearer',
  });
  ENDPOINT_NAMES.forEach(name => registry.registerPath(describeRoute(name)));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Lutong API', version},
    servers: [{url: API_BASE_PATH}],
  });
}
