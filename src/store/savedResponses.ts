import {
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {ApiError} from '../api/apiError';
import {getCacheKey} from '../api/api';
import {officesApi} from '../api/offices';
import {listResponseUpdates} from './responseUpdates';

// Android may fail to read back a stored value above 2 MB, and a Chinese
// character takes three bytes. `savedOffices` and the drafts share that value.
const MAX_TOTAL_LENGTH = 450_000;
const MAX_PAGED_LENGTH = 150_000;
// Its request holds the user's position. `savedOffices` keeps the result instead.
const OFFICE_LIST_QUERY = officesApi.listLocationPages.name;

export interface SavedResponse {
  data: unknown;
  /** By the phone's clock, in Unix milliseconds. */
  savedAt: number;
  jsonLength: number;
  /** Updated from another endpoint's response, so newer than the query's own. */
  isDerived?: boolean;
}

type SavedResponses = Record<string, SavedResponse>;

type QueryAction<Payload> = PayloadAction<
  Payload,
  string,
  {
    arg: {endpointName: string; queryCacheKey: string};
    fulfilledTimeStamp: number;
  }
>;

type QueryPayload = {pages?: unknown[]; dataUri?: string} | null;

export const HOME_CACHE_KEY = getCacheKey('getHome', {});

function isQueryFulfilled(
  action: UnknownAction,
): action is QueryAction<QueryPayload> {
  return action.type === 'api/executeQuery/fulfilled';
}

function isRequestFulfilled(
  action: UnknownAction,
): action is QueryAction<unknown> {
  return (
    isQueryFulfilled(action) || action.type === 'api/executeMutation/fulfilled'
  );
}

function isQueryRejected(
  action: UnknownAction,
): action is QueryAction<ApiError | undefined> {
  return action.type === 'api/executeQuery/rejected';
}

/** Keeps the first page, and as many more as fit. */
function limitPages(pages: unknown[]): unknown[] {
  let length = 0;
  return pages.filter((page, index) => {
    length += JSON.stringify(page).length;
    return index === 0 || length <= MAX_PAGED_LENGTH;
  });
}

function saveResponse(
  state: SavedResponses,
  cacheKey: string,
  response: Omit<SavedResponse, 'jsonLength'>,
): void {
  state[cacheKey] = {
    ...response,
    jsonLength: JSON.stringify([cacheKey, response]).length,
  };
}

function applyResponseUpdates(
  state: SavedResponses,
  action: QueryAction<unknown>,
): void {
  for (const update of listResponseUpdates(action)) {
    const saved = update.isReplacement ? undefined : state[update.cacheKey];
    const data = update.updateData(saved?.data);
    const savedAt = saved?.savedAt ?? action.meta.fulfilledTimeStamp;
    if (data !== undefined) {
      saveResponse(state, update.cacheKey, {data, savedAt, isDerived: true});
    }
  }
}

function evictOldest(state: SavedResponses): void {
  const newestFirst = Object.entries(state).sort(
    ([, first], [, second]) => second.savedAt - first.savedAt,
  );
  let length = 0;
  for (const [key, {jsonLength}] of newestFirst) {
    if (length + jsonLength > MAX_TOTAL_LENGTH && key !== HOME_CACHE_KEY) {
      delete state[key];
    } else {
      length += jsonLength;
    }
  }
}

/**
 * The last good response to each query, photos excepted. RTK Query's own slice
 * is not persisted, because it drops entries and holds mutation results.
 */
export const savedResponsesSlice = createSlice({
  name: 'savedResponses',
  initialState: {} as SavedResponses,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(isQueryFulfilled, (state, {payload, meta}) => {
        if (payload?.dataUri || meta.arg.endpointName === OFFICE_LIST_QUERY) {
          return;
        }
        const data = payload?.pages
          ? {pages: limitPages(payload.pages)}
          : payload;
        saveResponse(state, meta.arg.queryCacheKey, {
          data,
          savedAt: meta.fulfilledTimeStamp,
        });
      })
      .addMatcher(isRequestFulfilled, (state, action) => {
        applyResponseUpdates(state, action);
        evictOldest(state);
      })
      .addMatcher(isQueryRejected, (state, {payload, meta}) => {
        if (payload?.code === 'not_found') {
          delete state[meta.arg.queryCacheKey];
        }
      }),
});
