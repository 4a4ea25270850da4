import Car from 'lucide-react-native/icons/car';
import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '../../components';
import type { Trip, TripStatus } from '../../services/api';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<TripStatus, Tone> = {
  open: 'success',
  full: 'warning',
  paused: 'neutral',
  archived: 'neutral',
};

export function TripStatusBadge({ status }: { status: TripStatus }) {
  const { t } = useTranslation('trips');
  return <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}

/** The counts of a trip's upcoming rides and pending requests; renders nothing when both are 0. */
export function TripCommitmentBadges({ trip }: { trip: Trip }) {
  const { upcomingRideCount: rideCount, pendingRequestCount: requestCount } = trip;
  const { t } = useTranslation('trips');
  if (rideCount === 0 && requestCount === 0) return null;
  return (
    <Row isWrapping gap="s">
      {rideCount > 0 && (
        <Badge icon={Car} label={t('myTrip.upcomingRides', { count: rideCount })} />
      )}
      {requestCount > 0 && (
        <Badge icon={Hand} label={t('myTrip.pendingRequests', { count: requestCount })} />
      )}
    </Row>
  );
}
