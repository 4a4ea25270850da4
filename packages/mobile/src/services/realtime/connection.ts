// Connects the socket to the store and to the device's state. The socket stays open in the
// background, where a driver's locked phone still sends positions and receives messages.

import { AppState } from 'react-native';

import type { Platform, Unsubscribe } from '../../platform';
import {
  addAppListener,
  endSession,
  receiveFrame,
  selectSessionToken,
  sendFrame,
  setIsSocketConnected,
  type AppStore,
  type AppThunk,
} from '../../store';
import { api } from '../api';
import { SocketClient } from './SocketClient';

function expireSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Sign-out and account deletion close the socket before their response arrives, and ending
    // the session would abort that request.
    await Promise.all(dispatch(api.util.getRunningMutationsThunk()));
    if (selectSessionToken(getState()) === token) dispatch(endSession({ isExpired: true }));
  };
}

export function startConnection(store: AppStore, platform: Platform, token: string): Unsubscribe {
  const { dispatch } = store;
  const client = new SocketClient({
    url: `${platform.apiUrl.replace(/^http/, 'ws')}/ws`,
    token,
    onFrame: frame => dispatch(receiveFrame(frame)),
    onConnectionChange: isConnected => dispatch(setIsSocketConnected(isConnected)),
    onUnauthorized: () => void dispatch(expireSession(token)),
  });
  let isOnline = false;
  // A launch for a background fetch lasts seconds and needs no socket.
  let hasBeenActive = AppState.currentState === 'active';

  function updateConnection(): void {
    if (isOnline && hasBeenActive) client.connect();
    else client.disconnect();
  }

  const removeSendListener = dispatch(
    addAppListener({
      actionCreator: sendFrame,
      effect: ({ payload: frame }) => client.sendFrame(frame),
    }),
  );
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState !== 'active') return;
    hasBeenActive = true;
    updateConnection();
  });
  const unsubscribeFromConnectivity = platform.connectivity.subscribe(value => {
    isOnline = value;
    updateConnection();
  });

  return () => {
    removeSendListener();
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    client.disconnect();
  };
}
