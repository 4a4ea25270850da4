import { View } from 'react-native';

import { RouteOverlay, Text } from '../../../components';
import { usePlatform, type Coordinates } from '../../../platform';
import type { PublicTrip } from '../../../services/api';
import { createThemedStyles, radius } from '../../../theme';

/** A neighbor's route, with the name of the area at each end. */
export function TripAreasOverlay({ trip }: { trip: PublicTrip }) {
  return (
    <>
      <RouteOverlay encodedPolyline={trip.polyline} />
      <AreaLabel name={trip.originArea} center={{ lat: trip.originLat, lng: trip.originLng }} />
      <AreaLabel name={trip.destArea} center={{ lat: trip.destLat, lng: trip.destLng }} />
    </>
  );
}

function AreaLabel({ name, center }: { name: string; center: Coordinates }) {
  const styles = useStyles();
  const { Marker } = usePlatform().map;
  return (
    <Marker key={name} coordinates={center} anchor={{ x: 0.5, y: 0 }}>
      <View aria-hidden style={styles.marker}>
        <View style={styles.label}>
          <Text variant="label" allowFontScaling={false} numberOfLines={1}>
            {name}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Clears the point marker, which is centered on the same coordinates.
  marker: { paddingTop: 12 },
  label: { paddingHorizontal: 6, borderRadius: radius.s, backgroundColor: colors.background },
}));
