import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../i18n';
import type {MapAppId, TravelMode} from '../types/mapApps';

/** Settings of the phone rather than the user, so they outlive a sign-out. */
export interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  mapApp?: MapAppId;
  travelMode?: TravelMode;
}

const initialState: Preferences = {language: 'system', theme: 'system'};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
