// A position that drives to the meeting point of the user's live ride and stops there.
import {
  LOCATION_UPDATE_INTERVAL_MS,
  type DevicePosition,
  type LocationService,
  type SecureStorage,
} from '../../src/platform';
import type { ListRidesApiResponse, Ride } from '../../src/services/api';
import { getPermissionStatus, requestPermission } from './permissions';

/** The drive starts about a mile northwest of the meeting point. */
const START_OFFSET = { lat: 0.011, lng: -0.013 };
const HEADING_DEGREES = 135;
const DRIVE_DURATION_MS = 120_000;

async function fetchLiveRide(apiUrl: string, storage: SecureStorage): Promise<Ride | undefined> {
  const response = await fetch(`${apiUrl}/rides?scope=upcoming`, {
    headers: { Authorization: `Bearer ${await storage.getSessionToken()}` },
  });
  const page: ListRidesApiResponse = await response.json();
  return page.items.find(({ state }) => state === 'live');
}

function calculatePosition(ride: Ride): DevicePosition {
  const timestamp = Date.now();
  const startedAt = ride.startedAt ? Date.parse(ride.startedAt) : timestamp;
  const remainingFraction = Math.max(0, 1 - (timestamp - startedAt) / DRIVE_DURATION_MS);
  return {
    lat: ride.meetLat + START_OFFSET.lat * remainingFraction,
    lng: ride.meetLng + START_OFFSET.lng * remainingFraction,
    heading: HEADING_DEGREES,
    timestamp,
  };
}

export function createFakeLocationService(apiUrl: string, storage: SecureStorage): LocationService {
  let intervalId: number | undefined;

  async function stopSharing(): Promise<void> {
    window.clearInterval(intervalId);
    intervalId = undefined;
  }

  return {
    getPermissionStatus: async () => getPermissionStatus('location'),
    requestPermission: () => requestPermission('location'),
    async startSharing({ onPosition, onPermissionRevoked }) {
      if (getPermissionStatus('location') !== 'granted') {
        return false;
      }
      let ride: Ride | undefined;

      async function emitPosition(): Promise<void> {
        // A failed request is like a missing GPS fix: the next interval tries again.
        ride ??= await fetchLiveRide(apiUrl, storage).catch(() => undefined);
        if (getPermissionStatus('location') !== 'granted') {
          await stopSharing();
          onPermissionRevoked?.();
        } else if (ride && intervalId !== undefined) {
          onPosition(calculatePosition(ride));
        }
      }

      window.clearInterval(intervalId);
      intervalId = window.setInterval(emitPosition, LOCATION_UPDATE_INTERVAL_MS);
      void emitPosition();
      return true;
    },
    stopSharing,
  };
}
