// The alerts that the in-app banners show.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalNotification } from '../platform';
import { api } from '../services/api';

export interface BannerState {
  /** Oldest first. Each is persisted until the user dismisses it, because no mail repeats it. */
  cancellations: LocalNotification[];
  /** Any other alert. It closes after a timeout, and the next one replaces it. */
  transient: LocalNotification | null;
}

const initialState: BannerState = { cancellations: [], transient: null };

export const bannerSlice = createSlice({
  name: 'banner',
  initialState,
  reducers: {
    enqueueCancellationBanner: (state, { payload: alert }: PayloadAction<LocalNotification>) => {
      state.cancellations.push(alert);
    },
    showTransientBanner: (state, { payload: alert }: PayloadAction<LocalNotification>) => {
      state.transient = alert;
    },
    hideBanner: (state, { payload: alertId }: PayloadAction<string>) => {
      state.cancellations = state.cancellations.filter(({ id }) => id !== alertId);
      if (state.transient?.id === alertId) state.transient = null;
    },
  },
  extraReducers: builder => {
    // The query cache is reset on sign-out and on sign-in.
    builder.addCase(api.util.resetApiState, () => initialState);
  },
  selectors: {
    selectCancellationBanner: state => state.cancellations[0],
    selectTransientBanner: state => state.transient,
  },
});

export const { enqueueCancellationBanner, showTransientBanner, hideBanner } = bannerSlice.actions;
export const { selectCancellationBanner, selectTransientBanner } = bannerSlice.selectors;
