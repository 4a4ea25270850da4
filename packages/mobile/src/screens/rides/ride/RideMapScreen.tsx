import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { MapSheetScreen } from '../../../components';
import { useIsNarrowWindow } from '../../../hooks';
import { selectDriverLocation, useAppSelector } from '../../../store';
import { getRidePhase, type Occurrence, type RidePhase } from '../occurrences';
import { DriverOverlay } from './DriverOverlay';
import { getMeetingPoint, isNearBounds } from './geometry';
import { MeetingMarkers } from './MeetingMarkers';

/** The map gets the height that the phase's sheet does not need. */
const MAP_RATIOS: Record<RidePhase, number> = {
  scheduled: 0.38,
  live: 0.41,
  unconfirmed: 0.48,
  ended: 0.52,
  cancelled: 0.3,
};

type RideMapScreenProps = { rides: Occurrence } & Pick<
  ComponentProps<typeof MapSheetScreen>,
  'query' | 'showsUserLocation' | 'actions' | 'footer' | 'children'
>;

/** The map of the meeting points and the driver. Reframing it does not re-render `children`. */
export function RideMapScreen({ rides, ...screenProps }: RideMapScreenProps) {
  const { t } = useTranslation('rides');
  const isNarrow = useIsNarrowWindow();
  const [ride] = rides;
  const isLive = ride.state === 'live';
  const meetingPoints = rides.map(getMeetingPoint);

  // The camera stays still, and keeps the user's pan, until the car arrives or leaves the frame.
  const framedLocation = useAppSelector(
    state => (isLive ? selectDriverLocation(state, ride.id) : null),
    (framed, latest) =>
      framed && latest
        ? framed.hasArrived === latest.hasArrived &&
          isNearBounds(latest, [framed, ...meetingPoints])
        : framed === latest,
  );

  return (
    <MapSheetScreen
      {...screenProps}
      mapLabel={t('map.label')}
      mapRatio={rides.length > 1 || isNarrow ? undefined : MAP_RATIOS[getRidePhase(ride)]}
      framedPoints={framedLocation ? [...meetingPoints, framedLocation] : meetingPoints}
      overlays={
        <>
          {/* On a narrow phone's short map, the car would cover the street signs. */}
          <MeetingMarkers rides={rides} hasSigns={!(isNarrow && framedLocation)} />
          {isLive && <DriverOverlay ride={ride} />}
        </>
      }
    />
  );
}
