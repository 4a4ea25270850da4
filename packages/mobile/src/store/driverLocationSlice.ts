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

// Longer than any response is delayed, and shorter than the server's timeout of a live ride.
const MAX_RESPONSE_DELAY_MS = 60 * 60_000;

/** `unavailable`: the user drives a live ride, but the device provides no position. */
export type SharingStatus = 'inactive' | 'active' | 'unavailable';

export interface StoredDriverLocation extends DriverLocation {
  /** `updatedAt` on this device's clock, which can differ from the server's by minutes. */
  deviceTimestamp: number;
}

interface DriverLocationState {
  /** Null when the server has no point for the ride; absent until the server has answered. */
  locationsByRideId: Record<string, StoredDriverLocation | null>;
  /** The `startedAt` of each live ride, in epoch milliseconds. */
  startTimestampsByRideId: Record<string, number>;
  /** The live rides that the current user drives. Sharing runs while this is not empty. */
  drivenRideIds: string[];
  sharingStatus: SharingStatus;
}

const initialState: DriverLocationState = {
  locationsByRideId: {},
  startTimestampsByRideId: {},
  drivenRideIds: [],
  sharingStatus: 'inactive',
};

function removeRide(state: DriverLocationState, rideId: string): void {
  delete state.locationsByRideId[rideId];
  delete state.startTimestampsByRideId[rideId];
  state.drivenRideIds = state.drivenRideIds.filter(id => id !== rideId);
}

function addRideIfLive(state: DriverLocationState, ride: Ride): void {
  if (ride.state !== 'live' || ride.startedAt === null) return;
  const startTimestamp = Date.parse(ride.startedAt);
  state.startTimestampsByRideId[ride.id] = startTimestamp;
  if (ride.role === 'driver' && !state.drivenRideIds.includes(ride.id)) {
    state.drivenRideIds.push(ride.id);
  }
  // The ride can have timed out and restarted while the app was in the background.
  const location = state.locationsByRideId[ride.id];
  if (location && Date.parse(location.updatedAt) < startTimestamp) {
    state.locationsByRideId[ride.id] = null;
  }
}

/**
 * A live ride that times out before `meetAt` becomes scheduled again. Soon after the start, that
 * state is ignored instead: a response from before the start can arrive after the start's.
 */
function removeRideIfStopped(
  state: DriverLocationState,
  rideId: string,
  rideState: RideState,
  receivedAt: number,
): void {
  const elapsedMs = receivedAt - (state.startTimestampsByRideId[rideId] ?? receivedAt);
  const hasTimedOut = rideState === 'scheduled' && elapsedMs > MAX_RESPONSE_DELAY_MS;
  if (hasTimedOut || rideState === 'ended' || rideState === 'cancelled') removeRide(state, rideId);
}

function trackRides(state: DriverLocationState, rides: readonly Ride[], receivedAt: number): void {
  for (const ride of rides) {
    addRideIfLive(state, ride);
    removeRideIfStopped(state, ride.id, ride.state, receivedAt);
  }
}

function trackUpcomingRides(
  state: DriverLocationState,
  data: PagedData<Ride>,
  receivedAt: number,
): void {
  const rides = getPagedItems(data);
  trackRides(state, rides, receivedAt);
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
    restoreLiveRides: (state, action: PayloadAction<Ride[]>) => {
      action.payload.forEach(ride => addRideIfLive(state, ride));
    },
    setSharingStatus: (state, action: PayloadAction<SharingStatus>) => {
      state.sharingStatus = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(receiveFrame, (state, { payload: frame, meta }) => {
        if (frame.type === 'driver.location') storeLocation(state, frame.location, meta.receivedAt);
        if (frame.type === 'ride.state') {
          removeRideIfStopped(state, frame.rideId, frame.state, meta.receivedAt);
        }
      })
      .addMatcher(getDriverLocation.matchFulfilled, (state, { payload: { location }, meta }) => {
        if (location) storeLocation(state, location, meta.fulfilledTimeStamp);
        else state.locationsByRideId[meta.arg.originalArgs.rideId] ??= null;
      })
      .addMatcher(listRidePages.matchFulfilled, (state, { payload, meta }) => {
        if (meta.arg.originalArgs.scope === 'upcoming') {
          trackUpcomingRides(state, payload, meta.fulfilledTimeStamp);
        }
      })
      .addMatcher(
        isAnyOf(
          getRide.matchFulfilled,
          startRide.matchFulfilled,
          endRide.matchFulfilled,
          cancelRide.matchFulfilled,
        ),
        (state, { payload: ride, meta }) =>
          trackRides(state, [ride, ...ride.otherRides], meta.fulfilledTimeStamp),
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
