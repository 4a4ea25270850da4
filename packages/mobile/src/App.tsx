// The root component. The entry point passes in everything that touches the device.

import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform';
import { createAppStore, initializeStore } from './store';

export function App({ platform }: { platform: Platform }) {
  const [store] = useState(() => createAppStore(platform));

  useEffect(() => {
    void initializeStore(store);
  }, [store]);

  return (
    <AppProviders platform={platform} store={store}>
      <ErrorBoundary crashReporter={platform.crashReporter}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
