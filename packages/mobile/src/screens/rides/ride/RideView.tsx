// The layout of a loaded ride in every phase.

import HandCoins from 'lucide-react-native/icons/hand-coins';
import Info from 'lucide-react-native/icons/info';

import { ListGroup, Notice, type QueryResult } from '../../../components';
import { getServiceDate, useClockValue } from '../../../i18n';
import type { Ride } from '../../../services/api';
import { QuickReplies } from '../../chat';
import {
  getCurrentRides,
  getRidePhase,
  isRideActive,
  isRideOverdue,
  type Occurrence,
} from '../occurrences';
import { ReturnRideNotice } from '../ReturnRideNotice';
import { SettlementNotices } from '../settle/SettlementNotices';
import { useRideText } from '../useRideText';
import { AlternativeMatches } from './AlternativeMatches';
import { ArrivalStatus } from './ArrivalStatus';
import { DriverLocationNotice, RiderLocationNotice, SharingWarning } from './LocationNotices';
import { NeighborRow } from './NeighborRow';
import { RideFacts } from './RideFacts';
import { RideFooter } from './RideFooter';
import { RideHeadline } from './RideHeadline';
import { RideMapScreen } from './RideMapScreen';
import { RideToolbar } from './RideToolbar';
import { RiderRow } from './RiderRow';
import { SkipDateNotice } from './SkipDateNotice';
import { useLocationPermission } from './useLocationPermission';

interface RideViewProps {
  query: QueryResult<unknown>;
  occurrence: Occurrence;
}

function isRideImminent(ride: Ride, now: number): boolean {
  if (getRidePhase(ride) !== 'scheduled') return ride.state === 'live';
  return getServiceDate(ride.meetAt) <= getServiceDate(now) && !isRideOverdue(ride, now);
}

export function RideView({ query, occurrence }: RideViewProps) {
  const { t } = useRideText();
  const permission = useLocationPermission();
  const rides = getCurrentRides(occurrence);
  const [ride] = rides;
  const phase = getRidePhase(ride);
  const isActive = isRideActive(ride);
  const isRider = ride.role === 'rider';
  const isImminent = useClockValue(now => isRideImminent(ride, now));

  return (
    <RideMapScreen
      rides={rides}
      query={query}
      showsUserLocation={isRider && isActive && permission.status === 'granted'}
      actions={<RideToolbar rides={rides} hasMenu={occurrence.length === 1} />}
      footer={phase !== 'cancelled' && <RideFooter rides={rides} permission={permission} />}
    >
      {isRider && phase === 'live' ? <ArrivalStatus ride={ride} /> : <RideHeadline rides={rides} />}
      {!isRider && phase === 'live' && <SharingWarning rides={rides} permission={permission} />}
      <ListGroup>
        {occurrence.length === 1 ? (
          <NeighborRow ride={ride} />
        ) : (
          occurrence.map(item => (
            <RiderRow key={item.id} ride={item} hasStatus={!rides.includes(item)} />
          ))
        )}
      </ListGroup>
      {isImminent && occurrence.length === 1 && (
        <QuickReplies requestId={ride.requestId} role={ride.role} />
      )}
      {phase !== 'cancelled' && <RideFacts rides={rides} hasDropOff={occurrence.length === 1} />}
      {phase !== 'live' && <ReturnRideNotice rides={rides} />}
      <SettlementNotices rides={occurrence} />
      {isActive && isRider && <RiderLocationNotice permission={permission} />}
      {isActive && !isRider && <DriverLocationNotice rides={rides} />}
      {phase === 'unconfirmed' && <Notice icon={Info} message={t('confirmation.explanation')} />}
      {!isRider && ride.cancelledByRole === 'driver' && ride.myTripId !== null && (
        <SkipDateNotice tripId={ride.myTripId} rideDate={ride.rideDate} />
      )}
      {phase === 'cancelled' && <Notice icon={HandCoins} message={t('ride.nothingOwed')} />}
      {phase === 'cancelled' && isRider && <AlternativeMatches ride={ride} />}
    </RideMapScreen>
  );
}
