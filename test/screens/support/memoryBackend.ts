import {
  ENDPOINT_NAMES,
  ENDPOINTS,
  REFUSALS,
  SERVER_TIME_HEADER,
  type EndpointName,
  type RefusalCode,
} from '@lutong/contract';
import {USER} from './records';
import {responders} from './responders';

function matchEndpoint({method, url}) {
  for (const name of ENDPOINT_NAMES) {
    const pattern = ENDPOINTS[name].path.replace(/:(\w+)/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(url);
    if (match && ENDPOINTS[name].method === method) {
      return {name, params: {...match.groups}};
    }
  }
  throw new Error(`No endpoint matches ${method} ${url}`);
}

/** An axios adapter over in-memory `records`. A fault lasts until `clearFault`. */
export function createMemoryBackend(initialRecords = {}) {
  const records: Record<string, any> = {
    user: USER,
    vehicles: [],
    licence: null,
    clockOffsetMs: 0,
    ...initialRecords,
  };
  const faults = new Map();
  const requests = [];

  async function adapter(config) {
    const {name, params} = matchEndpoint(config);
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    const request = {
      name,
      params,
      query: config.params,
      body,
      headers: config.headers,
      reportProgress: config.onUploadProgress,
    };
    requests.push(request);

    const {delayMs, hasNetworkError, refusal} = faults.get(name) ?? {};
    if (hasNetworkError) {
      throw new Error('Network Error');
    }
    // The write happens before the delay, as when only the response is lost.
    const data = JSON.stringify(refusal ?? responders[name](records, request));
    if (delayMs) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        config.signal.addEventListener('abort', () =>
          reject(new Error('Aborted')),
        );
      });
    }
    const status = refusal ? (REFUSALS[refusal.code]?.[0] ?? 422) : 200;
    return {
      status,
      data,
      headers: {
        [SERVER_TIME_HEADER]: String(Date.now() + records.clockOffsetMs),
      },
      config,
    };
  }

  return {
    adapter,
    records,
    requests,
    listRequests: (name: EndpointName) =>
      requests.filter(request => request.name === name),
    delayEndpoint: (name: EndpointName, delayMs: number) =>
      faults.set(name, {delayMs}),
    failEndpoint: (name: EndpointName) =>
      faults.set(name, {hasNetworkError: true}),
    refuseEndpoint: (name: EndpointName, code: RefusalCode, body = {}) =>
      faults.set(name, {refusal: {code, message: 'Server text', ...body}}),
    clearFault: (name: EndpointName) => faults.delete(name),
  };
}
