import { api, type Trip } from '../../services/api';
import { isSamePlace, type Place } from '../../store';
import { useHomePlace } from './useHomePlace';

function getDestination({ destLabel, destArea, destLat, destLng }: Trip): Place {
  return { label: destLabel, area: destArea, lat: destLat, lng: destLng };
}

/** Returns the destination of the user's first recurring outbound trip that does not end at home. */
export function useWorkPlace(): Place | undefined {
  const home = useHomePlace();
  const { currentData } = api.useListTripsQuery(undefined, { skip: !home });
  if (!home) return undefined;
  return currentData?.items
    .filter(trip => trip.days !== null && trip.outboundTripId === null)
    .map(getDestination)
    .find(destination => !isSamePlace(destination, home));
}
