import { createSlice } from '@reduxjs/toolkit';
import { clockTicked, launched, userForgotten } from '../events';

const setting =
  field =>
  (state, { payload }) => {
    state[field] = payload;
  };

/** What is true of this run of the app. None of it is saved. */
export const phoneSlice = createSlice({
  name: 'phone',
  initialState: {
    version: null,
    now: null,
    isOnline: true,
    isForeground: true,
    textScale: 1,
    link: null,
    toast: null,
  },
  reducers: {
    networkChanged: setting('isOnline'),
    foregroundChanged: setting('isForeground'),
    textScaleChanged: setting('textScale'),
    linkOpened: setting('link'),
    linkFollowed: state => ({ ...state, link: null }),
    toasted: setting('toast'),
  },
  extraReducers: builder =>
    builder
      .addCase(launched, (state, { payload }) => ({ ...state, ...payload }))
      .addCase(clockTicked, setting('now'))
      .addCase(userForgotten, state => ({ ...state, toast: null })),
});

export const {
  networkChanged,
  foregroundChanged,
  textScaleChanged,
  linkOpened,
  linkFollowed,
  toasted,
} = phoneSlice.actions;
