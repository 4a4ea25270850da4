// A position that drives to the meeting corner of the user's live ride and stops there.
import {
  LOCATION_UPDATE_INTERVAL_MS,
  type Coordinates,
  type DevicePosition,
  type LocationService,
  type SecureStorage,
} from '../../src/platform';
import { getPermissionStatus, requestPermission } from './permissions';

/** The drive starts about a mile northwest of the corner. */
const START_OFFSET = { lat: 0.011, lng: -0.013 };
const HEADING_DEGREES = 135;
const DRIVE_DURATION_MS = 120_000;

async function fetchMeetingPoint(
  apiUrl: string,
  token: string | null,
): Promise<Coordinates | null> {
  const response = await fetch(`${apiUrl}/rides?scope=upcoming`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const page: { items: { state: string; meetLat: number; meetLng: number }[] } =
    await response.json();
  const ride = page.items.find(({ state }) => state === 'live');
  return ride ? { lat: ride.meetLat, lng: ride.meetLng } : null;
}

function calculatePosition(destination: Coordinates, startedAt: number): DevicePosition {
  const timestamp = Date.now();
  const remainingFraction = Math.max(0, 1 - (timestamp - startedAt) / DRIVE_DURATION_MS);
  return {
    lat: destination.lat + START_OFFSET.lat * remainingFraction,
    lng: destination.lng + START_OFFSET.lng * remainingFraction,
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
      const startedAt = Date.now();
      let destination: Coordinates | null = null;

      async function emitPosition(): Promise<void> {
        // A failed request is like a missing GPS fix: the next interval tries again.
        destination ??= await fetchMeetingPoint(apiUrl, await storage.getSessionToken()).catch(
          () => null,
        );
        if (getPermissionStatus('location') !== 'granted') {
          await stopSharing();
          onPermissionRevoked?.();
        } else if (destination && intervalId !== undefined) {
          onPosition(calculatePosition(destination, startedAt));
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
