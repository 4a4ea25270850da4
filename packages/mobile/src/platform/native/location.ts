// The driver's position watch. In the background it depends on the foreground service on Android,
// and on patches/@react-native-community+geolocation on iOS.
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';

import {
  LOCATION_UPDATE_INTERVAL_MS,
  type DevicePosition,
  type LocationService,
  type LocationSharingOptions,
} from '../location';
import { startForegroundService, stopForegroundService } from './foregroundService';
import { getLocationPermissionStatus, requestLocationPermission } from './locationPermission';

// At LOCATION_UPDATE_INTERVAL_MS, the throttle would drop every fix that arrives slightly early.
const SAMPLING_INTERVAL_MS = 2_000;

function convertPosition({ coords, timestamp }: GeolocationResponse): DevicePosition {
  const heading = coords.heading !== null && coords.heading >= 0 ? coords.heading : null;
  return { lat: coords.latitude, lng: coords.longitude, heading, timestamp };
}

function watchPosition(
  onPosition: (position: DevicePosition) => void,
  onPermissionDenied: () => void,
): number {
  let lastTimestamp = -Infinity;
  return Geolocation.watchPosition(
    position => {
      // The absolute difference keeps positions flowing after the clock is set back.
      if (Math.abs(position.timestamp - lastTimestamp) >= LOCATION_UPDATE_INTERVAL_MS) {
        lastTimestamp = position.timestamp;
        onPosition(convertPosition(position));
      }
    },
    error => {
      // Other errors are transient, such as no signal in a tunnel, and the watch continues.
      if (error.code === error.PERMISSION_DENIED) {
        onPermissionDenied();
      }
    },
    {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: SAMPLING_INTERVAL_MS,
      maximumAge: LOCATION_UPDATE_INTERVAL_MS,
    },
  );
}

export function createLocationService(): LocationService {
  let watchId: number | null = null;
  let activeOptions: LocationSharingOptions | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'playServices',
  });

  /** Runs operations in call order, so that a stop cannot finish before a pending start. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  /** Android throws when a location service starts without any one of these conditions. */
  async function canShareLocation(): Promise<boolean> {
    return (
      (await getLocationPermissionStatus()) === 'granted' &&
      (await isLocationEnabled()) &&
      (watchId !== null || AppState.currentState !== 'background')
    );
  }

  async function stopWatch(): Promise<void> {
    if (watchId === null) {
      return;
    }
    Geolocation.clearWatch(watchId);
    watchId = null;
    activeOptions = null;
    if (Platform.OS === 'android') {
      await stopForegroundService();
    }
  }

  async function handlePermissionDenied(): Promise<void> {
    const onPermissionRevoked = activeOptions?.onPermissionRevoked;
    await enqueueOperation(stopWatch);
    onPermissionRevoked?.();
  }

  async function startWatch(options: LocationSharingOptions): Promise<boolean> {
    if (!(await canShareLocation())) {
      await stopWatch();
      return false;
    }
    if (Platform.OS === 'android') {
      await startForegroundService(options.notification);
    }
    // A running watch only changes callbacks: iOS cannot restart updates in the background.
    activeOptions = options;
    watchId ??= watchPosition(
      position => activeOptions?.onPosition(position),
      handlePermissionDenied,
    );
    return true;
  }

  return {
    getPermissionStatus: getLocationPermissionStatus,
    requestPermission: requestLocationPermission,
    startSharing: options => enqueueOperation(() => startWatch(options)),
    stopSharing: () => enqueueOperation(stopWatch),
  };
}
