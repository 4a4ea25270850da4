import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';
import type { Occurrence } from './occurrences';

export function SettlementBadge({ isSettled }: { isSettled: boolean }) {
  const { t } = useTranslation('rides');
  return isSettled ? (
    <Badge tone="success" icon={Check} label={t('status.settled')} />
  ) : (
    <Badge tone="warning" label={t('status.unsettled')} />
  );
}

/** The status of `rides`, which are in one state. Scheduled rides have no badge. */
export function RideStatusBadge({ rides }: { rides: Occurrence }) {
  const { t } = useTranslation('rides');
  switch (rides[0].state) {
    case 'scheduled':
      return null;
    case 'live':
      return <Badge hasDot tone="success" label={t('status.live')} />;
    case 'ended':
      return <SettlementBadge isSettled={rides.every(ride => ride.settled)} />;
    case 'cancelled':
      return <Badge label={t('status.cancelled')} />;
  }
}
