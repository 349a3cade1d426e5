import {
  API_BASE_PATH,
  ENDPOINTS,
  refusalBodySchema,
  type EndpointName,
} from '@lutong/contract';

interface TestRequest {
  token?: string;
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
  photo?: Buffer;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

function createBody({body, photo}: TestRequest) {
  if (!photo) {
    return JSON.stringify(body);
  }
  const form = new FormData();
  form.append('photo', new Blob([photo], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

export function buildEndpointPath(name: EndpointName, params = {}) {
  const path = ENDPOINTS[name].path.replace(/:(\w+)/g, (_match, key) =>
    encodeURIComponent(params[key].toWellFormed()),
  );
  return API_BASE_PATH + path;
}

/** Calls an endpoint, and throws if the response breaks the contract's schema. */
export async function callEndpoint(
  origin: string,
  name: EndpointName,
  request: TestRequest = {},
) {
  const endpoint = ENDPOINTS[name];
  const path = buildEndpointPath(name, request.params);
  const response = await fetch(
    `${origin}${path}?${new URLSearchParams(request.query)}`,
    {
      method: endpoint.method.toUpperCase(),
      headers: {
        ...(request.token && {authorization: `Bearer ${request.token}`}),
        ...(request.body !== undefined && {'content-type': 'application/json'}),
        ...(request.idempotencyKey && {
          'idempotency-key': request.idempotencyKey,
        }),
      },
      body: createBody(request),
      signal: request.signal,
    },
  );
  const body = JSON.parse(await response.text());
  (response.ok ? endpoint.response : refusalBodySchema).parse(body);
  return {status: response.status, body};
}
