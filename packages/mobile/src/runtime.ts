// The part of the app that runs without a screen. The system can start it for a background fetch,
// and on Android it outlives the activity while a driver shares their location.

import type { Platform } from './platform';
import { startLocationSharing } from './services/location';
import { startNotifications } from './services/notifications';
import { startCacheUpdates, startConnection } from './services/realtime';
import { startSessionRevocation } from './services/session';
import {
  createAppStore,
  initializeStore,
  runWhileSignedIn,
  subscribeToDeviceEvents,
  type AppStore,
} from './store';

export interface Runtime {
  store: AppStore;
  runBackgroundFetch: () => Promise<void>;
}

/** Creates the store and starts the services. An entry point calls it once. */
export function startRuntime(platform: Platform): Runtime {
  const store = createAppStore(platform);
  subscribeToDeviceEvents(store, platform);
  const notificationTasks = startNotifications(store, platform);
  startCacheUpdates(store);
  runWhileSignedIn(store, token => startConnection(store, platform, token));
  startLocationSharing(store, platform);
  startSessionRevocation(store, platform);
  const initialization = initializeStore(store);

  return {
    store,
    runBackgroundFetch: () => initialization.then(notificationTasks.runBackgroundFetch),
  };
}
