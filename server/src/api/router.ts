import {
  Router,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import {
  ENDPOINT_NAMES,
  ENDPOINTS,
  SERVER_TIME_HEADER,
  SERVER_TIMEOUT_MS,
} from '@lutong/contract';
import type {Services} from '../features/common/context';
import {Refusal, toRefusal} from '../features/common/refusal';
import {runEndpoint} from './runEndpoint';

type Operation = (request: Request, response: Response) => Promise<unknown>;

/** The timer restarts when the body ends, so that a slow upload is not cut off. */
function rejectAfterTimeout(
  request: Request,
  result: Promise<unknown>,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      if (request.complete) {
        reject(new Refusal('service_busy'));
      }
    }, SERVER_TIMEOUT_MS);
    request.once('end', () => timer.refresh());
    result.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Sends the operation's result or refusal, and logs fields that hold no user input. */
export function createJsonHandler(
  {logger, getNow}: Services,
  endpoint: string,
  operation: Operation,
): RequestHandler {
  return async (request, response) => {
    const startMs = Date.now();
    let refusal: Refusal | undefined;
    let body: unknown;
    try {
      body = await rejectAfterTimeout(request, operation(request, response));
    } catch (error) {
      refusal = toRefusal(error as Error);
      body = refusal.body;
    }

    const status = refusal?.status ?? 200;
    const json = JSON.stringify(body);
    response
      .writeHead(status, {
        'content-type': 'application/json; charset=utf-8',
        'content-length': Buffer.byteLength(json),
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
        [SERVER_TIME_HEADER]: getNow().getTime(),
      })
      .end(json);

    const entry = {
      endpoint,
      status,
      code: refusal?.body.code,
      durationMs: Date.now() - startMs,
    };
    if (status >= 500) {
      logger.error({...entry, error: refusal?.cause ?? refusal});
    } else {
      logger.info(entry);
    }
  };
}

export function createApiRouter(services: Services): Router {
  const router = Router();
  for (const name of ENDPOINT_NAMES) {
    const {method, path} = ENDPOINTS[name];
    router[method](
      path,
      createJsonHandler(services, name, (request, response) =>
        runEndpoint(name, services, request, response),
      ),
    );
  }

  const refuseUnmatched = (error: Error): RequestHandler =>
    createJsonHandler(services, 'unmatched', () => Promise.reject(error));
  const handleRoutingError: ErrorRequestHandler = (
    error,
    request,
    response,
    next,
  ) => refuseUnmatched(error)(request, response, next);
  return router.use(
    refuseUnmatched(new Refusal('not_found')),
    handleRoutingError,
  );
}
