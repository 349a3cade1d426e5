import {
  combineSlices,
  createAction,
  isAnyOf,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {sessionEnded} from '../api/actions';
import {api} from '../api/api';
import {clockSlice} from './clock';
import {deferralDraftsSlice} from './deferralDrafts';
import {preferencesSlice} from './preferences';
import {runtimeSlice} from './runtime';
import {savedOfficesSlice} from './savedOffices';
import {savedResponsesSlice} from './savedResponses';
import {sessionSlice, sessionStarted} from './session';

export const PERSISTED_SLICES = [
  sessionSlice,
  savedResponsesSlice,
  savedOfficesSlice,
  deferralDraftsSlice,
  preferencesSlice,
  clockSlice,
] as const;

const combinedReducer = combineSlices(api, runtimeSlice, ...PERSISTED_SLICES);

export type RootState = ReturnType<typeof combinedReducer>;

export const isSessionBoundary = isAnyOf(sessionStarted, sessionEnded);

/** Drops what the server can send again. Drafts and the session stay. */
export const savedDataCleared = createAction('savedData/cleared');

/** The one reset: only the slices named here outlive a session. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && isSessionBoundary(action)) {
    const {runtime, preferences, clock} = state;
    return combinedReducer({runtime, preferences, clock}, action);
  }
  if (state && savedDataCleared.match(action)) {
    return {
      ...state,
      savedResponses: savedResponsesSlice.getInitialState(),
      savedOffices: savedOfficesSlice.getInitialState(),
    };
  }
  return combinedReducer(state, action);
}
