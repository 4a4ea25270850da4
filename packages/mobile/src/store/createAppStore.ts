import { configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { PERSIST, persistStore } from 'redux-persist';

import type { Platform, Unsubscribe } from '../platform';
import { api } from '../services/api';
import { selectIsOnline, setIsOnline } from './connectivitySlice';
import { createListeners } from './listeners';
import { createRootReducer } from './rootReducer';
import { restoreSession } from './sessionThunks';

/** Creates the store. Thunks and the API's base query receive `platform` as the extra argument. */
export function createAppStore(platform: Platform) {
  return configureStore({
    reducer: createRootReducer(platform.cacheStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: platform },
        // Immer freezes the query cache, and scanning it on every action is slow.
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST], ignoredPaths: [api.reducerPath] },
      })
        .prepend(createListeners(platform).middleware)
        .concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];

/** Rehydrates the persisted state, then restores the session. Call it once per store. */
export async function initializeStore(store: AppStore): Promise<void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  await store.dispatch(restoreSession());
}

/** Tracks connectivity, and refetches the subscribed queries on reconnect and on app resume. */
export function subscribeToDeviceEvents(store: AppStore, platform: Platform): Unsubscribe {
  return setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appStateSubscription = AppState.addEventListener('change', state => {
        dispatch(state === 'active' ? onFocus() : onFocusLost());
      });
      const unsubscribeFromConnectivity = platform.connectivity.subscribe(isOnline => {
        if (isOnline === selectIsOnline(store.getState())) return;
        dispatch(setIsOnline(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      });
      return () => {
        appStateSubscription.remove();
        unsubscribeFromConnectivity();
      };
    },
  );
}
