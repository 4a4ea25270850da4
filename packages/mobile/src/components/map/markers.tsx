// Map markers, and their symbols for use outside a map.

import Car from 'lucide-react-native/icons/car';
import { View } from 'react-native';

import { splitIntersectionLabel, useFormatters } from '../../i18n';
import { usePlatform, type Coordinates, type MarkerProps } from '../../platform';
import { createThemedStyles, radius } from '../../theme';
import { Icon } from '../content/Icon';
import { StreetSigns } from '../content/StreetSigns';

const POINT_SIZE = 20;
const SIGN_HEIGHT = 26;
const POLE_HEIGHT = 12;

type PointKind = 'origin' | 'destination' | 'alternative';

export function PointSymbol({ kind }: { kind: PointKind }) {
  const styles = useStyles();
  return <View style={[styles.point, styles[kind]]} />;
}

export function CarSymbol() {
  const styles = useStyles();
  return (
    <View style={styles.carHalo}>
      <View style={styles.car}>
        <Icon icon={Car} color="onFill" strokeWidth={2} />
      </View>
    </View>
  );
}

export function PointMarker({
  kind,
  ...marker
}: Omit<MarkerProps, 'children'> & { kind: PointKind }) {
  const { Marker } = usePlatform().map;
  return (
    <Marker {...marker}>
      <PointSymbol kind={kind} />
    </Marker>
  );
}

export function CarMarker(marker: Omit<MarkerProps, 'children'>) {
  const { Marker } = usePlatform().map;
  return (
    <Marker zIndex={3} {...marker}>
      <CarSymbol />
    </Marker>
  );
}

interface IntersectionMarkerProps {
  coordinates: Coordinates;
  label: string;
}

/** Street signs whose pole stands on `coordinates`. */
export function IntersectionMarker({ coordinates, label }: IntersectionMarkerProps) {
  const styles = useStyles();
  const { Marker } = usePlatform().map;
  const { formatIntersection } = useFormatters();
  const height = splitIntersectionLabel(label).length * SIGN_HEIGHT + POLE_HEIGHT + POINT_SIZE;
  return (
    <Marker
      // The map caches a marker's bitmap, so a new label needs a new marker.
      key={label}
      coordinates={coordinates}
      anchor={{ x: 0.5, y: 1 - POINT_SIZE / 2 / height }}
      zIndex={2}
      accessibilityLabel={formatIntersection(label)}
    >
      <View aria-hidden style={[styles.intersection, { height }]}>
        <View>
          <StreetSigns label={label} />
        </View>
        <PointSymbol kind="origin" />
      </View>
    </Marker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  point: {
    width: POINT_SIZE,
    height: POINT_SIZE,
    borderRadius: radius.full,
    borderWidth: 5,
    backgroundColor: colors.onFill,
  },
  origin: { borderColor: colors.primaryFill },
  alternative: { borderColor: colors.streetSignPole },
  destination: {
    borderRadius: 7,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  intersection: { alignItems: 'center', justifyContent: 'flex-end' },
  carHalo: { padding: 9, borderRadius: radius.full, backgroundColor: colors.mapAreaFill },
  car: {
    padding: 6,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: colors.primaryFill,
  },
}));
