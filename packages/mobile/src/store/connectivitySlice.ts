// Whether the device has a network connection. A failed request does not change it.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    setIsOnline: (state, action: PayloadAction<boolean>) => {
      state.isOnline = action.payload;
    },
  },
  selectors: { selectIsOnline: state => state.isOnline },
});

export const { setIsOnline } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
