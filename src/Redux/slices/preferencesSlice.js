import { createSlice } from '@reduxjs/toolkit';

/** What stays after a sign-out. A null language follows the phone. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null, config: {} },
  reducers: {
    languageChosen: (state, { payload }) => ({ ...state, language: payload }),
    configReceived: (state, { payload }) => ({
      ...state,
      config: payload ?? {},
    }),
  },
});

export const { languageChosen, configReceived } = preferencesSlice.actions;
