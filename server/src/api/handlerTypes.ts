import type {
  EndpointName,
  Endpoints,
  ParsedRequest,
  ResponseBody,
} from '@lutong/contract';
import type {SessionContext} from '../features/auth/sessions';
import type {AccountQuery} from '../features/common/accountQuery';
import type {
  AccountContext,
  Context,
  Services,
} from '../features/common/context';

interface ContextByAccess {
  public: Context;
  session: SessionContext;
  account: AccountContext;
  verified: AccountContext;
}

type HandlerInput<Name extends EndpointName> = ParsedRequest<Name> & {
  clientAddress: string;
} & (Endpoints[Name] extends {upload: true} ? {photo: Buffer} : unknown);

/** A handler returns nothing where the response is the empty object. */
type HandlerResult<Name extends EndpointName> =
  ResponseBody<Name> extends Record<string, never> ? void : ResponseBody<Name>;

type Handler<Name extends EndpointName> =
  | AccountQuery<unknown, ResponseBody<Name>>
  | ((
      context: ContextByAccess[Endpoints[Name]['access']],
      input: HandlerInput<Name>,
      services: Services,
    ) => Promise<HandlerResult<Name>>);

export type Handlers = {[Name in EndpointName]: Handler<Name>};
