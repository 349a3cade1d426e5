import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '@lutong/contract';
import {accountApi} from '../api/account';
import {homeApi} from '../api/home';

interface SessionState {
  /** The confirmed phone number; null when signed out. */
  phone: string | null;
  user: User | null;
}

const initialState: SessionState = {phone: null, user: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      {
        payload,
      }: PayloadAction<{token: string; phone: string; user: User | null}>,
    ) => ({
      phone: payload.phone,
      user: payload.user,
    }),
  },
  extraReducers: builder =>
    builder
      .addMatcher(homeApi.getHome.matchFulfilled, (state, {payload}) => {
        state.user = payload.user;
      })
      .addMatcher(
        isAnyOf(
          accountApi.registerAccount.matchFulfilled,
          accountApi.uploadFacePhoto.matchFulfilled,

          accountApi.updateAccount.matchFulfilled,
        ),
        (state, {payload}) => {
          state.user = payload;
        },
      ),
});

export const {sessionStarted} = sessionSlice.actions;
