// Renders the app or one screen with the real store, navigation and translations.

import { StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, cleanup, render, userEvent } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from '../src/AppProviders';
import type { Language } from '../src/i18n';
import { navigationRef } from '../src/navigation/navigationRef';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { api } from '../src/services/api';
import {
  createAppStore,
  initializeStore,
  setLanguage,
  subscribeToDeviceEvents,
  type AppStore,
} from '../src/store';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';

export const SESSION_TOKEN = 'test-session-token';

interface StoreOptions {
  platform?: TestPlatform;
  language?: Language;
  isSignedIn?: boolean;
  isOnline?: boolean;
}

interface ScreenOptions extends StoreOptions {
  params?: object;
  /** Routes that the screen navigates to; each renders nothing. */
  routeNames?: string[];
}

/** Monday, January 11, 2027, 7:04 AM in Los Angeles. */
const NOW = Date.parse('2027-01-11T15:04:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
});

export async function createTestStore(options: StoreOptions = {}) {
  const { platform = createTestPlatform(), language, isSignedIn = true, isOnline = true } = options;
  if (isSignedIn) await platform.secureStorage.setSessionToken(SESSION_TOKEN);
  platform.setIsOnline(isOnline);
  const store = createAppStore(platform);
  subscribeToDeviceEvents(store, platform);
  await initializeStore(store);
  if (language) store.dispatch(setLanguage(language));
  return { platform, store };
}

async function renderWithProviders(children: ReactNode, platform: TestPlatform, store: AppStore) {
  render(
    <AppProviders platform={platform} store={store}>
      {children}
    </AppProviders>,
  );
  await flushRequests();
  return { platform, store, user: userEvent.setup() };
}

/** Waits until mocked responses have reached the store and rendered. */
export async function flushRequests() {
  // React renders when `act` exits, and a render can start further requests.
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function renderApp(options?: StoreOptions) {
  const { platform, store } = await createTestStore(options);
  return renderWithProviders(<RootNavigator />, platform, store);
}

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** Renders `component` as the route "Subject", above the route "Tabs", with `GET /me` cached. */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  options: ScreenOptions = {},
) {
  const { platform, store } = await createTestStore(options);
  if (options.isSignedIn !== false) await store.dispatch(api.endpoints.getMe.initiate());
  const result = await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {[...new Set(['Tabs', ...(options.routeNames ?? [])])].map(name => (
        <Stack.Screen key={name} name={name} component={EmptyScreen} />
      ))}
      <Stack.Screen name="Subject" component={component as ComponentType} />
    </Stack.Navigator>,
    platform,
    store,
  );
  act(() => navigationRef.dispatch(StackActions.push('Subject', options.params)));
  await flushRequests();
  return result;
}

/** Returns the focused route's `name` and `params`. */
export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
