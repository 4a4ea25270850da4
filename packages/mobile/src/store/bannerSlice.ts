// The notification that the in-app banner shows.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalNotification } from '../platform';

export interface BannerState {
  notification: LocalNotification | null;
}

const initialState: BannerState = { notification: null };

export const bannerSlice = createSlice({
  name: 'banner',
  initialState,
  reducers: {
    showBanner: (_state, action: PayloadAction<LocalNotification>) => ({
      notification: action.payload,
    }),
    hideBanner: () => initialState,
  },
  selectors: { selectBannerNotification: state => state.notification },
});

export const { showBanner, hideBanner } = bannerSlice.actions;
export const { selectBannerNotification } = bannerSlice.selectors;
