// The root component. The entry point passes in everything that touches the device.

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform';
import { NotificationHost } from './screens/notifications';
import type { AppStore } from './store';

interface AppProps {
  platform: Platform;
  /** The store that `startRuntime` returns. */
  store: AppStore;
}

export function App({ platform, store }: AppProps) {
  return (
    <AppProviders platform={platform} store={store}>
      <ErrorBoundary crashReporter={platform.crashReporter}>
        <RootNavigator />
        <NotificationHost />
      </ErrorBoundary>
    </AppProviders>
  );
}
