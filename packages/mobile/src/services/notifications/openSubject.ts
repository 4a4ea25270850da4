import { navigationRef } from '../../navigation/navigationRef';
import type { NotificationData } from '../../platform';

/** Opens the screen that a pressed notification, banner or reminder is about. */
export function openSubject(data: NotificationData): void {
  const { subject, tripId, myTripId, requestId, rideId } = data;
  if (subject === 'match' && tripId && myTripId) {
    navigationRef.navigate('TripDetail', { myTripId, tripId });
  } else if (subject === 'matches') {
    navigationRef.navigate('Tabs', { screen: 'Trips', params: { list: 'matches' } }, { pop: true });
  } else if (subject === 'request' && requestId) {
    navigationRef.navigate('RequestDetail', { requestId });
  } else if (subject === 'chat' && requestId) {
    navigationRef.navigate('Chat', { requestId });
  } else if (subject === 'ride' && rideId) {
    navigationRef.navigate('Ride', { rideId });
  } else if (subject === 'settlement' && rideId) {
    navigationRef.navigate('Settle', { rideId });
  }
}
