import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { Notice } from '../../components';
import { getServiceDate } from '../../i18n';
import type { RootNavigation } from '../../navigation/types';
import { selectTripsQuery, type Ride, type Trip } from '../../services/api';
import { useAppSelector } from '../../store';
import { useRideText } from './useRideText';

/** Prefers the linked trip; a trip back can also have been posted separately. */
function findReturnTrip(trips: readonly Trip[], outboundTripId: string): Trip | undefined {
  const outbound = trips.find(trip => trip.id === outboundTripId);
  const activeTrips = trips.filter(trip => trip.status !== 'archived');
  return (
    activeTrips.find(trip => trip.outboundTripId === outboundTripId) ??
    activeTrips.find(
      trip =>
        trip !== outbound &&
        trip.originArea === outbound?.destArea &&
        trip.destArea === outbound.originArea,
    )
  );
}

/** Names the first of `rides` without a ride back, and leads to the matches of the trip back. */
export function ReturnRideNotice({ rides }: { rides: readonly Ride[] }) {
  const { t, formatDay } = useRideText();
  const navigation = useNavigation<RootNavigation>();
  const trips = useAppSelector(state => selectTripsQuery(state).data?.items);
  const oneWayRides = rides.filter(ride => ride.isReturnRideMissing);
  const [ride] = oneWayRides;
  if (!ride?.myTripId) return null;
  const tripId = ride.myTripId;
  const count = oneWayRides.length;
  const isOnlyToday = count === 1 && getServiceDate(ride.meetAt) === getServiceDate();

  function findReturnRide(): void {
    const returnTrip = findReturnTrip(trips ?? [], tripId);
    if (returnTrip?.status === 'open') {
      const params = { tripId: returnTrip.id, list: 'matches' } as const;
      navigation.navigate('Tabs', { screen: 'Trips', params }, { pop: true });
    } else if (returnTrip) {
      // A paused trip has no matches until it is resumed.
      navigation.navigate('MyTrip', { tripId: returnTrip.id });
    } else {
      navigation.navigate('ReturnTripForm', { tripId });
    }
  }

  return (
    <Notice
      tone="warning"
      icon={Undo2}
      message={
        isOnlyToday
          ? t('returnRide.missingToday')
          : t('returnRide.missing', { count, date: formatDay(ride.meetAt) })
      }
      action={{ label: t('returnRide.find'), onPress: findReturnRide }}
    />
  );
}
