import type {Request, Response} from 'express';
import {z} from 'zod';
import {
  ENDPOINTS,
  IDEMPOTENCY_KEY_HEADER,
  MAX_IDENTIFIER_LENGTH,
  type AccessLevel,
  type Endpoint,
  type EndpointName,
} from '@lutong/contract';
import {getClientAddress} from '../clientAddress';
import {authenticateSession, type Session} from '../features/auth/sessions';
import {runBusinessWrite} from '../features/common/businessWrite';
import {
  createContext,
  type Account,
  type Context,
  type Services,
} from '../features/common/context';
import {parseOrRefuse, Refusal} from '../features/common/refusal';
import {readJsonBody, readPhotoUpload} from '../requestBody';
import {handlers} from './handlers';

/** `Handlers` ties each handler to its endpoint's types; here they are erased. */
type UntypedHandler = (
  context: Context,
  input: unknown,
  services: Services,
) => Promise<unknown>;

const headersSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z
    .string()
    .min(1)
    .max(MAX_IDENTIFIER_LENGTH, 'too_long')
    .optional(),
});

function getBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) {
    throw new Refusal('session_expired');
  }
  return token;
}

function requireAccount({account}: Session, access: AccessLevel): Account {
  if (!account) {
    throw new Refusal('registration_required');
  }
  if (access === 'verified' && account.verification !== 'verified') {
    throw new Refusal('not_verified');
  }
  return account;
}

async function readInput(
  {params, query, body, upload}: Endpoint,
  request: Request,
  response: Response,
): Promise<object> {
  return {
    params: params && parseOrRefuse(params, request.params),
    query: query && parseOrRefuse(query, request.query),
    body: body && parseOrRefuse(body, await readJsonBody(request, response)),
    photo: upload && (await readPhotoUpload(request, response)),
  };
}

/** Authenticates, then reads and validates the input, then runs the handler. */
export async function runEndpoint(
  name: EndpointName,
  services: Services,
  request: Request,
  response: Response,
): Promise<unknown> {
  const endpoint: Endpoint = ENDPOINTS[name];
  const handler = handlers[name];

  if (typeof handler !== 'function') {
    const context = createContext(services);
    const {session, embeddedJson} = await authenticateSession(
      context,
      getBearerToken(request),
      {name, sql: handler.sql},
    );
    return handler.toResult(
      embeddedJson,
      requireAccount(session, endpoint.access).id,
      context.today,
    );
  }

  const session =
    endpoint.access === 'public'
      ? null
      : (
          await authenticateSession(
            createContext(services),
            getBearerToken(request),
          )
        ).session;
  const account =
    session && endpoint.access !== 'session'
      ? requireAccount(session, endpoint.access)
      : null;
  const input = await readInput(endpoint, request, response);

  // The time is read after the body, so a slow upload cannot backdate a request.
  const context = {...createContext(services), session, account};
  const runHandler = (scope: Context): Promise<unknown> =>
    (handler as UntypedHandler)(
      scope,
      {...input, clientAddress: getClientAddress(request)},
      services,
    ).then(result => (result === undefined ? {} : result));
  if (!endpoint.businessWrite || !account) {
    return runHandler(context);
  }
  const key = parseOrRefuse(headersSchema, request.headers)[
    IDEMPOTENCY_KEY_HEADER
  ];
  return runBusinessWrite(
    {...context, account},
    {endpoint: name, key, input},
    runHandler,
  );
}
