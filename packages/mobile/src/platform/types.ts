// Everything the app needs from its host. An entry point builds one and passes it to <App>.
import type { ComponentType } from 'react';

import type { AuthService } from './auth';
import type {
  AppearanceService,
  ConnectivityService,
  CrashReporter,
  DeviceInfo,
  LocaleService,
} from './device';
import type { DialogService } from './dialogs';
import type { LocationService } from './location';
import type { MapComponents } from './map';
import type { BackgroundFetchService, NotificationService } from './notifications';
import type { DateTimePickerProps, PhotoPicker } from './pickers';
import type { SharingService } from './sharing';
import type { CacheStorage, SecureStorage } from './storage';

export interface Platform {
  /** The absolute URL of the API, without a trailing slash. */
  apiUrl: string;
  appearance: AppearanceService;
  auth: AuthService;
  backgroundFetch: BackgroundFetchService;
  cacheStorage: CacheStorage;
  connectivity: ConnectivityService;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceInfo: DeviceInfo;
  dialogs: DialogService;
  locale: LocaleService;
  location: LocationService;
  map: MapComponents;
  notifications: NotificationService;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
  sharing: SharingService;
}
