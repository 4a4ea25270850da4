// A Platform whose methods are Jest mocks, with in-memory storage.

import { TextInput, View } from 'react-native';

import type { DateTimePickerProps, MapComponents, Platform } from '../src/platform';

export const API_URL = 'https://api.esquina.test';

const map: MapComponents = {
  MapView: ({ children, ...props }) => (
    <View testID="map" {...props}>
      {children}
    </View>
  ),
  Marker: props => <View testID="map-marker" {...props} />,
  Polyline: props => <View testID="map-polyline" {...props} />,
  Circle: props => <View testID="map-circle" {...props} />,
};

/** Changing the text confirms the picker with that value. */
function DateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <TextInput testID="date-time-picker" value={value} onChangeText={onConfirm} />;
}

const mockResolved = (value?: unknown) => jest.fn().mockResolvedValue(value);

type Services = Omit<Platform, 'apiUrl' | 'DateTimePicker' | 'deviceInfo' | 'map'>;

export type TestPlatform = Platform & {
  [Name in keyof Services]: jest.Mocked<Services[Name]>;
} & { setIsOnline: (isOnline: boolean) => void };

export function createTestPlatform(): TestPlatform {
  const cache = new Map<string, string>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const signedOutTokens = new Set<string>();
  let token: string | null = null;
  let isOnline = true;

  return {
    apiUrl: API_URL,
    DateTimePicker,
    deviceInfo: { operatingSystem: 'ios', appVersion: '1.0.0' },
    map,
    appearance: { setPreference: jest.fn() },
    auth: { authorize: mockResolved(null) },
    backgroundFetch: { start: mockResolved(true), stop: mockResolved() },
    cacheStorage: {
      getItem: jest.fn(async key => cache.get(key) ?? null),
      setItem: jest.fn(async (key, value): Promise<void> => void cache.set(key, value)),
      removeItem: jest.fn(async (key): Promise<void> => void cache.delete(key)),
    },
    connectivity: {
      subscribe: jest.fn(listener => {
        connectivityListeners.add(listener);
        listener(isOnline);
        return (): void => void connectivityListeners.delete(listener);
      }),
    },
    crashReporter: { captureException: jest.fn() },
    dialogs: { confirm: mockResolved(true) },
    locale: { getPreferredLanguage: jest.fn().mockReturnValue('en') },
    location: {
      getPermissionStatus: mockResolved('granted'),
      requestPermission: mockResolved('granted'),
      startSharing: mockResolved(true),
      stopSharing: mockResolved(),
    },
    notifications: {
      getPermissionStatus: mockResolved('granted'),
      requestPermission: mockResolved('granted'),
      configureChannels: mockResolved(),
      displayNotification: mockResolved(),
      dismissNotification: mockResolved(),
      scheduleReminder: mockResolved(),
      cancelReminder: mockResolved(),
      listReminderIds: mockResolved([]),
      cancelAllNotifications: mockResolved(),
      addPressListener: jest.fn().mockReturnValue(jest.fn()),
      getInitialNotification: mockResolved(null),
    },
    photoPicker: { pickPhoto: mockResolved(null) },
    secureStorage: {
      getSessionToken: jest.fn(async () => token),
      setSessionToken: jest.fn(async value => {
        token = value;
      }),
      removeSessionToken: jest.fn(async () => {
        token = null;
      }),
      listSignedOutTokens: jest.fn(async () => [...signedOutTokens]),
      addSignedOutToken: jest.fn(async (value): Promise<void> => void signedOutTokens.add(value)),
      removeSignedOutToken: jest.fn(
        async (value): Promise<void> => void signedOutTokens.delete(value),
      ),
    },
    sharing: {
      shareText: mockResolved(),
      openNavigationApp: mockResolved(),
      openUrl: mockResolved(),
      openSystemSettings: mockResolved(),
    },
    setIsOnline: value => {
      isOnline = value;
      connectivityListeners.forEach(listener => listener(value));
    },
  };
}
