// Device preferences, which are persisted and outlast a sign-out.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n';
import type { AppearancePreference } from '../theme';
import { endSession } from './sessionSlice';

export interface PreferencesState {
  /** Null follows the system language. */
  language: Language | null;
  /** True from the user's choice of `language` until the account has it, or until a sign-out. */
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
    /** Does nothing while the account lacks the language that was selected on this device. */
    adoptAccountLanguage: (state, action: PayloadAction<Language>) => {
      if (state.isLanguageSelected && state.language !== action.payload) return;
      state.language = action.payload;
      state.isLanguageSelected = false;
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
