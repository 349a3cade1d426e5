import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from '../api/actions';
import {sessionStarted} from './session';

/** Never persisted: the token lives only here and in the keychain. */
interface RuntimeState {
  token: string | null;
  isRestored: boolean;
  isOnline: boolean;
  hasSessionExpired: boolean;
}

const initialState: RuntimeState = {
  token: null,
  isRestored: false,
  isOnline: true,
  hasSessionExpired: false,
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

export const {sessionRestored, networkChanged} = runtimeSlice.actions;
