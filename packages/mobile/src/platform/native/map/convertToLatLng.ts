// Converts the app's coordinates to those of react-native-maps.
import type { LatLng } from 'react-native-maps';

import type { Coordinates } from '../../map';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}
