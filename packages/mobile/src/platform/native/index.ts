// The phone's implementation of `Platform`.
import type { Platform } from '../types';
import { createAuthService } from './auth';
import { backgroundFetch } from './backgroundFetch';
import { getApiUrl, getSentryDsn } from './config';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './dateTimePicker/DateTimePicker';
import { appearance, createConnectivityService, getDeviceInfo, locale } from './device';
import { dialogs } from './dialogs';
import { createLocationService } from './location';
import { MapView } from './map/MapView';
import { Marker } from './map/Marker';
import { Circle, Polyline } from './map/shapes';
import { createNotificationService } from './notifications';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { cacheStorage, secureStorage } from './storage';

export { registerHeadlessFetchTask } from './backgroundFetch';
export { registerForegroundService } from './foregroundService';

/** Call this once, from index.js: it starts Sentry and registers Notifee's event handlers. */
export function createNativePlatform(): Platform {
  const crashReporter = createCrashReporter(getSentryDsn());
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    appearance,
    auth: createAuthService(apiUrl),
    backgroundFetch,
    cacheStorage,
    connectivity: createConnectivityService(),
    crashReporter,
    DateTimePicker,
    deviceInfo: getDeviceInfo(),
    dialogs,
    locale,
    location: createLocationService(),
    map: { MapView, Marker, Polyline, Circle },
    notifications: createNotificationService(),
    photoPicker,
    secureStorage,
    sharing,
  };
}
