// The driver's position. A rider's is only ever drawn by the map (`showsUserLocation`).
import type { PermissionStatus } from './common';
import type { Coordinates } from './map';

export const LOCATION_UPDATE_INTERVAL_MS = 10_000;

export interface DevicePosition extends Coordinates {
  /** Degrees clockwise from north, or null when unknown. */
  heading: number | null;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface LocationSharingOptions {
  /** Localized texts of the notification that Android shows while sharing. */
  notification: { channelName: string; title: string; body: string };
  /**
   * Called with the first position, then once per `LOCATION_UPDATE_INTERVAL_MS`. Send from this
   * callback: timers are unreliable in the background.
   */
  onPosition: (position: DevicePosition) => void;
  /** Called if the permission is revoked while sharing, which has then stopped. */
  onPermissionRevoked?: () => void;
}

export interface LocationService {
  /** Android reports an earlier refusal as `undetermined`; only a request reveals `denied`. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Starts the one position watch, replacing a running one. It continues with the screen locked or
   * another app in front. Never prompts: resolves to false, with nothing running, without
   * permission, with location switched off, or when it would have to start in the background.
   */
  startSharing(options: LocationSharingOptions): Promise<boolean>;
  /** Does nothing when sharing has not started. */
  stopSharing(): Promise<void>;
}
