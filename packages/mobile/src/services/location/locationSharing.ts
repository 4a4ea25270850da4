// Runs the position watch exactly while the user drives a live ride. It uses store listeners, not
// effects, because React does not render while the phone is locked.

import { isAnyOf } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { i18n } from '../../i18n';
import type { Platform } from '../../platform';
import {
  addAppListener,
  receiveFrame,
  restoreLiveRides,
  retryLocationSharing,
  runWhileSignedIn,
  selectDrivenRideId,
  selectIsOnline,
  selectIsSocketConnected,
  setSharingStatus,
  type AppStore,
  type RootState,
} from '../../store';
import { api, getPagedItems, selectUpcomingRidesQuery } from '../api';
import { createPositionUploader } from './positionUploader';

const PAUSED_NOTIFICATION_ID = 'location-paused';

// A watch cannot start in the background, and the permission can change in the system settings.
const isRetryAction = isAnyOf(api.internalActions.onFocus, retryLocationSharing);

function selectIsDriving(state: RootState): boolean {
  return selectDrivenRideId(state) !== undefined;
}

function hasReconnected(state: RootState, previousState: RootState): boolean {
  return [selectIsOnline, selectIsSocketConnected].some(
    selectIsConnected => selectIsConnected(state) && !selectIsConnected(previousState),
  );
}

/** Call it once per store. Ending the session stops the watch; see store/listeners.ts. */
export function startLocationSharing(store: AppStore, { location, notifications }: Platform): void {
  const { dispatch, getState } = store;

  runWhileSignedIn(store, () => {
    const { uploadPosition, retryUpload, confirmSocketUpload } = createPositionUploader(store);

    async function startWatch(): Promise<void> {
      let isStarted = false;
      try {
        isStarted = await location.startSharing({
          notification: {
            channelName: i18n.t('rides:location.notificationChannel'),
            title: i18n.t('rides:location.notificationTitle'),
            body: i18n.t('rides:location.notificationBody'),
          },
          onPosition: position => void uploadPosition(position),
          onPermissionRevoked: () => dispatch(setSharingStatus('unavailable')),
        });
      } finally {
        const status = isStarted ? 'active' : 'unavailable';
        if (selectIsDriving(getState())) dispatch(setSharingStatus(status));
      }
      if (isStarted) await notifications.dismissNotification(PAUSED_NOTIFICATION_ID);
    }

    async function stopWatch(): Promise<void> {
      dispatch(setSharingStatus('inactive'));
      await location.stopSharing();
      await notifications.dismissNotification(PAUSED_NOTIFICATION_ID);
    }

    /** The driver can leave the app before the response to Set off arrives. */
    async function notifyIfPaused(rideId: string): Promise<void> {
      if (AppState.currentState !== 'background') return;
      if ((await location.getPermissionStatus()) !== 'granted') return;
      await notifications.displayNotification({
        id: PAUSED_NOTIFICATION_ID,
        channel: 'reminder',
        title: i18n.t('rides:location.pausedTitle'),
        body: i18n.t('rides:location.pausedBody'),
        data: { subject: 'ride', rideId },
      });
    }

    const subscriptions = [
      addAppListener({
        predicate: (_action, state, previous) =>
          selectIsDriving(state) !== selectIsDriving(previous),
        effect: () => (selectIsDriving(getState()) ? startWatch() : stopWatch()),
      }),
      addAppListener({
        predicate: (action, state) => isRetryAction(action) && selectIsDriving(state),
        effect: startWatch,
      }),
      addAppListener({
        matcher: api.endpoints.startRide.matchFulfilled,
        effect: ({ payload: ride }) => notifyIfPaused(ride.id),
      }),
      addAppListener({
        predicate: (_action, state, previous) => hasReconnected(state, previous),
        effect: retryUpload,
      }),
      addAppListener({
        predicate: action =>
          receiveFrame.match(action) && action.payload.type === 'driver.location',
        effect: confirmSocketUpload,
      }),
    ].map(action => dispatch(action));

    // After a restart without a connection, only the cached list knows about a live ride.
    dispatch(restoreLiveRides(getPagedItems(selectUpcomingRidesQuery(getState()).data)));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  });
}
