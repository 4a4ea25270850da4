// Network state, system language, appearance and app version.
import NetInfo from '@react-native-community/netinfo';
import { Appearance, Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { findBestLanguageTag } from 'react-native-localize';

import type { AppearanceService, ConnectivityService, DeviceInfo, LocaleService } from '../device';

export function createConnectivityService(): ConnectivityService {
  // NetInfo would otherwise poll a third-party host. The app's own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown, which must not disable writes.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

export const locale: LocaleService = {
  getPreferredLanguage: () => findBestLanguageTag(['en', 'es'])?.languageTag ?? 'en',
};

export const appearance: AppearanceService = {
  setPreference: preference =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};

export function getDeviceInfo(): DeviceInfo {
  return { operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android', appVersion: getVersion() };
}
