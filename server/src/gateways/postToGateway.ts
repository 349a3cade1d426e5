import {Refusal} from '../features/common/refusal';

const GATEWAY_TIMEOUT_MS = 6000;

export interface GatewayResponse {
  headers: Headers;
  text: string;
}

/** Refuses with `service_busy` on a timeout, a network error or a non-2xx status. */
export async function postToGateway(
  url: string,
  json: string,
  headers: Record<string, string>,
): Promise<GatewayResponse> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {'content-type': 'application/json', ...headers},
      body: json,
      redirect: 'error',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) {
      throw Object.assign(new Error('Gateway returned an error status'), {
        code: response.status,
      });
    }
    return {headers: response.headers, text};
  } catch (cause) {
    throw new Refusal('service_busy', {cause});
  }
}
