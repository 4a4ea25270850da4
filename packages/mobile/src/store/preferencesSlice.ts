// Device preferences, which are persisted and outlast a sign-out.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n';
import type { AppearancePreference } from '../theme';
import { endSession } from './sessionSlice';

export interface PreferencesState {
  /** Null follows the system language. */
  language: Language | null;
  /** Whether the user chose `language` since the last sign-out, so that it overrides the account's. */
  isLanguageSelected: boolean;
  appearance: AppearancePreference;
}

const initialState: PreferencesState = {
  language: null,
  isLanguageSelected: false,
  appearance: 'system',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setLanguage: (state, action: PayloadAction<Language>) => {
      state.language = action.payload;
      state.isLanguageSelected = true;
    },
    adoptAccountLanguage: (state, action: PayloadAction<Language>) => {
      state.language = action.payload;
    },
    setAppearance: (state, action: PayloadAction<AppearancePreference>) => {
      state.appearance = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(endSession, state => {
      state.isLanguageSelected = false;
    });
  },
  selectors: {
    selectIsLanguageSelected: state => state.isLanguageSelected,
    selectLanguagePreference: state => state.language,
    selectAppearance: state => state.appearance,
  },
});

export const { adoptAccountLanguage, setLanguage, setAppearance } = preferencesSlice.actions;
export const { selectAppearance, selectIsLanguageSelected, selectLanguagePreference } =
  preferencesSlice.selectors;
