import {
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {getCacheKey} from '../api/api';
import type {ApiError} from '../api/baseQuery';
import {officesApi} from '../api/offices';

// Android may fail to read back a stored value above 2 MB, and a Chinese
// character takes three bytes.
const MAX_TOTAL_LENGTH = 600_000;
const MAX_PAGED_LENGTH = 150_000;
// Its request holds the user's position. `savedOffices` keeps the result instead.
const OFFICE_LIST_QUERY = officesApi.listLocationPages.name;

export interface SavedResponse {
  data: unknown;
  /** By the phone's clock, in Unix milliseconds. */
  savedAt: number;
  jsonLength: number;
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
        state[meta.arg.queryCacheKey] = {
          data,
          savedAt: meta.fulfilledTimeStamp,
          jsonLength: JSON.stringify(data).length,
        };
        evictOldest(state);
      })
      .addMatcher(isQueryRejected, (state, {payload, meta}) => {
        if (payload?.code === 'not_found') {
          delete state[meta.arg.queryCacheKey];
        }
      }),
});
