// Device preferences, which are persisted and outlast a sign-out.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n';
import type { AppearancePreference } from '../theme';

export interface PreferencesState {
  /** Null follows the system language. */
  language: Language | null;
  appearance: AppearancePreference;
}

const initialState: PreferencesState = { language: null, appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setLanguage: (state, action: PayloadAction<Language>) => {
      state.language = action.payload;
    },
    setAppearance: (state, action: PayloadAction<AppearancePreference>) => {
      state.appearance = action.payload;
    },
  },
  selectors: {
    selectLanguagePreference: state => state.language,
    selectAppearance: state => state.appearance,
  },
});

export const { setLanguage, setAppearance } = preferencesSlice.actions;
export const { selectAppearance, selectLanguagePreference } = preferencesSlice.selectors;
