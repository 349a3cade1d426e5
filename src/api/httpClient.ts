import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import {
  API_BASE_PATH,
  CLIENT_TIMEOUT_MS,
  ENDPOINTS,
  IDEMPOTENCY_KEY_HEADER,
  type EndpointName,
} from '@lutong/contract';
import type {Device, LocalPhoto} from '../types/device';

export interface UploadInput {
  photo: LocalPhoto;
  onProgress?(fraction: number): void;
}

export interface ApiCall extends Partial<UploadInput> {
  endpoint: EndpointName;
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
}

export interface HttpClient {
  getToken(): string | null;
  /** Resolves for every HTTP status; rejects when no response arrives. */
  sendCall(call: ApiCall, signal: AbortSignal): Promise<AxiosResponse<unknown>>;
}

function createAxios(
  apiOrigin: string,
  getToken: HttpClient['getToken'],
  adapter?: AxiosAdapter,
): AxiosInstance {
  const instance = axios.create({
    baseURL: apiOrigin + API_BASE_PATH,
    adapter,
    validateStatus: null,
  });
  instance.interceptors.request.use(
    config => {
      const token = getToken();
      config.headers.Authorization = token && `Bearer ${token}`;
      return config;
    },
    null,
    // Reads the token at the call, before a sign-out can clear or replace it.
    {synchronous: true},
  );
  return instance;
}

export function createHttpClient(
  device: Device,
  getToken: HttpClient['getToken'],
  adapter?: AxiosAdapter,
): HttpClient {
  const instance = createAxios(device.apiOrigin, getToken, adapter);

  async function sendCall(
    call: ApiCall,
    signal: AbortSignal,
  ): Promise<AxiosResponse<unknown>> {
    const {method, path} = ENDPOINTS[call.endpoint];
    // axios's own timeout cannot restart on upload progress.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer = setTimeout(abortRequest, CLIENT_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);

    function handleUploadProgress({progress}: {progress?: number}): void {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, CLIENT_TIMEOUT_MS);
      call.onProgress?.(progress ?? 0);
    }

    try {
      return await instance.request({
        method,
        url: path.replace(/:(\w+)/g, (_match, name: string) =>
          encodeURIComponent(call.params?.[name] ?? ''),
        ),
        params: call.query,
        data: call.photo
          ? await device.photos.createUploadBody(call.photo)
          : call.body,
        headers: {
          [IDEMPOTENCY_KEY_HEADER]: call.idempotencyKey,
          // Without it axios labels the body as URL-encoded, which Android rejects.
          ...(call.photo && {'Content-Type': 'multipart/form-data'}),
        },
        signal: controller.signal,
        onUploadProgress: call.photo && handleUploadProgress,
      });
    } finally {
      clearTimeout(timer);
    }
  }

  return {getToken, sendCall};
}
