// Assembles the fakes. State is in sessionStorage, so each browser tab acts as a separate phone.
import { version } from '../package.json';
import type {
  BackgroundFetchService,
  CacheStorage,
  ConnectivityService,
  Platform,
  SecureStorage,
} from '../src/platform';
import { createFakeAuthService } from './fakes/auth';
import { fakeDialogService } from './fakes/dialogs';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { createFakeLocationService } from './fakes/location';
import { createFakeNotificationService } from './fakes/notifications';
import { fakePhotoPicker } from './fakes/photoPicker';
import { fakeSharingService } from './fakes/sharing';
import { systemLanguage } from './fakes/systemText';
import { BlankMapView } from './map/BlankMapView';
import { FakeMapView } from './map/FakeMapView';
import { FakeCircle, FakeMarker, FakePolyline } from './map/overlays';
import { STORAGE_KEYS } from './storageKeys';
import './fakes/system.css';

const BACKGROUND_FETCH_INTERVAL_MS = 15 * 60_000;

function readSignedOutTokens(): string[] {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEYS.signedOutTokens) ?? '[]');
}

function writeSignedOutTokens(tokens: string[]): void {
  sessionStorage.setItem(STORAGE_KEYS.signedOutTokens, JSON.stringify(tokens));
}

const secureStorage: SecureStorage = {
  getSessionToken: async () => sessionStorage.getItem(STORAGE_KEYS.sessionToken),
  setSessionToken: async token => sessionStorage.setItem(STORAGE_KEYS.sessionToken, token),
  removeSessionToken: async () => sessionStorage.removeItem(STORAGE_KEYS.sessionToken),
  listSignedOutTokens: async () => readSignedOutTokens(),
  addSignedOutToken: async token => writeSignedOutTokens([...readSignedOutTokens(), token]),
  removeSignedOutToken: async token =>
    writeSignedOutTokens(readSignedOutTokens().filter(other => other !== token)),
};

const cacheStorage: CacheStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
};

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

function createFakeBackgroundFetchService(): BackgroundFetchService {
  let intervalId: number | undefined;
  return {
    async start(task) {
      window.clearInterval(intervalId);
      intervalId = window.setInterval(task, BACKGROUND_FETCH_INTERVAL_MS);
      return true;
    },
    stop: async () => window.clearInterval(intervalId),
  };
}

export function createFakePlatform(): Platform {
  const apiUrl = `${location.origin}/api`;
  const hasBasemap = sessionStorage.getItem(STORAGE_KEYS.hasBasemap) !== 'false';
  return {
    apiUrl,
    appearance: {
      setPreference(preference) {
        document.documentElement.style.colorScheme =
          preference === 'system' ? 'light dark' : preference;
      },
    },
    auth: createFakeAuthService(apiUrl),
    backgroundFetch: createFakeBackgroundFetchService(),
    cacheStorage,
    connectivity,
    crashReporter: { captureException: error => console.error(error) },
    DateTimePicker: FakeDateTimePicker,
    deviceInfo: { operatingSystem: 'ios', appVersion: version },
    dialogs: fakeDialogService,
    locale: { getPreferredLanguage: () => systemLanguage },
    location: createFakeLocationService(apiUrl, secureStorage),
    map: {
      MapView: hasBasemap ? FakeMapView : BlankMapView,
      Marker: FakeMarker,
      Polyline: FakePolyline,
      Circle: FakeCircle,
    },
    notifications: createFakeNotificationService(),
    photoPicker: fakePhotoPicker,
    secureStorage,
    sharing: fakeSharingService,
  };
}
