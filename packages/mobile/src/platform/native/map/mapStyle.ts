// A muted Google Maps style in the theme's colors, on which routes and street signs stand out.
import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '../../../theme/tokens';

export function createMapStyle({ colors }: Theme): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'poi', elementType: 'labels.icon', stylers: hidden },
    { featureType: 'poi.business', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.mapPark }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapRoad }] },
    {
      featureType: 'road.highway',
      elementType: 'geometry',
      stylers: [{ color: colors.mapFreeway }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}
