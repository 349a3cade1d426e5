import {
  createApi,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import type {
  EndpointName,
  Endpoints,
  RequestInput,
  ResponseBody,
} from '@lutong/contract';
import {baseQuery} from './baseQuery';
import type {ApiCall, UploadInput} from './httpClient';

export const TAGS = [
  'Account',
  'Vehicles',
  'Licence',
  'Violations',
  'Applications',
  'Reminders',
  'Exams',
  'Plates',
] as const;

type Tag = (typeof TAGS)[number];
export type BaseQuery = typeof baseQuery;
type Builder = EndpointBuilder<BaseQuery, Tag, 'api'>;

type MutationInput<Name extends EndpointName> = RequestInput<Name> &
  Pick<ApiCall, 'idempotencyKey'> &
  (Endpoints[Name] extends {upload: true} ? UploadInput : unknown);

export function getCacheKey(endpointName: string, request: unknown): string {
  return `${endpointName}(${JSON.stringify(request)})`;
}

export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  serializeQueryArgs: ({endpointName, queryArgs}) =>
    getCacheKey(endpointName, queryArgs),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

function toCall(endpoint: EndpointName, request: object): ApiCall {
  return {endpoint, ...request};
}

export function defineQuery<Name extends EndpointName>(
  build: Builder,
  name: Name,
  providesTags: readonly Tag[] = [],
): QueryDefinition<
  RequestInput<Name>,
  BaseQuery,
  Tag,
  ResponseBody<Name>,
  'api'
> {
  return build.query<ResponseBody<Name>, RequestInput<Name>>({
    query: request => toCall(name, request),
    providesTags,
  });
}

/** For a list whose query takes the previous page's `next` as `after`. */
export function definePagedQuery<Name extends EndpointName>(
  build: Builder,
  name: Name,
  providesTags: readonly Tag[] = [],
): InfiniteQueryDefinition<
  RequestInput<Name>,
  string,
  BaseQuery,
  Tag,
  ResponseBody<Name>,
  'api'
> {
  return build.infiniteQuery<ResponseBody<Name>, RequestInput<Name>, string>({
    query: ({queryArg, pageParam}) => {
      const call = toCall(name, queryArg);
      return {...call, query: {...call.query, after: pageParam || undefined}};
    },
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: page => (page as {next: string | null}).next,
    },
    providesTags,
  });
}

/** Tags are invalidated after a refusal too: it often means the data is stale. */
export function defineMutation<Name extends EndpointName>(
  build: Builder,
  name: Name,
  invalidatesTags: readonly Tag[] = [],
): MutationDefinition<
  MutationInput<Name>,
  BaseQuery,
  Tag,
  ResponseBody<Name>,
  'api'
> {
  return build.mutation<ResponseBody<Name>, MutationInput<Name>>({
    query: request => toCall(name, request),
    invalidatesTags,
  });
}
