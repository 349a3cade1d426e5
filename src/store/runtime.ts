import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from '../api/actions';
import {sessionStarted} from './session';

/** Never persisted: the token lives only here and in the keychain. */
interface RuntimeState {
  token: string | null;
  isRestored: boolean;
  isOnline: boolean;
  hasSessionExpired: boolean;
  /** The sheets, dialogs and photo viewers that are open. */
  overlayCount: number;
}

const initialState: RuntimeState = {
  token: null,
  isRestored: false,
  isOnline: true,
  hasSessionExpired: false,
  overlayCount: 0,
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    sessionRestored(state, {payload}: PayloadAction<string | null>) {
      state.token = payload;
      state.isRestored = true;
    },
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    overlayOpened(state) {
      state.overlayCount += 1;
    },
    overlayClosed(state) {
      state.overlayCount -= 1;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, {payload}) => {
        state.token = payload.token;
      })
      .addCase(sessionEnded, (state, {payload}) => {
        state.token = null;
        state.hasSessionExpired = payload === 'expired';
      }),
});

export const {sessionRestored, networkChanged, overlayOpened, overlayClosed} =
  runtimeSlice.actions;
