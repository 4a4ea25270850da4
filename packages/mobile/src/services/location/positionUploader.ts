// Uploads the driver's positions: over the socket, or over REST while the socket is down or silent.

import { LOCATION_UPDATE_INTERVAL_MS, type DevicePosition } from '../../platform';
import {
  removeLiveRide,
  selectDrivenRideId,
  selectIsOnline,
  selectIsSocketConnected,
  sendFrame,
  type AppStore,
} from '../../store';
import { api, isApiError } from '../api';

// The server dates a point by its arrival, so an old position would be shown as current.
const MAX_POSITION_AGE_MS = 2 * LOCATION_UPDATE_INTERVAL_MS;

interface PositionUploader {
  uploadPosition: (position: DevicePosition) => Promise<void>;
  /** Uploads the latest position if its upload was skipped or failed. There is no queue. */
  retryUpload: () => Promise<void>;
  /** Call it for each `driver.location` frame: the server echoes every position that it stores. */
  confirmSocketUpload: () => void;
}

function isRideOverError(error: unknown): boolean {
  return isApiError(error) && (error.code === 'ride_not_live' || error.code === 'ride_not_found');
}

export function createPositionUploader({ dispatch, getState }: AppStore): PositionUploader {
  let latestPosition: DevicePosition | null = null;
  let needsRetry = false;
  // A switch from Wi-Fi to cellular leaves the socket open, and its frames are then lost.
  let isSocketUploadUnconfirmed = false;

  async function uploadPosition(position: DevicePosition): Promise<void> {
    const rideId = selectDrivenRideId(getState());
    if (rideId === undefined) return;
    latestPosition = position;
    needsRetry = !selectIsOnline(getState());
    if (needsRetry) return;

    const { lat, lng, heading } = position;
    if (selectIsSocketConnected(getState()) && !isSocketUploadUnconfirmed) {
      isSocketUploadUnconfirmed = true;
      dispatch(sendFrame({ type: 'location.update', lat, lng, heading }));
      return;
    }
    const { error } = await dispatch(
      api.endpoints.updateDriverLocation.initiate(
        { rideId, driverLocationUpdate: { lat, lng, heading } },
        { track: false },
      ),
    );
    // Without a socket, this refusal is how a locked phone learns that the ride is over.
    if (isRideOverError(error)) dispatch(removeLiveRide(rideId));
    if (error && position === latestPosition) needsRetry = true;
  }

  async function retryUpload(): Promise<void> {
    if (!needsRetry || latestPosition === null) return;
    if (Date.now() - latestPosition.timestamp > MAX_POSITION_AGE_MS) return;
    await uploadPosition(latestPosition);
  }

  function confirmSocketUpload(): void {
    isSocketUploadUnconfirmed = false;
  }

  return { uploadPosition, retryUpload, confirmSocketUpload };
}
