import {createSlice} from '@reduxjs/toolkit';
import {clockOffsetMeasured} from '../api/actions';

// Smaller changes are network jitter, and would only cause re-renders.
const OFFSET_TOLERANCE_MS = 1000;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: {offsetMs: 0},
  reducers: {},
  extraReducers: builder =>
    builder.addCase(clockOffsetMeasured, (state, {payload}) => {
      if (Math.abs(payload - state.offsetMs) > OFFSET_TOLERANCE_MS) {
        state.offsetMs = payload;
      }
    }),
});
