// The state of the device: network, language, appearance, operating system and crash reports.
import type { Language, Unsubscribe } from './common';

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LocaleService {
  /** The first of the system's preferred languages that the app supports, or English. */
  getPreferredLanguage(): Language;
}

export interface AppearanceService {
  /** Makes the system's dialogs, keyboard and bars follow the app's appearance setting. */
  setPreference(preference: 'light' | 'dark' | 'system'): void;
}

export interface DeviceInfo {
  operatingSystem: 'android' | 'ios';
  /** The store version, such as "1.0.0". */
  appVersion: string;
}

export interface CrashReporter {
  /** Reports the type and stack of `error`. Its message and properties are never sent. */
  captureException(error: unknown): void;
}
