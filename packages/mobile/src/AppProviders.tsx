// The contexts that every screen needs.

import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ActionMenuProvider, ToastProvider } from './components';
import { i18n } from './i18n';
import { NavigationProvider } from './navigation/NavigationProvider';
import { PlatformProvider, type Platform } from './platform';
import { selectAppearance, selectIsSessionRestored, useAppSelector, type AppStore } from './store';
import { ThemeProvider } from './theme';

interface AppProvidersProps {
  platform: Platform;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ platform, store, children }: AppProvidersProps) {
  return (
    <PlatformProvider platform={platform}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <InterfaceProviders>{children}</InterfaceProviders>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </PlatformProvider>
  );
}

/** Renders nothing until the store is initialized, so the first frame has the right theme and route. */
function InterfaceProviders({ children }: { children: ReactNode }) {
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const appearance = useAppSelector(selectAppearance);
  if (!isSessionRestored) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <NavigationProvider>
        <ToastProvider>
          <ActionMenuProvider>{children}</ActionMenuProvider>
        </ToastProvider>
      </NavigationProvider>
    </ThemeProvider>
  );
}
