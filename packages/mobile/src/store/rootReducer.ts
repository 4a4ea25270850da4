import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { CacheStorage } from '../platform';
import { api } from '../services/api';
import { bannerSlice } from './bannerSlice';
import { chatSlice } from './chatSlice';
import { connectivitySlice } from './connectivitySlice';
import { driverLocationSlice } from './driverLocationSlice';
import { queryCacheTransform } from './persistence';
import { placesSlice } from './placesSlice';
import { preferencesSlice } from './preferencesSlice';
import { realtimeSlice } from './realtimeSlice';
import { endSession, sessionSlice } from './sessionSlice';

/** Combines the slices. Ending the session resets every slice that holds account data. */
export function createRootReducer(storage: CacheStorage) {
  // With a timeout, slow storage would be overwritten with the initial state.
  const persistConfig = { storage, timeout: 0 };
  const combinedReducer = combineReducers({
    api: persistReducer<ReturnType<typeof api.reducer>>(
      { ...persistConfig, key: 'api', whitelist: ['queries'], transforms: [queryCacheTransform] },
      api.reducer,
    ),
    preferences: persistReducer({ ...persistConfig, key: 'preferences' }, preferencesSlice.reducer),
    places: persistReducer({ ...persistConfig, key: 'places' }, placesSlice.reducer),
    chat: persistReducer(
      { ...persistConfig, key: 'chat', whitelist: ['drafts', 'outbox'] },
      chatSlice.reducer,
    ),
    banner: persistReducer(
      { ...persistConfig, key: 'banner', whitelist: ['cancellations'] },
      bannerSlice.reducer,
    ),
    connectivity: connectivitySlice.reducer,
    realtime: realtimeSlice.reducer,
    driverLocation: driverLocationSlice.reducer,
    session: sessionSlice.reducer,
  });

  return (state: ReturnType<typeof combinedReducer> | undefined, action: UnknownAction) => {
    if (!state || !endSession.match(action)) return combinedReducer(state, action);
    // listeners.ts resets `api`, `banner` and `chat` with resetApiState, which also aborts requests.
    // `places` resets itself: without its redux-persist state, the reset would not be stored.
    const { banner, chat, places, preferences, connectivity } = state;
    return combinedReducer(
      { api: state.api, banner, chat, places, preferences, connectivity },
      action,
    );
  };
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
