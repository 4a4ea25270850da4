import { IntersectionMarker, PointMarker } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { Ride } from '../../../services/api';
import { selectDriverLocation, useAppSelector, type RootState } from '../../../store';
import type { Occurrence } from '../occurrences';
import { getMeetingPoint, isNearBounds } from './geometry';

function selectHasDriverPassed(state: RootState, ride: Ride): boolean {
  const location = selectDriverLocation(state, ride.id);
  return location?.hasArrived === true && !isNearBounds(location, [getMeetingPoint(ride)]);
}

/** The meeting points. Only the next has street signs, because nearby signs would overlap. */
export function MeetingMarkers({ rides, hasSigns }: { rides: Occurrence; hasSigns: boolean }) {
  const { formatIntersection } = useFormatters();
  const nextLabel = useAppSelector(
    state => (rides.find(ride => !selectHasDriverPassed(state, ride)) ?? rides.at(-1))?.meetLabel,
  );
  const pointsByLabel = new Map(rides.map(ride => [ride.meetLabel, getMeetingPoint(ride)]));

  return [...pointsByLabel].map(([label, coordinates]) => {
    const isNext = label === nextLabel;
    if (isNext && hasSigns) {
      return <IntersectionMarker key={label} label={label} coordinates={coordinates} />;
    }
    const kind = isNext ? 'origin' : 'alternative';
    return (
      <PointMarker
        // The map caches a marker's bitmap, so a new kind needs a new marker.
        key={`${label}/${kind}`}
        kind={kind}
        coordinates={coordinates}
        accessibilityLabel={formatIntersection(label)}
      />
    );
  });
}
