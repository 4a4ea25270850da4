// The account's recently selected places. They are persisted, and removed when the session ends.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinates } from '../platform';
import { endSession } from './sessionSlice';

const MAX_RECENT_PLACE_COUNT = 5;

export interface Place extends Coordinates {
  label: string;
  area: string;
}

/** An `intersection` is shown to another user, so its label is never a street address. */
export type PlaceMode = 'address' | 'intersection';

interface PlaceSelection {
  /** Identifies the usePlacePicker instance that receives `place`. */
  pickerId: string;
  mode: PlaceMode;
  place: Place;
}

export type PlacesState = Record<PlaceMode, Place[]>;

const initialState: PlacesState = { address: [], intersection: [] };

export function isSamePlace(left: Place, right: Place): boolean {
  return left.label === right.label && left.area === right.area;
}

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    submitPlace: (state, { payload: { mode, place } }: PayloadAction<PlaceSelection>) => {
      const otherPlaces = state[mode].filter(recentPlace => !isSamePlace(recentPlace, place));
      state[mode] = [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
    },
    clearRecentPlaces: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(endSession, () => initialState);
  },
  selectors: {
    selectRecentPlaces: (state, mode: PlaceMode) => state[mode],
  },
});

export const { clearRecentPlaces, submitPlace } = placesSlice.actions;
export const { selectRecentPlaces } = placesSlice.selectors;
