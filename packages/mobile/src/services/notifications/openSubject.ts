// Opens the screen that a pressed notification, banner or reminder is about.

import type { NavigatorScreenParams } from '@react-navigation/native';

import { navigationRef } from '../../navigation/navigationRef';
import type { TabParamList } from '../../navigation/types';
import type { NotificationData } from '../../platform';
import type { AppThunk } from '../../store';
import { api } from '../api';

function openTab(params: NavigatorScreenParams<TabParamList>): void {
  navigationRef.navigate('Tabs', params, { pop: true });
}

export function openSubject(data: NotificationData): AppThunk<Promise<void>> {
  return async dispatch => {
    const { subject, tripId, myTripId, requestId, rideId } = data;
    if (subject === 'match' && tripId && myTripId) {
      navigationRef.navigate('TripDetail', { myTripId, tripId });
    } else if (subject === 'matches') {
      openTab({ screen: 'Trips', params: { tripId: myTripId, list: 'matches' } });
    } else if (subject === 'chat' && requestId) {
      navigationRef.navigate('Chat', { requestId });
    } else if (subject === 'ride' && rideId) {
      navigationRef.navigate('Ride', { rideId });
    } else if (subject === 'settlement' && rideId) {
      navigationRef.navigate('Settle', { rideId });
    } else if (subject === 'request' && requestId) {
      // Both members are notified of a cancellation, so only the request tells which list has it.
      const { data: request } = await dispatch(
        api.endpoints.getRequest.initiate({ requestId }, { subscribe: false }),
      );
      openTab({ screen: 'Requests', params: request && { direction: request.direction } });
    }
  };
}
