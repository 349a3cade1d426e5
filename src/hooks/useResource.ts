import {useMemo} from 'react';
import type {SerializedError} from '@reduxjs/toolkit';
import type {
  SkipToken,
  TypedUseInfiniteQuery,
  TypedUseQuery,
} from '@reduxjs/toolkit/query/react';
import type {Page} from '@lutong/contract';
import {toApiError, type ApiError} from '../api/apiError';
import {getCacheKey, type BaseQuery} from '../api/api';
import {useStoreSelector} from './useStore';

export interface Resource<Data> {
  /** The live response, else the saved one. Undefined if never loaded. */
  data: Data | undefined;
  /** When `data` arrived, by the server's clock. */
  updatedAt: number | undefined;
  /** Why the latest request failed. `data` may still hold an older response. */
  error: ApiError | undefined;
  refresh(): Promise<unknown>;
}

export interface PagedResource<Item> extends Resource<Item[]> {
  hasNextPage: boolean;
  loadNextPage(): void;
}

interface QueryState<Data> {
  currentData?: Data;
  error?: ApiError | SerializedError;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

function useSavedFallback<Data>(
  cacheKey: string,
  query: QueryState<Data>,
): Resource<Data> {
  const saved = useStoreSelector(state => state.savedResponses[cacheKey]);
  const offsetMs = useStoreSelector(state => state.clock.offsetMs);
  const data =
    query.currentData === undefined || saved?.isDerived
      ? (saved?.data as Data | undefined)
      : query.currentData;
  return {
    data: query.error?.code === 'not_found' ? undefined : data,
    updatedAt: saved && saved.savedAt + offsetMs,
    error: query.isFetching ? undefined : toApiError(query.error),
    refresh: query.refetch,
  };
}

/** Runs a query, and falls back to its saved response while loading or offline. */
export function useResource<Data, Request>(
  endpoint: {name: string; useQuery: TypedUseQuery<Data, Request, BaseQuery>},
  request: NoInfer<Request> | SkipToken,
): Resource<Data> {
  return useSavedFallback<Data>(
    getCacheKey(endpoint.name, request),
    endpoint.useQuery(request),
  );
}

export function usePagedResource<Item, Request>(
  endpoint: {
    name: string;
    useInfiniteQuery: TypedUseInfiniteQuery<
      Page<Item>,
      Request,
      string,
      BaseQuery
    >;
  },
  request: NoInfer<Request> | SkipToken,
): PagedResource<Item> {
  const query = endpoint.useInfiniteQuery(request);
  const resource = useSavedFallback<{pages: Page<Item>[]}>(
    getCacheKey(endpoint.name, request),
    query,
  );
  const pages = resource.data?.pages;
  return {
    ...resource,
    data: useMemo(() => pages?.flatMap(page => page.items), [pages]),
    hasNextPage: Boolean(pages?.[pages.length - 1]?.next),
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
