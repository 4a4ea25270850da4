// The driver's latest point for each live ride, and this device's sharing state. Never persisted.

import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import {
  api,
  getPagedItems,
  type DriverLocation,
  type PagedData,
  type Ride,
  type RideState,
} from '../services/api';
import { receiveFrame } from './realtimeSlice';

/** `unavailable`: the user drives a live ride, but the device provides no position. */
export type SharingStatus = 'inactive' | 'active' | 'unavailable';

export interface StoredDriverLocation extends DriverLocation {
  /** `updatedAt` on this device's clock, which can differ from the server's by minutes. */
  deviceTimestamp: number;
}

interface DriverLocationState {
  /** Null when the server has no point for the ride; absent until the server has answered. */
  locationsByRideId: Record<string, StoredDriverLocation | null>;
  /** The live rides that the current user drives. Sharing runs while this is not empty. */
  drivenRideIds: string[];
  sharingStatus: SharingStatus;
}

const initialState: DriverLocationState = {
  locationsByRideId: {},
  drivenRideIds: [],
  sharingStatus: 'inactive',
};

function removeRide(state: DriverLocationState, rideId: string): void {
  delete state.locationsByRideId[rideId];
  state.drivenRideIds = state.drivenRideIds.filter(id => id !== rideId);
}

function isFinalState(rideState: RideState): boolean {
  return rideState === 'ended' || rideState === 'cancelled';
}

/** Ignores a scheduled ride: a response from before its start can arrive after the start's. */
function trackRides(state: DriverLocationState, rides: readonly Ride[]): void {
  for (const ride of rides) {
    const isDriven = ride.state === 'live' && ride.role === 'driver';
    if (isDriven && !state.drivenRideIds.includes(ride.id)) state.drivenRideIds.push(ride.id);
    if (isFinalState(ride.state)) removeRide(state, ride.id);
  }
}

function trackUpcomingRides(state: DriverLocationState, data: PagedData<Ride>): void {
  const rides = getPagedItems(data);
  trackRides(state, rides);
  if (data.pages.at(-1)?.nextCursor !== null) return;
  // A ride that is absent from the complete list has ended or was cancelled.
  for (const rideId of [...state.drivenRideIds, ...Object.keys(state.locationsByRideId)]) {
    if (!rides.some(ride => ride.id === rideId)) removeRide(state, rideId);
  }
}

function storeLocation(
  state: DriverLocationState,
  location: DriverLocation,
  receivedAt: number,
): void {
  const previous = state.locationsByRideId[location.rideId];
  // A slow REST response must not replace a newer point from the socket.
  if (previous && Date.parse(previous.updatedAt) >= Date.parse(location.updatedAt)) return;
  const deviceTimestamp = receivedAt - location.ageSeconds * 1000;
  state.locationsByRideId[location.rideId] = { ...location, deviceTimestamp };
}

/** Starts the position watch of a live ride again, after the permission has changed. */
export const retryLocationSharing = createAction('driverLocation/retryLocationSharing');

const { cancelRide, endRide, getDriverLocation, getRide, listRidePages, startRide } = api.endpoints;

export const driverLocationSlice = createSlice({
  name: 'driverLocation',
  initialState,
  reducers: {
    removeLiveRide: (state, action: PayloadAction<string>) => removeRide(state, action.payload),
    restoreLiveRides: (state, action: PayloadAction<Ride[]>) => trackRides(state, action.payload),
    setSharingStatus: (state, action: PayloadAction<SharingStatus>) => {
      state.sharingStatus = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(receiveFrame, (state, { payload: frame, meta }) => {
        if (frame.type === 'driver.location') storeLocation(state, frame.location, meta.receivedAt);
        if (frame.type === 'ride.state' && isFinalState(frame.state))
          removeRide(state, frame.rideId);
      })
      .addMatcher(getDriverLocation.matchFulfilled, (state, { payload: { location }, meta }) => {
        if (location) storeLocation(state, location, meta.fulfilledTimeStamp);
        else state.locationsByRideId[meta.arg.originalArgs.rideId] ??= null;
      })
      .addMatcher(listRidePages.matchFulfilled, (state, { payload, meta }) => {
        if (meta.arg.originalArgs.scope === 'upcoming') trackUpcomingRides(state, payload);
      })
      .addMatcher(
        isAnyOf(
          getRide.matchFulfilled,
          startRide.matchFulfilled,
          endRide.matchFulfilled,
          cancelRide.matchFulfilled,
        ),
        (state, { payload: ride }) => trackRides(state, [ride, ...ride.otherRides]),
      );
  },
  selectors: {
    selectDriverLocation: (state, rideId: string) => state.locationsByRideId[rideId],
    /** The server shares a point sent for one live ride with all of the driver's live rides. */
    selectDrivenRideId: state => state.drivenRideIds[0],
    selectSharingStatus: state => state.sharingStatus,
  },
});

export const { removeLiveRide, restoreLiveRides, setSharingStatus } = driverLocationSlice.actions;
export const { selectDriverLocation, selectDrivenRideId, selectSharingStatus } =
  driverLocationSlice.selectors;
